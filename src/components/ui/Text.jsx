import { Text as NativeText } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { textStyles } from '../../theme/typography';

/** `variant` is a key of `textStyles` and `color` is a key of the theme's colors. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
