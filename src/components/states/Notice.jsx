import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function Notice({ icon, message }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: colors.accentSurface }]}
    >
      <Icon icon={icon} size={16} />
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
    gap: 8,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 11,
  },
  message: { flex: 1 },
});
