import { baseApi, buildOwnerTags, SEARCH_CACHE_SECONDS } from './baseApi';
import { dispatchOnSuccess } from './dispatchOnSuccess';
import { definePagedQuery } from './pagination';
import {
  applyBlockChange,
  applyFollowChange,
  removeCachedUser,
} from './relationships';

function getUserUrl(userId) {
  return `/users/${encodeURIComponent(userId)}`;
}

const userCollectionQuery = definePagedQuery(({ userId, collection }) => ({
  url: `${getUserUrl(userId)}/${collection}`,
}));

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
      providesTags: (result, error, userId) => buildOwnerTags(userId),
      async onQueryStarted(userId, { dispatch, queryFulfilled }) {
        const { error } = await queryFulfilled.catch(result => result);
        if (error?.code === 'not_found') {
          dispatch(removeCachedUser(userId));
        }
      },
    }),
    getFollowingCount: build.query({
      query: userId => ({ url: getUserUrl(userId) }),
      transformResponse: profile => profile.followingCount,
      providesTags: ['Relationships'],
    }),
    getFollows: build.infiniteQuery({
      // `collection` is `followers` or `following`.
      ...userCollectionQuery,
      providesTags: ['Blocks'],
    }),
    getUserContent: build.infiniteQuery({
      // `collection` is `lists`, `concerts` or `on-repeat`.
      ...userCollectionQuery,
      providesTags: (result, error, { userId }) => buildOwnerTags(userId),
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
      onQueryStarted: dispatchOnSuccess(applyFollowChange),
    }),
    setBlocked: build.mutation({
      query: ({ userId, isBlocked }) => ({
        method: isBlocked ? 'put' : 'delete',
        url: `/blocks/${userId}`,
      }),
      onQueryStarted: dispatchOnSuccess(applyBlockChange),
    }),
  }),
});

export const {
  useGetBlockedUsersInfiniteQuery,
  useGetFollowingCountQuery,
  useGetFollowsInfiniteQuery,
  useGetProfileQuery,
  useGetSuggestedUsersQuery,
  useGetUserContentInfiniteQuery,
  useSearchUsersQuery,
  useSetBlockedMutation,
  useSetFollowingMutation,
} = usersApi;
