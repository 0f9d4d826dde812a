import { useSelector } from 'react-redux';
import { useGetCommentsInfiniteQuery } from '../../api/comments';
import { PageHeading } from '../../components/layout/PageHeading';
import { OfflineCacheNotice } from '../../components/states/OfflineNotice';
import { selectList } from '../../store/lists';
import { CommentThread } from './CommentThread';

/** Params: `postKey` and the post's `title`, which defaults to that of the user's own list. */
export function CommentsScreen({ route }) {
  const { postKey, title } = route.params;
  const ownList = useSelector(state => selectList(state, postKey.id));
  const { currentData } = useGetCommentsInfiniteQuery(postKey);
  return (
    <CommentThread postKey={postKey}>
      <PageHeading overline={title ?? ownList?.title} title="Comments" />
      {currentData && <OfflineCacheNotice />}
    </CommentThread>
  );
}
