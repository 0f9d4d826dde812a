import { useSelector } from 'react-redux';
import { selectFeedCard } from '../../api/feed';
import { useGetPostQuery } from '../../api/posts';
import { useAccount } from '../../session/SessionContext';
import { isCreation } from '../../sync/mutations/mutationTypes';
import { selectMutations } from '../../sync/queueSlice';
import { selectHasPulled } from '../../sync/selectors';

/** Replaces the query of the user's own post when the server has the post and the store does not. */
const DELETED_POST_QUERY = {
  isError: true,
  error: { status: 404, code: 'not_found' },
};

function selectIsOnServer(state, postId) {
  return !selectMutations(state).some(
    mutation => mutation.subjectId === postId && isCreation(mutation),
  );
}

/** A feed card has a whole log or concert, but only the first entries of a list. */
function getCardPost(card) {
  const post = card?.log ?? card?.concert;
  return post && { ...post, user: card.user };
}

/**
 * Returns a post with its author and its engagement. The user's own post comes from
 * `selectOwnPost`. Another user's comes from the API, or from its feed card until that responds.
 */
export function usePostDetail(postKey, selectOwnPost) {
  const account = useAccount();
  const ownPost = useSelector(state => selectOwnPost(state, postKey.id));
  const isOnServer = useSelector(state => selectIsOnServer(state, postKey.id));
  const card = useSelector(state => selectFeedCard(state, postKey.id));
  const hasPulled = useSelector(selectHasPulled);
  const query = useGetPostQuery(postKey, { skip: !isOnServer });

  const response = query.currentData;
  const post = ownPost ?? response?.post ?? getCardPost(card);
  const isDeleted = !post && response !== undefined && hasPulled;
  return {
    postKey,
    post,
    author: ownPost ? account : post?.user,
    engagement: response?.engagement ?? card,
    isOwn: ownPost !== undefined,
    isOnServer,
    query: isDeleted ? DELETED_POST_QUERY : query,
  };
}
