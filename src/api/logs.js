import { baseApi } from './baseApi';

// The user's own logs are written through the sync queue and read from the store.
const logsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getLog: build.query({
      query: logId => ({ url: `/logs/${encodeURIComponent(logId)}` }),
    }),
  }),
});

export const { useGetLogQuery } = logsApi;
