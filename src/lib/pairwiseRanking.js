/** Returns the most questions that ranking one entry among `otherCount` others can take. */
export function getMaxQuestionCount(otherCount) {
  return Math.ceil(Math.log2(otherCount + 1));
}

/**
 * Runs a binary search for the index of one entry among `otherCount` ranked others.
 * Returns `{ isComplete, index }`: the result when it is complete, and otherwise the
 * index of the entry to compare with next. A tie ranks it beside that entry, on the side
 * where it was at `initialIndex`.
 *
 * @param {Array<'higher' | 'lower' | 'tie'>} answers How the entry ranked in each comparison.
 */
export function getRankingStep(otherCount, answers, initialIndex) {
  let lowerBound = 0;
  let upperBound = otherCount;
  const getMiddleIndex = () => Math.floor((lowerBound + upperBound) / 2);

  for (const answer of answers) {
    if (answer === 'tie') {
      const tiedIndex = getMiddleIndex();
      const index = initialIndex <= tiedIndex ? tiedIndex : tiedIndex + 1;
      return { isComplete: true, index };
    }
    if (answer === 'higher') {
      upperBound = getMiddleIndex();
    } else {
      lowerBound = getMiddleIndex() + 1;
    }
  }
  return { isComplete: lowerBound >= upperBound, index: getMiddleIndex() };
}
