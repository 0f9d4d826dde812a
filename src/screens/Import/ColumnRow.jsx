import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { MediaRow } from '../../components/ui/MediaRow';
import { Sheet } from '../../components/ui/Sheet';
import { joinDetails } from '../../lib/format';
import { FIELD_LABELS } from '../../lib/imports';

function getFieldLabel(field) {
  return field ? FIELD_LABELS[field] : 'Leave out';
}

/** A column of the file. `value` is the one of `fields` that it supplies, or null. */
export function ColumnRow({ name, sampleValues, fields, value, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const samples = joinDetails(...sampleValues) || 'Empty';

  function selectField(field) {
    setIsSheetOpen(false);
    onChange(field);
  }

  return (
    <>
      <MediaRow
        title={name}
        subtitle={samples}
        action={
          <View style={styles.action}>
            <Chip
              label={getFieldLabel(value)}
              aria-label={`${name}: ${getFieldLabel(value)}`}
              color={value ? 'accent' : 'textSecondary'}
              trailingIcon={ChevronDown}
              onPress={() => setIsSheetOpen(true)}
            />
          </View>
        }
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={`What's in “${name}”?`}
        message={samples}
      >
        <ChipGroup>
          {[...fields, null].map(field => (
            <Chip
              key={getFieldLabel(field)}
              label={getFieldLabel(field)}
              isSelected={field === value}
              onPress={() => selectField(field)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: '60%' },
});
