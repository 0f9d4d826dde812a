import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmationSheet } from './ConfirmationSheet';

/**
 * Asks before the screen closes while `form` has changes. Closing from `onSubmit` does not ask.
 * `onLeave` is called when a form with changes closes.
 */
export function UnsavedChangesGuard({ form, onLeave }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  function leaveScreen(action) {
    onLeave?.();
    navigation.dispatch(action);
  }

  usePreventRemove(form.isDirty, ({ data: { action } }) => {
    if (form.canSkipConfirmation()) {
      leaveScreen(action);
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
      onConfirm={() => leaveScreen(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
