import { z } from 'zod';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/ui/Sheet';
import { useForm } from '../../hooks/useForm';
import { getEntryDisplay } from '../../lib/entryDisplay';

function PositionForm({ maxPosition, onSubmit }) {
  const form = useForm({
    initialValues: { position: '' },
    schema: z.object({ position: z.int().min(1).max(maxPosition) }),
    messages: { position: `Enter a number from 1 to ${maxPosition}` },
    getPayload: ({ position }) => ({ position: Number(position) }),
    onSubmit,
  });
  return (
    <>
      <TextField
        label="New number"
        inputMode="numeric"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('position')}
      />
      <SubmitButton form={form} label="Move" />
    </>
  );
}

/** Asks for the new position of `entry`. It is closed while `entry` is null. */
export function MoveEntrySheet({ entry, entryCount, onMove, onClose }) {
  function moveToPosition({ position }) {
    onClose();
    return onMove(entry, position);
  }

  if (!entry) {
    return null;
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Move ${getEntryDisplay(entry).title}`}
      message={`It's No. ${entry.position} of ${entryCount} now.`}
    >
      <PositionForm maxPosition={entryCount} onSubmit={moveToPosition} />
    </Sheet>
  );
}
