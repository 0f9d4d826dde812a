import { useNavigation } from '@react-navigation/native';
import { EngagementBar } from '../../components/posts/EngagementBar';
import { Button } from '../../components/ui/Button';
import { POST_TYPES } from '../../lib/postTypes';

/** `detail` is the result of usePostDetail. Renders nothing until the counts are known. */
export function PostEngagement({ detail, onOpenComments }) {
  const navigation = useNavigation();
  const { postKey, post, author, engagement, isOwn } = detail;
  const { getItem, getTitle } = POST_TYPES[postKey.type];
  if (!engagement) {
    return null;
  }
  return (
    <EngagementBar
      postKey={postKey}
      engagement={engagement}
      item={isOwn ? null : getItem(post)}
      author={author}
      onOpenComments={onOpenComments}
    >
      {engagement.likeCount > 0 && (
        <Button
          variant="text"
          isCompact
          label="See likes"
          onPress={() =>
            navigation.push('Likes', { postKey, title: getTitle(post) })
          }
        />
      )}
    </EngagementBar>
  );
}
