import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../ui/Icon';

/** Replaces the cover of a missing or private entry. */
export function BlankCover({ icon, size, style }) {
  const { accentSurface: backgroundColor } = useTheme().colors;
  return (
    <View
      style={[
        styles.cover,
        { backgroundColor, height: size, width: size },
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={size * 0.38} color="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    borderRadius: radii.cover,
    justifyContent: 'center',
  },
});
