import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../ui/Text';

function OptionCell({
  label,
  accessibleLabel,
  isSelected,
  isCurrent,
  isFuture,
  onPress,
}) {
  const { colors } = useTheme();
  const unselectedColor = isFuture ? 'textSecondary' : 'textPrimary';
  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        (pressed || isCurrent) && { backgroundColor: colors.accentSurface },
        isSelected && { backgroundColor: colors.accent },
      ]}
    >
      <Text
        variant={isFuture ? 'caption' : 'rowTitle'}
        color={isSelected ? 'onAccent' : unselectedColor}
        adjustsFontSizeToFit
        numberOfLines={1}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** The days, months or years of a calendar. `currentValue` is the one that contains today, and later values are dimmed. */
export function OptionGrid({
  values,
  getLabel,
  getAccessibleLabel = getLabel,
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
            accessibleLabel={getAccessibleLabel(value)}
            isSelected={value === selectedValue}
            isCurrent={value === currentValue}
            isFuture={value > currentValue}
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
