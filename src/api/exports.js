import { baseApi } from './baseApi';

const exportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createExportLinks: build.mutation({
      query: () => ({ method: 'post', url: '/exports' }),
    }),
  }),
});

export const { useCreateExportLinksMutation } = exportsApi;
