import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { UnreadDot } from '../../components/notifications/UnreadDot';
import { IconBadge } from '../../components/ui/IconBadge';
import { MediaRow } from '../../components/ui/MediaRow';
import { Text } from '../../components/ui/Text';
import { Avatar } from '../../components/users/Avatar';
import { FollowButton } from '../../components/users/FollowButton';
import { formatElapsedTime } from '../../lib/dates';

const ICONS_BY_TYPE = {
  comment: MessageCircle,
  follow: UserPlus,
  like: Heart,
  list_share: ListOrdered,
};

export function NotificationRow({ notification, onPress }) {
  const { actor, type, title, body, isRead, createdAt } = notification;
  return (
    <View>
      <MediaRow
        leading={
          <View style={styles.avatar}>
            <Avatar user={actor} />
            <View style={styles.badge}>
              <IconBadge icon={ICONS_BY_TYPE[type] ?? Bell} size={26} />
            </View>
          </View>
        }
        title={title}
        subtitle={body}
        trailing={
          <View style={styles.status}>
            <Text variant="caption" color="textSecondary">
              {formatElapsedTime(createdAt)}
            </Text>
            {!isRead && <UnreadDot role="img" aria-label="Unread" />}
          </View>
        }
        onPress={onPress}
      />
      {type === 'follow' && (
        // Beside the title, the button would truncate it on a narrow screen.
        <View style={styles.action}>
          <FollowButton user={actor} followLabel="Follow back" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { paddingBottom: 6, paddingRight: 10 },
  badge: { bottom: 0, position: 'absolute', right: 0 },
  action: { alignItems: 'flex-start', paddingLeft: 66 },
  status: { alignItems: 'flex-end', gap: 6 },
});
