import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({
  label,
  icon,
  trailingIcon,
  color = 'textPrimary',
  isSelected,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'background' : color;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          { borderColor: colors.outline },
          isSelected && { backgroundColor: colors.textPrimary },
        ]}
      >
        {icon && <Icon icon={icon} size={15} color={contentColor} />}
        <Text
          variant="control"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={14} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

/** Lays out chips on as many lines as they need. */
export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
  },
  chip: {
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
  },
  label: { flexShrink: 1 },
  group: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
});
