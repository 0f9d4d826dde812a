import { useSelector } from 'react-redux';
import { useAccount } from '../../session/SessionContext';

/** Returns a post and its author, from `selectOwnPost` when it is the user's own and otherwise from `usePostQuery`. */
export function usePostDetail(postId, selectOwnPost, usePostQuery) {
  const account = useAccount();
  const ownPost = useSelector(state => selectOwnPost(state, postId));
  const query = usePostQuery(postId, { skip: ownPost !== undefined });
  if (ownPost) {
    return { post: ownPost, author: account, isOwn: true, query };
  }
  return {
    post: query.currentData,
    author: query.currentData?.user,
    isOwn: false,
    query,
  };
}
