import { PageHeading } from '../../components/layout/PageHeading';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { CommentThread } from './CommentThread';

/** Params: `postKey` and the post's `title`. */
export function CommentsScreen({ route }) {
  const { postKey, title } = route.params;
  return (
    <CommentThread postKey={postKey}>
      <PageHeading overline={title} title="Comments" />
      <OfflineNotice message="You're offline. Showing what loaded last." />
    </CommentThread>
  );
}
