import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { AuthoredRow } from '../../components/posts/AuthoredRow';
import { AuthorLine } from '../../components/posts/AuthorLine';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { formatElapsedTime } from '../../lib/dates';

export function CommentRow({ comment, onOpenMenu }) {
  const { user, text, createdAt } = comment;
  return (
    <AuthoredRow user={user}>
      <View style={styles.text}>
        <AuthorLine user={user} suffix={`· ${formatElapsedTime(createdAt)}`} />
        <Text selectable>{text}</Text>
      </View>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${user.displayName}'s comment`}
        size={18}
        color="textSecondary"
        onPress={() => onOpenMenu(comment)}
        style={styles.menuButton}
      />
    </AuthoredRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingTop: 2 },
  menuButton: { marginRight: -12 },
});
