import { baseApi } from './baseApi';
import { definePagedQuery, getPagedItems } from './pagination';

const SEARCH_CACHE_SECONDS = 60;

/**
 * Maps an endpoint name to a function that returns the RelatedUser objects of its response.
 * A follow patches these lists instead of refetching them, so that a row stays after a press.
 */
const RELATED_USER_GETTERS = {
  getFollows: getPagedItems,
  getProfile: profile => [profile],
  getSuggestedUsers: page => page.items,
  matchContacts: page => page.items,
  searchUsers: page => page.items,
};

function getUserUrl(userId) {
  return `/users/${encodeURIComponent(userId)}`;
}

function createFollowPatches(state, { userId, isFollowing }) {
  const { selectCachedArgsForQuery, updateQueryData } = baseApi.util;
  return Object.entries(RELATED_USER_GETTERS).flatMap(
    ([endpointName, getUsers]) =>
      selectCachedArgsForQuery(state, endpointName).map(queryArg =>
        updateQueryData(endpointName, queryArg, data => {
          const user = data && getUsers(data).find(({ id }) => id === userId);
          if (user) {
            user.isFollowing = isFollowing;
          }
        }),
      ),
  );
}

/** By default a failed mutation also invalidates, which would remove cached responses while offline. */
function invalidateOnSuccess(tags) {
  return (result, error) => (error ? [] : tags);
}

const usersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchUsers: build.query({
      query: ({ query }) => ({ url: '/users', params: { q: query } }),
      keepUnusedDataFor: SEARCH_CACHE_SECONDS,
      providesTags: ['Blocks'],
    }),
    getSuggestedUsers: build.query({
      query: () => ({ url: '/users/suggestions' }),
      providesTags: ['Blocks'],
    }),
    getProfile: build.query({
      query: userId => ({ url: getUserUrl(userId) }),
      providesTags: ['Relationships'],
    }),
    getFollows: build.infiniteQuery({
      // `collection` is `followers` or `following`.
      ...definePagedQuery(({ userId, collection }) => ({
        url: `${getUserUrl(userId)}/${collection}`,
      })),
      providesTags: ['Blocks'],
    }),
    getUserContent: build.infiniteQuery({
      // `collection` is `lists`, `concerts` or `on-repeat`.
      ...definePagedQuery(({ userId, collection }) => ({
        url: `${getUserUrl(userId)}/${collection}`,
      })),
      providesTags: ['Relationships'],
    }),
    getBlockedUsers: build.infiniteQuery({
      ...definePagedQuery(() => ({ url: '/blocks' })),
      providesTags: ['Blocks'],
    }),
    setFollowing: build.mutation({
      query: ({ userId, isFollowing }) => ({
        method: isFollowing ? 'put' : 'delete',
        url: `/follow/${userId}`,
      }),
      onQueryStarted(change, { dispatch, getState, queryFulfilled }) {
        const patches = createFollowPatches(getState(), change).map(dispatch);
        queryFulfilled.catch(() => patches.forEach(patch => patch.undo()));
      },
      invalidatesTags: invalidateOnSuccess(['Relationships']),
    }),
    setBlocked: build.mutation({
      query: ({ userId, isBlocked }) => ({
        method: isBlocked ? 'put' : 'delete',
        url: `/blocks/${userId}`,
      }),
      invalidatesTags: invalidateOnSuccess(['Relationships', 'Blocks']),
    }),
  }),
});

export const {
  useGetBlockedUsersInfiniteQuery,
  useGetFollowsInfiniteQuery,
  useGetProfileQuery,
  useGetSuggestedUsersQuery,
  useGetUserContentInfiniteQuery,
  useSearchUsersQuery,
  useSetBlockedMutation,
  useSetFollowingMutation,
} = usersApi;
