import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../ui/Text';

function OptionCell({ label, isSelected, isCurrent, onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        (pressed || isCurrent) && { backgroundColor: colors.accentSurface },
        isSelected && { backgroundColor: colors.accent },
      ]}
    >
      <Text
        variant="rowTitle"
        color={isSelected ? 'onAccent' : 'textPrimary'}
        adjustsFontSizeToFit
        numberOfLines={1}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** The days, months or years of a calendar. `currentValue` is the one that contains today. */
export function OptionGrid({
  values,
  getLabel,
  columnCount,
  firstColumnIndex = 0,
  selectedValue,
  currentValue,
  onSelect,
}) {
  const rows = chunk(
    [...times(firstColumnIndex, () => null), ...values],
    columnCount,
  );

  function renderCell(value, columnIndex) {
    return (
      <View key={columnIndex} style={styles.column}>
        {!!value && (
          <OptionCell
            label={getLabel(value)}
            isSelected={value === selectedValue}
            isCurrent={value === currentValue}
            onPress={() => onSelect(value)}
          />
        )}
      </View>
    );
  }

  return rows.map((row, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {times(columnCount, index => renderCell(row[index], index))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  cell: {
    alignItems: 'center',
    borderRadius: radii.input,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
});
