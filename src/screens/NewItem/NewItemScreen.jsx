import Globe from 'lucide-react-native/icons/globe';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Notice } from '../../components/states/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAddEntry } from '../../hooks/useAddEntry';
import { ITEM_KIND_OPTIONS } from '../../lib/items';
import { showToast } from '../../overlays/toast';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { LikelyMatches } from './LikelyMatches';
import { useNewItemForm } from './useNewItemForm';

/** Params: `kind` and `title`, the initial values, and `listId` to add the item to that list instead of logging it. */
export function NewItemScreen({ navigation, route }) {
  const { kind, title, listId } = route.params;
  const addContent = useAddEntry(listId);

  async function addToList(item) {
    if (await addContent({ item })) {
      showToast(`Added ${item.title}`);
    }
    navigation.popTo('ListEditor', { listId });
  }

  function startLogging(item) {
    navigation.replace('ItemDetail', { itemId: item.id, item });
    navigation.push('LogEditor', { item });
  }

  const selectItem = listId ? addToList : startLogging;
  const form = useNewItemForm({ kind, title, onCreated: selectItem });
  const isArtist = form.values.kind === 'artist';

  function selectMatch(item) {
    form.discardChanges();
    selectItem(item);
  }

  return (
    <Screen
      title="Add it yourself"
      dismissal="close"
      footer={<SubmitButton form={form} label={`Add ${form.values.kind}`} />}
    >
      <ScreenScrollView>
        {!listId && (
          <SegmentedControl
            label="Kind"
            options={ITEM_KIND_OPTIONS}
            {...form.getFieldProps('kind')}
          />
        )}
        <TextField
          label={isArtist ? 'Name' : 'Title'}
          autoCapitalize="words"
          {...form.getFieldProps('title')}
        />
        <LikelyMatches values={form.values} onSelect={selectMatch} />
        {!isArtist && (
          <>
            <TextField
              label="Artist (optional)"
              autoCapitalize="words"
              {...form.getFieldProps('artistName')}
            />
            <TextField
              label="Year (optional)"
              inputMode="numeric"
              {...form.getFieldProps('year')}
            />
          </>
        )}
        <Notice
          icon={Globe}
          message="Everyone on Earmark can find what you add. Nobody sees who added it."
        />
      </ScreenScrollView>
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
