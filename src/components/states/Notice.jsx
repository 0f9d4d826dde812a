import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useIsWindowNarrow } from '../../theme/useIsWindowNarrow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function Notice({ icon, message }) {
  const { colors } = useTheme();
  const isWindowNarrow = useIsWindowNarrow();
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: colors.accentSurface }]}
    >
      {!isWindowNarrow && <Icon icon={icon} size={17} />}
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 11,
  },
  message: { flex: 1 },
});
