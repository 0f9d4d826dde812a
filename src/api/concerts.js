import { baseApi } from './baseApi';

const concertsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getConcert: build.query({
      query: concertId => ({
        url: `/concerts/${encodeURIComponent(concertId)}`,
      }),
    }),
  }),
});

export const { useGetConcertQuery } = concertsApi;
