import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { Avatar } from '../../components/users/Avatar';
import { describeUser } from '../../lib/users';

export function ProfileHeading({ user, action }) {
  return (
    <View style={styles.heading}>
      <Avatar user={user} size={68} />
      <View style={styles.names}>
        <Text role="heading" variant="sectionTitle">
          {user.displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeUser(user)}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  names: { flex: 1 },
});
