import { StyleSheet } from 'react-native';
import { useOpenUser } from '../../hooks/useOpenUser';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Avatar } from '../users/Avatar';
import { AuthorLine } from './AuthorLine';

/** Says who posted what and when, "Maya logged an album, 12m", and opens their profile. */
export function PostByline({ user, description, elapsedTime }) {
  const openUser = useOpenUser();
  return (
    <Touchable role="link" onPress={() => openUser(user)} style={styles.byline}>
      <Avatar user={user} size={28} />
      <AuthorLine user={user} suffix={description} style={styles.text} />
      <Text variant="caption" color="textSecondary">
        {elapsedTime}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends beyond the layout box.
  byline: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    marginVertical: -8,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
