import Info from 'lucide-react-native/icons/info';
import { MAX_ENTRY_COUNT } from '../../api/lists';
import { CoverFan } from '../../components/catalog/CoverFan';
import { FormField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { VisibilityField } from '../../components/form/VisibilityField';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Notice } from '../../components/states/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { formatCount, formatNumber } from '../../lib/format';
import { LIST_KIND_LABELS } from '../../lib/lists';
import { getListSizes } from '../../lib/ratedItems';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { useListFromRatings } from './useListFromRatings';

/** Renders nothing when there is only one option. */
function ChoiceField({ label, hint, options, value, onChange }) {
  if (options.length === 1) {
    return null;
  }
  return (
    <FormField label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
}

/** Params: the RatingsView `view`, which must have at least one item. */
export function ListFromRatingsScreen({ route }) {
  const { form, kinds, items, entryCount, suggestedTitle } = useListFromRatings(
    route.params.view,
  );
  const { kind } = form.values;
  const sizes = getListSizes(Math.min(items.length, MAX_ENTRY_COUNT));
  const omittedCount = items.length - entryCount;

  return (
    <Screen
      title="Make a list"
      dismissal="close"
      footer={
        <SubmitButton
          form={form}
          label={`Create list of ${formatCount(entryCount, kind)}`}
        />
      }
    >
      <ScreenScrollView>
        <CoverFan items={items} size={84} />
        {entryCount === MAX_ENTRY_COUNT && omittedCount > 0 && (
          <Notice
            icon={Info}
            message={`A list holds up to ${MAX_ENTRY_COUNT}. This one takes the first ${entryCount} of your ${formatCount(items.length, kind)} and leaves out ${formatNumber(omittedCount)}.`}
          />
        )}
        <TextField
          label="Title"
          placeholder={suggestedTitle}
          enterKeyHint="done"
          {...form.getFieldProps('title')}
        />
        <ChoiceField
          label="What are you ranking?"
          hint="A list ranks one kind, so the others stay out."
          options={kinds.map(value => ({
            value,
            label: LIST_KIND_LABELS[value],
          }))}
          {...form.getFieldProps('kind')}
        />
        <ChoiceField
          label="How many, from the top?"
          options={sizes.map(size => ({
            value: size,
            label: size === items.length ? `All ${size}` : String(size),
          }))}
          value={entryCount}
          onChange={size => form.setFieldValue('maxEntryCount', size)}
        />
        <VisibilityField {...form.getFieldProps('visibility')} />
      </ScreenScrollView>
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
