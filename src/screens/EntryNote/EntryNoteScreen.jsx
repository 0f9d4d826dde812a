import { useDispatch } from 'react-redux';
import { zListEntryUpdate } from '../../api/generated/schemas';
import { getMaxLength } from '../../api/limits';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextArea } from '../../components/form/TextArea';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { EntryRow } from '../../components/lists/EntryRow';
import { useForm } from '../../hooks/useForm';
import { trimToNull } from '../../lib/text';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { updateEntryNote } from '../../store/lists';

const MAX_NOTE_LENGTH = getMaxLength(zListEntryUpdate.shape.note);

/** Params: `entry`. */
export function EntryNoteScreen({ navigation, route }) {
  const { entry } = route.params;
  const dispatch = useDispatch();
  const form = useForm({
    initialValues: { note: entry.note ?? '' },
    schema: zListEntryUpdate,
    messages: { note: `Shorten this to ${MAX_NOTE_LENGTH} characters` },
    getPayload: ({ note }) => ({ note: trimToNull(note) }),
    async onSubmit({ note }) {
      await dispatch(updateEntryNote(entry, note));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={entry.note ? 'Edit note' : 'Add a note'}
      dismissal="close"
      footer={<SubmitButton form={form} label="Save note" />}
    >
      <ScreenScrollView>
        <EntryRow entry={{ ...entry, note: null }} />
        <TextArea
          label="Note"
          placeholder="Why does it belong here?"
          autoFocus
          lengthLimit={MAX_NOTE_LENGTH}
          {...form.getFieldProps('note')}
        />
      </ScreenScrollView>
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
