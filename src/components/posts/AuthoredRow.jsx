import { StyleSheet, View } from 'react-native';
import { useOpenUser } from '../../hooks/useOpenUser';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Touchable } from '../ui/Touchable';
import { Avatar } from '../users/Avatar';

/** An avatar that opens the profile of `user`, beside `children`. */
export function AuthoredRow({ user, children }) {
  const openUser = useOpenUser();
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        aria-label={`${user.displayName}'s profile`}
        onPress={() => openUser(user)}
        style={styles.avatar}
      >
        <Avatar user={user} size={36} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3, paddingVertical: 6 },
  avatar: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
});
