import { SegmentedControl } from '../ui/SegmentedControl';
import { FormField } from './FormField';
import { getVisibilityOption, VISIBILITY_OPTIONS } from './visibilityOptions';

export function VisibilityField({
  label = 'Who can see this',
  value,
  onChange,
  error,
}) {
  return (
    <FormField
      label={label}
      error={error}
      hint={getVisibilityOption(value).description}
    >
      <SegmentedControl
        label={label}
        options={VISIBILITY_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
}
