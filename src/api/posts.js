import { baseApi } from './baseApi';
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
      providesTags: ['Relationships'],
    }),
    // `isLiked` and `likeCount` are the values before the change.
    toggleLike: build.mutation({
      query: ({ postKey, isLiked }) => ({
        method: isLiked ? 'delete' : 'put',
        url: `${getPostUrl(postKey)}/like`,
      }),
      async onQueryStarted(
        { postKey, isLiked, likeCount },
        { dispatch, queryFulfilled },
      ) {
        dispatch(
          storeEngagement(postKey, {
            isLiked: !isLiked,
            likeCount: likeCount + (isLiked ? -1 : 1),
          }),
        );
        try {
          const { data } = await queryFulfilled;
          dispatch(storeEngagement(postKey, data));
        } catch {
          dispatch(storeEngagement(postKey, { isLiked, likeCount }));
        }
      },
    }),
  }),
});

export const {
  useGetLikersInfiniteQuery,
  useGetPostQuery,
  useToggleLikeMutation,
} = postsApi;

export function refetchPost(postKey) {
  return postsApi.endpoints.getPost.initiate(postKey, {
    forceRefetch: true,
    subscribe: false,
  });
}
