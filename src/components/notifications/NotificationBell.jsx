import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { useNotifications } from '../../notifications/NotificationsContext';
import { IconButton } from '../ui/IconButton';
import { UnreadDot } from './UnreadDot';

export function NotificationBell() {
  const navigation = useNavigation();
  const { unreadCount } = useNotifications();
  const hasUnread = unreadCount > 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          hasUnread ? `Notifications, ${unreadCount} unread` : 'Notifications'
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {hasUnread && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', right: 9, top: 8 },
});
