import { Chip } from './Chip';
import { HorizontalScroller } from './HorizontalScroller';

/** A single choice among `options`, each `{ value, label }`. */
export function ChipTabs({ options, value, onChange }) {
  return (
    <HorizontalScroller role="tablist" gap={8}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HorizontalScroller>
  );
}
