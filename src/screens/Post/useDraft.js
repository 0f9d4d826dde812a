import { useEffect, useMemo } from 'react';
import { showToast } from '../../overlays/toast';
import { useServices } from '../../services/ServicesContext';
import { useAccount } from '../../session/SessionContext';
import { createDraftStorage } from '../../storage/drafts';

/**
 * Keeps the changed values of `form` in storage and restores them, so that they persist
 * across a restart or an expired session. Returns a function that removes the draft.
 */
export function useDraft(form, draftId) {
  const { storage } = useServices();
  const { id: userId } = useAccount();
  const draft = useMemo(
    () => createDraftStorage(storage, userId, draftId),
    [storage, userId, draftId],
  );
  const { isDirty, setValues, values } = form;

  useEffect(() => {
    const storedValues = draft.readValues();
    if (storedValues) {
      setValues(storedValues);
      showToast('Your unsaved draft is back');
    }
  }, [draft, setValues]);

  useEffect(() => {
    if (isDirty) {
      draft.writeValues(values);
    } else {
      draft.removeValues();
    }
  }, [draft, isDirty, values]);

  return draft.removeValues;
}
