import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from './Icon';

export function IconBadge({ icon, size = 48, color = 'accent' }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors.accentSurface, height: size, width: size },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.45)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.round,
    justifyContent: 'center',
  },
});
