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

test('a tie ranks the entry directly after the compared one', () => {
  const { index } = getRankingStep(10, ['higher']);

  expect(getRankingStep(10, ['higher', 'tie'])).toEqual({
    isComplete: true,
    index: index + 1,
  });
});
