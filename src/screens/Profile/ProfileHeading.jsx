import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { Avatar } from '../../components/users/Avatar';
import { formatCount, joinDetails } from '../../lib/format';

export function ProfileHeading({ user, logCount }) {
  return (
    <View style={styles.heading}>
      <Avatar user={user} size={68} />
      <View style={styles.names}>
        <Text role="heading" variant="sectionTitle">
          {user.displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(`@${user.handle}`, formatCount(logCount, 'log'))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  names: { flex: 1 },
});
