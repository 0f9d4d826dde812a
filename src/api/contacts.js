import chunk from 'lodash/chunk';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';
import { baseApi } from './baseApi';
import { zContactMatchRequest } from './generated/schemas';

const MAX_HASH_COUNT = z.toJSONSchema(
  zContactMatchRequest.shape.hashes,
).maxItems;

/** Resolves with `{ items, error }`, so that a failed batch keeps the matches of the earlier ones. */
async function matchBatches(hashes, sendQuery) {
  const items = [];
  for (const batch of chunk(hashes, MAX_HASH_COUNT)) {
    const { data, error } = await sendQuery({
      method: 'post',
      url: '/contacts/match',
      data: { hashes: batch },
    });
    if (error) {
      return { items, error };
    }
    items.push(...data.items);
  }
  return { items, error: null };
}

const contactsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    matchContacts: build.query({
      queryFn: async (hashes, queryApi, extraOptions, sendQuery) => ({
        data: await matchBatches(hashes, sendQuery),
      }),
      // The default cache key would contain every hash.
      serializeQueryArgs: ({ endpointName }) => endpointName,
      merge: (cachedResult, { items, error }) => ({
        items: error ? unionBy(items, cachedResult.items, 'id') : items,
        error,
      }),
    }),
  }),
});

export const { useLazyMatchContactsQuery } = contactsApi;

/** Returns the matches of this session's latest sync without starting a request. */
export function useContactMatches() {
  return contactsApi.endpoints.matchContacts.useQueryState().data?.items ?? [];
}
