import rangeRight from 'lodash/rangeRight';
import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../ui/Text';

const MIN_YEAR = 1930;

/** Every year from the current one back to MIN_YEAR. */
export function YearGrid({ value, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {rangeRight(MIN_YEAR, new Date().getFullYear() + 1).map(year => (
        <Pressable
          key={year}
          role="button"
          aria-selected={year === value}
          onPress={() => onChange(year)}
          style={({ pressed }) => [
            styles.cell,
            pressed && { backgroundColor: colors.fill },
            year === value && { backgroundColor: colors.accent },
          ]}
        >
          <Text
            variant="rowTitle"
            color={year === value ? 'onAccent' : 'textPrimary'}
          >
            {year}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    alignItems: 'center',
    borderRadius: radii.input,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: '19.9%',
    paddingHorizontal: 6,
  },
});
