import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';

const SHORT_WINDOW_HEIGHT = 700;

/** Explains why there is no content. It shows `illustration` or `icon`; `children` are the next steps. */
export function EmptyState({ icon, illustration, title, message, children }) {
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={[styles.state, isWindowShort && styles.compact]}>
      {illustration ?? <IconBadge icon={icon} size={72} />}
      <View style={styles.text}>
        <Text role="heading" variant="sectionTitle" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 20,
    justifyContent: 'center',
    paddingVertical: 44,
  },
  // Keeps the next step above the tab bar.
  compact: { gap: 14, paddingVertical: 22 },
  text: { alignItems: 'center', alignSelf: 'stretch', gap: 8 },
  message: { maxWidth: 274 },
  actions: { gap: 4, maxWidth: '100%', minWidth: 190 },
});
