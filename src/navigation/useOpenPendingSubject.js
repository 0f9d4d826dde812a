import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAccount } from '../session/SessionContext';
import { navigationRef } from './navigationRef';
import { PendingSubjectContext } from './PendingSubjectProvider';
import { getSubjectRoute } from './subjectRoutes';

/** Pushes the screen of the pending subject, so that an open editor keeps its text beneath it. */
export function useOpenPendingSubject() {
  const { subject, clearSubject } = useContext(PendingSubjectContext);
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const accountId = useAccount().id;

  useEffect(() => {
    if (!subject) {
      return;
    }
    clearSubject();
    // Only a notification has a `userId`, which identifies its recipient.
    if (subject.userId && subject.userId !== accountId) {
      return;
    }
    Keyboard.dismiss();
    dismissSheets();
    navigationRef.dispatch(StackActions.push(...getSubjectRoute(subject)));
  }, [subject, clearSubject, dismissSheets, accountId]);
}
