import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

export function Tag({
  label,
  icon,
  color = 'accent',
  background = 'accentSurface',
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={12} color={color} />}
      <Text variant="tag" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Lays out tags on as many lines as they need. */
export function TagGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radii.round,
    flexDirection: 'row',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
