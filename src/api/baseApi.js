import { createAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

const SECONDS_PER_WEEK = 7 * 24 * 60 * 60;

export const responsesRestored = createAction('responses/restored');

/** Returns the payload of `responsesRestored` for `queries`, with their tags in `apiState`. */
export function buildRehydrationInfo(queries, apiState) {
  const { tags, keys } = apiState.provided;
  const filterCacheKeys = cacheKeys =>
    cacheKeys.filter(cacheKey => cacheKey in queries);
  return {
    queries,
    mutations: {},
    provided: {
      tags: mapValues(tags, keysById => mapValues(keysById, filterCacheKeys)),
      keys: pickBy(keys, (providedTags, cacheKey) => cacheKey in queries),
    },
  };
}

async function sendQuery(axiosConfig, { extra }) {
  try {
    return { data: await extra.sendRequest(axiosConfig) };
  } catch (error) {
    return { error };
  }
}

/** Each resource module injects its endpoints. An endpoint's `query` returns an axios config. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  endpoints: () => ({}),
  // A change to a follow or a block invalidates `Relationships`. Only the latter invalidates `Blocks`.
  tagTypes: ['Relationships', 'Blocks'],
  // A cached response shows at once and offline, and is refetched whenever it is used.
  keepUnusedDataFor: SECONDS_PER_WEEK,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  extractRehydrationInfo: action =>
    responsesRestored.match(action) ? action.payload : undefined,
});

/** Clears the eviction timers, which keep the store in memory. A query that ends starts one. */
export function disposeQueries() {
  return async dispatch => {
    const queries = dispatch(baseApi.util.getRunningQueriesThunk());
    queries.forEach(query => query.abort());
    await Promise.all(queries);
    dispatch(baseApi.util.resetApiState());
  };
}
