import { baseApi, removeResponse } from './baseApi';
import { isAccessError } from './errors';
import { removeFeedCard, updateFeedCard } from './feed';
import { definePagedQuery } from './pagination';

/**
 * @typedef {import('./generated/api').components['schemas']} Schemas
 * @typedef {{ type: Schemas['PostType'], id: string }} PostKey
 */

/** @param {PostKey} postKey */
export function getPostUrl({ type, id }) {
  return `/${type}s/${encodeURIComponent(id)}`;
}

/**
 * Resolves with the data `{ post, engagement }`. `post` is null for the user's own post,
 * which is read from the store: a cached copy would outlive its deletion.
 */
async function fetchPost(postKey, { extra }, extraOptions, sendQuery) {
  const { data, error } = await sendQuery({ url: getPostUrl(postKey) });
  if (error) {
    return { error };
  }
  const { likeCount, commentCount, isLiked, ...post } = data;
  return {
    data: {
      post: post.userId === extra.userId ? null : post,
      engagement: { likeCount, commentCount, isLiked },
    },
  };
}

/** Writes Engagement `fields` to both cached copies of a post: its detail and its feed card. */
function storeEngagement(postKey, fields) {
  return dispatch => {
    dispatch(updateFeedCard(postKey.id, fields));
    dispatch(
      baseApi.util.updateQueryData('getPost', postKey, data => {
        if (data) {
          Object.assign(data.engagement, fields);
        }
      }),
    );
  };
}

/** Stores the Engagement that a like returned, and again after each query in flight, whose response can be older. */
function storeLike(postKey, { isLiked, likeCount }) {
  const { getRunningQueryThunk } = baseApi.util;
  return dispatch => {
    const storeFields = () =>
      dispatch(storeEngagement(postKey, { isLiked, likeCount }));
    storeFields();
    dispatch(getRunningQueryThunk('getPost', postKey))?.then(storeFields);
    dispatch(getRunningQueryThunk('getFeed'))?.then(storeFields);
  };
}

/**
 * Resolves with the response body of a request for a post's likes or comments, or undefined when
 * it fails. A 403 or 404 removes the cached post. The second parameter is that of `onQueryStarted`.
 */
export async function observePostRequest(
  postKey,
  { dispatch, queryFulfilled },
) {
  const { data, error } = await queryFulfilled.catch(result => result);
  if (error && isAccessError(error)) {
    dispatch(removeFeedCard(postKey.id));
    dispatch(removeResponse('getPost', postKey));
    // The post's screen shows the error of its own query.
    dispatch(refetchPost(postKey));
  }
  return data;
}

const postsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPost: build.query({
      queryFn: fetchPost,
      providesTags: ['Relationships'],
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const { data, error } = await queryFulfilled.catch(result => result);
        if (data) {
          dispatch(updateFeedCard(id, data.engagement));
        } else if (isAccessError(error)) {
          dispatch(removeFeedCard(id));
        }
      },
    }),
    getLikers: build.infiniteQuery({
      ...definePagedQuery(postKey => ({ url: `${getPostUrl(postKey)}/likes` })),
      // A follow patches a loaded list and retries one that was refused.
      providesTags: (result, error) => [error ? 'Relationships' : 'Blocks'],
      onQueryStarted: observePostRequest,
    }),
    setLiked: build.mutation({
      query: ({ postKey, isLiked }) => ({
        method: isLiked ? 'put' : 'delete',
        url: `${getPostUrl(postKey)}/like`,
      }),
      async onQueryStarted({ postKey }, lifecycle) {
        const engagement = await observePostRequest(postKey, lifecycle);
        if (engagement) {
          lifecycle.dispatch(storeLike(postKey, engagement));
        }
      },
    }),
  }),
});

export const {
  useGetLikersInfiniteQuery,
  useGetPostQuery,
  useSetLikedMutation,
} = postsApi;

export function refetchPost(postKey) {
  return postsApi.endpoints.getPost.initiate(postKey, {
    forceRefetch: true,
    subscribe: false,
  });
}
