import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { useSetLikedMutation } from '../../api/posts';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { formatCount, formatNumber } from '../../lib/format';
import { useServices } from '../../services/ServicesContext';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { BookmarkButton } from '../bookmarks/BookmarkButton';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICON_SIZE = 19;
const ICON_INSET = (MIN_TOUCH_SIZE - ICON_SIZE) / 2;

function CountButton({ icon, label, count, isActive = false, onPress }) {
  const color = isActive ? 'accent' : 'textSecondary';
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={ICON_SIZE} color={color} isFilled={isActive} />
      {count > 0 && (
        <Text variant="caption" color={color}>
          {formatNumber(count)}
        </Text>
      )}
    </Touchable>
  );
}

function LikeButton({ postKey, engagement }) {
  const { haptics } = useServices();
  const [saveLike] = useSetLikedMutation();
  const [isLiked, setIsLiked] = useOptimisticValue(
    `like/${postKey.id}`,
    engagement.isLiked,
    value => saveLike({ postKey, isLiked: value }).unwrap(),
  );
  const likeCount =
    engagement.likeCount - Number(engagement.isLiked) + Number(isLiked);

  function handlePress() {
    haptics.playSelection();
    setIsLiked(!isLiked);
  }

  return (
    <CountButton
      icon={Heart}
      label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      count={likeCount}
      isActive={isLiked}
      onPress={handlePress}
    />
  );
}

/** A post's like and comment buttons, then `children`, then a button that bookmarks `item` from `author`. */
export function EngagementBar({
  postKey,
  engagement,
  item,
  author,
  onOpenComments,
  children,
}) {
  return (
    <View style={styles.bar}>
      <View style={styles.counts}>
        <LikeButton postKey={postKey} engagement={engagement} />
        <CountButton
          icon={MessageCircle}
          label={`Comment, ${formatCount(engagement.commentCount, 'comment')}`}
          count={engagement.commentCount}
          onPress={onOpenComments}
        />
        {children}
      </View>
      {item && (
        <BookmarkButton
          item={item}
          fromUser={author}
          size={ICON_SIZE}
          color="textSecondary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins align the icons, not their touch targets, with the content.
  bar: {
    flexDirection: 'row',
    marginHorizontal: -ICON_INSET,
    marginVertical: -10,
  },
  counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 58,
    paddingLeft: ICON_INSET,
  },
});
