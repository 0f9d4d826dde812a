import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { VisibilityField } from '../../components/form/VisibilityField';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { ListKindField } from './ListKindField';
import { useListForm } from './useListForm';

const TITLE_PLACEHOLDERS = {
  album: 'Albums of my life',
  song: 'Songs for the last train',
  artist: 'Never made a bad record',
  concert: 'Best nights out',
  venue: 'Rooms that sound right',
};

/** Params: `list` when editing, or `kind` and the EntryContent `content` for a new list's first entry. */
export function ListFormScreen({ route }) {
  const { list, kind, content } = route.params ?? {};
  const form = useListForm({ list, kind, content });

  return (
    <Screen
      title={list ? 'List details' : 'New list'}
      dismissal="close"
      footer={
        <SubmitButton form={form} label={list ? 'Save list' : 'Create list'} />
      }
    >
      <ScreenScrollView>
        <TextField
          label="Title"
          placeholder={`Like “${TITLE_PLACEHOLDERS[form.values.kind]}”`}
          autoFocus={!list}
          enterKeyHint="done"
          {...form.getFieldProps('title')}
        />
        {!list && !content && <ListKindField {...form.getFieldProps('kind')} />}
        <VisibilityField {...form.getFieldProps('visibility')} />
      </ScreenScrollView>
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
