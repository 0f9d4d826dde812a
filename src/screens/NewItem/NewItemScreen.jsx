import Globe from 'lucide-react-native/icons/globe';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Notice } from '../../components/states/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { ITEM_KIND_OPTIONS } from '../../lib/items';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { LikelyMatches } from './LikelyMatches';
import { useNewItemForm } from './useNewItemForm';
import { useSelectItem } from './useSelectItem';

/**
 * Params: `kind` and `title`, the initial values, and `listId` to add the item to that list
 * instead of logging it. With `refusedItem`, the item replaces that one.
 */
export function NewItemScreen({ route }) {
  const { kind, title, listId, refusedItem } = route.params;
  const selectItem = useSelectItem({ listId, refusedItem });
  const form = useNewItemForm({
    item: refusedItem ?? { kind, title },
    onCreated: selectItem,
  });
  const submitLabel = `${refusedItem ? 'Save' : 'Add'} ${form.values.kind}`;
  const isArtist = form.values.kind === 'artist';

  function selectMatch(item) {
    form.discardChanges();
    selectItem(item);
  }

  return (
    <Screen
      title={refusedItem ? `Edit ${refusedItem.kind}` : 'Add it yourself'}
      dismissal="close"
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <ScreenScrollView>
        {!listId && !refusedItem && (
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
        <LikelyMatches
          values={form.values}
          excludedId={refusedItem?.id}
          onSelect={selectMatch}
        />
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
