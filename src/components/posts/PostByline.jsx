import { StyleSheet, View } from 'react-native';
import { formatElapsedTime } from '../../lib/dates';
import { fonts } from '../../theme/typography';
import { Text } from '../ui/Text';
import { Avatar } from '../users/Avatar';

/** Says who posted what and when: "Maya logged an album, 12m". */
export function PostByline({ user, description, timestamp }) {
  return (
    <View style={styles.byline}>
      <Avatar user={user} size={28} />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        style={styles.text}
      >
        <Text variant="caption" style={styles.name}>
          {user.displayName}
        </Text>{' '}
        {description}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatElapsedTime(timestamp)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
  name: { fontFamily: fonts.semiBold },
});
