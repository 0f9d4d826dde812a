import range from 'lodash/range';
import { getMaxQuestionCount, getRankingStep } from './pairwiseRanking';

/** Answers as a user for whom the entry belongs at `expectedIndex`. */
function rankEntry(otherCount, expectedIndex) {
  const answers = [];
  let step = getRankingStep(otherCount, answers);
  while (!step.isComplete) {
    answers.push(expectedIndex <= step.index ? 'higher' : 'lower');
    step = getRankingStep(otherCount, answers);
  }
  return { index: step.index, questionCount: answers.length };
}

test.each([1, 2, 3, 8, 500])(
  'finds every index in a list of %i',
  entryCount => {
    const indexes = range(entryCount);

    expect(
      indexes.map(index => rankEntry(entryCount - 1, index).index),
    ).toEqual(indexes);
  },
);

test('asks at most 9 questions for 500 entries', () => {
  const questionCounts = range(500).map(
    index => rankEntry(499, index).questionCount,
  );

  expect(Math.max(...questionCounts)).toBe(9);
  expect(getMaxQuestionCount(499)).toBe(9);
});

test.each([
  ['before', 2, 2],
  ['after', 3, 3],
  ['after', 10, 3],
])(
  'a tie with index 2 ranks the entry %s it when initialIndex is %i',
  (description, initialIndex, expectedIndex) => {
    expect(getRankingStep(10, ['higher', 'tie'], initialIndex)).toEqual({
      isComplete: true,
      index: expectedIndex,
    });
  },
);
