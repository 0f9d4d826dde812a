import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';

/** Explains why there is no content. It shows `illustration` or `icon`; `children` are the next steps. */
export function EmptyState({ icon, illustration, title, message, children }) {
  return (
    <View style={styles.state}>
      {illustration ?? <IconBadge icon={icon} size={72} />}
      <View style={styles.text}>
        <Text role="heading" variant="sectionTitle" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="textSecondary" align="center">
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
  text: { alignSelf: 'stretch', gap: 8, paddingHorizontal: 14 },
  actions: { gap: 4, minWidth: 150 },
});
