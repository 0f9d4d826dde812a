import { FormField } from '../../components/form/FormField';
import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { LIST_KIND_LABELS } from '../../lib/lists';

export function ListKindField({ value, onChange }) {
  return (
    <FormField label="What are you ranking?">
      <ChipGroup>
        {Object.entries(LIST_KIND_LABELS).map(([kind, label]) => (
          <Chip
            key={kind}
            icon={LIST_KIND_ICONS[kind]}
            label={label}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}
