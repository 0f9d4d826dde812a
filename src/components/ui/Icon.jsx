import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

const STROKE_WIDTH = 1.8;

/** `icon` is a Lucide component and `color` is a key of the theme's colors. */
export function Icon({
  icon: LucideIcon,
  size = 20,
  color = 'textPrimary',
  isFilled = false,
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <LucideIcon
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
}
