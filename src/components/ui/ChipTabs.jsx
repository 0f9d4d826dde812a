import { Chip } from './Chip';
import { HorizontalScroller } from './HorizontalScroller';
import { getTabRoleProps } from './tabRoleProps';

/** A single choice among `options`, each `{ value, label }`. */
export function ChipTabs({ options, value, onChange }) {
  return (
    <HorizontalScroller role="tablist" gap={8}>
      {options.map((option, index) => (
        <Chip
          key={option.label}
          {...getTabRoleProps(index, options.length)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HorizontalScroller>
  );
}
