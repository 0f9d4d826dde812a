import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useResolvedId } from '../../hooks/useResolvedId';
import { omitEntry } from '../../lib/listEntries';
import { getMaxQuestionCount, getRankingStep } from '../../lib/pairwiseRanking';
import { showErrorToast, showToast } from '../../overlays/toast';
import { useServices } from '../../services/ServicesContext';
import { moveEntry, selectList } from '../../store/lists';

/** Presses are ignored for this long after an answer, so that a double tap cannot act on an unseen step. */
export const STEP_TRANSITION_MS = 300;

/** Ranks `entry` among the entries that its list had at first, so that a sync cannot invalidate an answer. */
export function usePairwiseRanking(entry) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const list = useSelector(state => selectList(state, entry.listId));
  const entryId = useResolvedId(entry.id);
  const [otherEntries] = useState(() =>
    omitEntry(list?.entries ?? [], entryId),
  );
  const [answers, setAnswers] = useState([]);
  const answeredAtRef = useRef(0);
  const isSavingRef = useRef(false);
  const step = getRankingStep(otherEntries.length, answers, entry.position - 1);
  const position = step.index + 1;

  function isInputBlocked() {
    return (
      isSavingRef.current ||
      Date.now() - answeredAtRef.current < STEP_TRANSITION_MS
    );
  }

  function addAnswer(answer) {
    if (isInputBlocked()) {
      return;
    }
    answeredAtRef.current = Date.now();
    haptics.playSelection();
    setAnswers([...answers, answer]);
  }

  async function savePosition() {
    if (isInputBlocked()) {
      return;
    }
    isSavingRef.current = true;
    try {
      await dispatch(moveEntry(entry, position));
      showToast(`No. ${position} in ${list.title}`);
      navigation.goBack();
    } catch (error) {
      isSavingRef.current = false;
      showErrorToast(error);
    }
  }

  return {
    list,
    otherEntries,
    ...step,
    position,
    answerCount: answers.length,
    maxQuestionCount: getMaxQuestionCount(otherEntries.length),
    isDirty: answers.length > 0,
    canSkipConfirmation: () => isSavingRef.current,
    addAnswer,
    undoAnswer: () => setAnswers(answers.slice(0, -1)),
    savePosition,
  };
}
