import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useResolvedId } from '../../hooks/useResolvedId';
import { omitEntry } from '../../lib/listEntries';
import { getMaxQuestionCount, getRankingStep } from '../../lib/pairwiseRanking';
import { useServices } from '../../services/ServicesContext';
import { selectList } from '../../store/lists';

/** Ranks `entry` among the entries that its list had at first, so that a sync cannot invalidate an answer. */
export function usePairwiseRanking(entry) {
  const { haptics } = useServices();
  const list = useSelector(state => selectList(state, entry.listId));
  const entryId = useResolvedId(entry.id);
  const [otherEntries] = useState(() =>
    omitEntry(list?.entries ?? [], entryId),
  );
  const [answers, setAnswers] = useState([]);

  return {
    list,
    otherEntries,
    ...getRankingStep(otherEntries.length, answers),
    answerCount: answers.length,
    maxQuestionCount: getMaxQuestionCount(otherEntries.length),
    addAnswer(answer) {
      haptics.playSelection();
      setAnswers([...answers, answer]);
    },
    undoAnswer: () => setAnswers(answers.slice(0, -1)),
  };
}
