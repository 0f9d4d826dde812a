import { z } from 'zod';
import { baseApi } from './baseApi';
import { zListOrder } from './generated/schemas';

export const MAX_ENTRY_COUNT = z.toJSONSchema(
  zListOrder.shape.entryIds,
).maxItems;

// The user's own lists are written through the sync queue and read from the store.
const listsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getList: build.query({
      query: listId => ({ url: `/lists/${encodeURIComponent(listId)}` }),
    }),
  }),
});

export const { useGetListQuery } = listsApi;
