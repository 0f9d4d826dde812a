import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

export function UnreadDot({ style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.dot, { backgroundColor: colors.accent }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    borderRadius: radii.round,
    height: 9,
    pointerEvents: 'none',
    width: 9,
  },
});
