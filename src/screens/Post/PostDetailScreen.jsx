import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostByline } from '../../components/posts/PostByline';
import { ReportMenuButton } from '../../components/reports/ReportMenuButton';
import { ShareButton } from '../../components/sharing/ShareButton';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { SyncFailureCard } from '../../components/sync/SyncFailureCard';
import { Text } from '../../components/ui/Text';
import { formatElapsedTime } from '../../lib/dates';
import { POST_TYPES } from '../../lib/postTypes';
import { SECTION_GAP } from '../../theme/metrics';
import { CommentThread } from '../Comments/CommentThread';
import { OwnPostMenuButton } from './OwnPostMenuButton';
import { PostEngagement } from './PostEngagement';

/**
 * The frame of a log's or a concert's screen. `detail` is the result of usePostDetail.
 * `renderContent(engagementBar)` returns what is between the byline and the comments.
 */
export function PostDetailScreen({
  detail,
  tintColor,
  menuActions,
  onEdit,
  renderContent,
}) {
  const navigation = useNavigation();
  const inputRef = useRef(null);
  const { postKey, post, author, isOwn, isOnServer } = detail;
  const { describePost, getTitle } = POST_TYPES[postKey.type];
  const menuProps = { title: getTitle(post), actions: menuActions };

  const menuButton = isOwn ? (
    <OwnPostMenuButton
      postType={postKey.type}
      post={post}
      onEdit={onEdit}
      {...menuProps}
    />
  ) : (
    <ReportMenuButton
      subjectType={postKey.type}
      subjectId={post.id}
      {...menuProps}
    />
  );

  return (
    <CommentThread
      postKey={postKey}
      isOnServer={isOnServer}
      inputRef={inputRef}
      isTintSubtle
      tintColor={tintColor}
      actions={
        <>
          <ShareButton subjectType={postKey.type} subject={post} />
          {menuButton}
        </>
      }
    >
      <View style={styles.content}>
        <OfflineNotice />
        <SyncFailureCard
          rowId={post.id}
          onEdit={onEdit}
          onDiscarded={navigation.goBack}
        />
        <PostByline
          user={author}
          description={describePost(post)}
          elapsedTime={formatElapsedTime(post.createdAt)}
        />
        {renderContent(
          <PostEngagement
            detail={detail}
            onOpenComments={() => inputRef.current.focus()}
          />,
        )}
        {isOnServer && (
          <Text role="heading" variant="sectionTitle">
            Comments
          </Text>
        )}
      </View>
    </CommentThread>
  );
}

const styles = StyleSheet.create({
  content: { gap: SECTION_GAP, paddingTop: 4 },
});
