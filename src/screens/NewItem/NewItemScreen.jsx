import Globe from 'lucide-react-native/icons/globe';
import { useDispatch } from 'react-redux';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Notice } from '../../components/states/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { ITEM_KIND_OPTIONS } from '../../lib/items';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { createManualItem } from '../../store/items';
import { ItemFields } from './ItemFields';
import { LikelyMatches } from './LikelyMatches';
import { useItemForm } from './useItemForm';
import { useSelectItem } from './useSelectItem';

/**
 * Params: `kind` and `title`, the initial values, and `listId` to add the item to that list
 * instead of logging it. With `refusedItem`, the item replaces that one.
 */
export function NewItemScreen({ route }) {
  const { kind, title, listId, refusedItem } = route.params;
  const dispatch = useDispatch();
  const selectItem = useSelectItem({ listId, refusedItem });
  const form = useItemForm({
    item: refusedItem ?? { kind, title },
    onSubmit: async values =>
      selectItem(await dispatch(createManualItem(values))),
  });
  const submitLabel = `${refusedItem ? 'Save' : 'Add'} ${form.values.kind}`;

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
        <ItemFields form={form}>
          <LikelyMatches
            values={form.values}
            excludedId={refusedItem?.id}
            onSelect={selectMatch}
          />
        </ItemFields>
        <Notice
          icon={Globe}
          message="Everyone on Earmark can find what you add. Nobody sees who added it."
        />
      </ScreenScrollView>
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
