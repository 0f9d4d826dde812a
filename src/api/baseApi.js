import { createAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import pickBy from 'lodash/pickBy';

const SECONDS_PER_WEEK = 7 * 24 * 60 * 60;

export const SEARCH_CACHE_SECONDS = 60;

const REMOVE_DATA_PATCHES = [{ op: 'replace', path: [], value: undefined }];

export const responsesRestored = createAction('responses/restored');

/** Returns the payload of `responsesRestored` for `queries`, with their tags in `apiState`. */
export function buildRehydrationInfo(queries, apiState) {
  const { keys } = apiState.provided;
  return {
    queries,
    mutations: {},
    provided: {
      // RTK Query rebuilds `tags` from `keys`.
      tags: {},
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
  // A follow or an unfollow invalidates `Relationships`. A block or an unblock invalidates both.
  tagTypes: ['Relationships', 'Blocks'],
  // refetchActiveQueriesByTag requires a synchronous invalidation.
  invalidationBehavior: 'immediately',
  // A cached response shows at once and offline, and is refetched whenever it is used.
  keepUnusedDataFor: SECONDS_PER_WEEK,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  extractRehydrationInfo: action =>
    responsesRestored.match(action) ? action.payload : undefined,
});

/** Returns the tags of a response that has the content of only `userId`. */
export function buildOwnerTags(userId) {
  return [{ type: 'Relationships', id: userId }];
}

export function removeResponse(endpointName, queryArg) {
  return baseApi.util.patchQueryData(
    endpointName,
    queryArg,
    REMOVE_DATA_PATCHES,
  );
}

/** Clears the eviction timers, which retain the store. It ends running queries first, because each starts a timer when it ends. */
export function disposeQueries() {
  return async dispatch => {
    const queries = dispatch(baseApi.util.getRunningQueriesThunk());
    queries.forEach(query => query.abort());
    await Promise.all(queries);
    dispatch(baseApi.util.resetApiState());
  };
}
