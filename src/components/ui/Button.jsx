import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', content: 'onAccent' },
  danger: { background: 'danger', content: 'onAccent' },
  outline: { border: 'outline', content: 'textPrimary' },
  text: { content: 'accent' },
};

/** A disabled label can give the reason, so it keeps its contrast. */
function getDisabledVariant({ background, border }) {
  return {
    background: background && 'fill',
    border: border && 'border',
    content: 'textSecondary',
  };
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, border, content } = isDisabled
    ? getDisabledVariant(VARIANTS[variant])
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.button,
          isCompact && styles.compact,
          background && { backgroundColor: colors[background] },
          border && [styles.bordered, { borderColor: colors[border] }],
        ]}
      >
        {isLoading && <ActivityIndicator color={colors[content]} />}
        {icon && !isLoading && <Icon icon={icon} size={18} color={content} />}
        <Text
          variant="button"
          color={content}
          align="center"
          style={[styles.label, isCompact && styles.compactLabel]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  button: {
    alignItems: 'center',
    borderRadius: radii.round,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  compact: { gap: 6, minHeight: 36 },
  bordered: { borderWidth: 1, paddingHorizontal: 15 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});
