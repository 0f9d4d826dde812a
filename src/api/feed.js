import remove from 'lodash/remove';
import { baseApi } from './baseApi';
import { definePagedQuery, getPagedItems } from './pagination';

const feedApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getFeed: build.infiniteQuery({
      ...definePagedQuery(() => ({ url: '/feed' })),
      providesTags: ['Relationships'],
    }),
    getTrending: build.query({
      query: () => ({ url: '/trending' }),
      providesTags: ['Relationships'],
    }),
  }),
});

export const { useGetFeedInfiniteQuery, useGetTrendingQuery } = feedApi;

const selectFeed = feedApi.endpoints.getFeed.select();

function findCard(feed, postId) {
  return getPagedItems(feed).find(card => card.id === postId);
}

export function selectFeedCard(state, postId) {
  return findCard(selectFeed(state).data, postId);
}

/** Does nothing when the cached feed has no card for `postId`. Other cards keep their identity. */
export function updateFeedCard(postId, fields) {
  return feedApi.util.updateQueryData('getFeed', undefined, feed => {
    const card = findCard(feed, postId);
    if (card) {
      Object.assign(card, fields);
    }
  });
}

export function removeFeedCard(postId) {
  return feedApi.util.updateQueryData('getFeed', undefined, feed => {
    feed?.pages.forEach(page => remove(page.items, { id: postId }));
  });
}
