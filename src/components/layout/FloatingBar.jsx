import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

export function FloatingBar({ style, ...viewProps }) {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.fill,
          boxShadow: shadows.floating,
        },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    flexDirection: 'row',
  },
});
