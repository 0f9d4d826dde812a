import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmationSheet } from './ConfirmationSheet';

/** Asks before the screen closes while `form` has changes. Closing from `onSubmit` does not ask. */
export function UnsavedChangesGuard({ form }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.isDirty, ({ data: { action } }) => {
    if (form.canSkipConfirmation()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
