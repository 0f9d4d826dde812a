import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Segment({ option, isSelected, onPress }) {
  const { colors, shadows, isDark } = useTheme();
  const color = isSelected ? 'textPrimary' : 'textSecondary';
  const selectedStyle = {
    backgroundColor: isDark ? colors.outline : colors.surface,
    boxShadow: shadows.raised,
  };
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.segment, isSelected && selectedStyle]}>
        {option.icon && <Icon icon={option.icon} size={14} color={color} />}
        <Text variant="control" color={color}>
          {option.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A single choice among `options`, each `{ value, label, icon? }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map(option => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: MIN_TOUCH_SIZE / 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    alignItems: 'center',
    borderRadius: radii.round,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
});
