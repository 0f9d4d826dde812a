import { baseApi, SEARCH_CACHE_SECONDS } from './baseApi';
import { definePagedQuery } from './pagination';

/** @typedef {import('./generated/api').components['schemas']} Schemas */

export const catalogApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchCatalog: build.query({
      /** @param {{ query: string, kind: Schemas['ItemKind'] }} search */
      query: ({ query, kind }) => ({
        url: '/catalog/search',
        params: { q: query, kind },
      }),
      keepUnusedDataFor: SEARCH_CACHE_SECONDS,
    }),
    getItem: build.query({
      query: itemId => ({ url: `/catalog/${itemId}` }),
      providesTags: ['Relationships'],
    }),
    correctItem: build.mutation({
      /** @param {{ itemId: string, values: Schemas['CatalogItemUpdate'] }} correction */
      query: ({ itemId, values }) => ({
        method: 'put',
        url: `/catalog/${itemId}`,
        data: values,
      }),
    }),
    getFriendReviews: build.infiniteQuery({
      ...definePagedQuery(itemId => ({ url: `/catalog/${itemId}/reviews` })),
      providesTags: ['Relationships'],
    }),
  }),
});

export const {
  useGetFriendReviewsInfiniteQuery,
  useGetItemQuery,
  useSearchCatalogQuery,
} = catalogApi;
