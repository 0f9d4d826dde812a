import { baseApi, SEARCH_CACHE_SECONDS } from './baseApi';

const venuesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchVenues: build.query({
      query: ({ query }) => ({ url: '/venues', params: { q: query } }),
      keepUnusedDataFor: SEARCH_CACHE_SECONDS,
    }),
    getVenue: build.query({
      query: venueId => ({ url: `/venues/${encodeURIComponent(venueId)}` }),
      providesTags: ['Relationships'],
    }),
  }),
});

export const { useGetVenueQuery, useSearchVenuesQuery } = venuesApi;
