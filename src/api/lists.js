import { z } from 'zod';
import { baseApi } from './baseApi';
import { zListOrder } from './generated/schemas';

export const MAX_ENTRY_COUNT = z.toJSONSchema(
  zListOrder.shape.entryIds,
).maxItems;

// The user's own lists are written through the sync queue and read from the store.
const listsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getListIdBySlug: build.query({
      query: slug => ({ url: `/lists/by-slug/${encodeURIComponent(slug)}` }),
      // Only getPost caches the content, so a later 403 leaves no copy.
      transformResponse: list => list.id,
      providesTags: ['Relationships'],
    }),
  }),
});

export const { useGetListIdBySlugQuery } = listsApi;
