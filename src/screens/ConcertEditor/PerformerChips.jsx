import without from 'lodash/without';
import X from 'lucide-react-native/icons/x';
import { Chip, ChipGroup } from '../../components/ui/Chip';

/** A removable chip for each performer, followed by `children`. */
export function PerformerChips({ performers, onChange, children }) {
  return (
    <ChipGroup>
      {performers.map((name, index) => (
        <Chip
          key={index}
          label={name}
          aria-label={`Remove ${name}`}
          trailingIcon={X}
          onPress={() => onChange(without(performers, name))}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
