import orderBy from 'lodash/orderBy';
import { z } from 'zod';
import { buildRehydrationInfo, responsesRestored } from '../api/baseApi';
import { readJson, tryWriteJson } from './json';

const CACHE_VERSION = 1;
const MAX_CACHE_LENGTH = 1_000_000;
/** Searches and other endpoints whose name has another prefix are not stored. */
const STORED_ENDPOINT_PREFIX = 'get';

const cacheSchema = z.object({
  version: z.literal(CACHE_VERSION),
  responses: z.object({
    queries: z.record(z.string(), z.object({ endpointName: z.string() })),
    mutations: z.object({}),
    provided: z.object({
      tags: z.record(z.string(), z.record(z.string(), z.array(z.string()))),
      keys: z.object({}),
    }),
  }),
});

function isStorable([, { endpointName, data }]) {
  return data !== undefined && endpointName.startsWith(STORED_ENDPOINT_PREFIX);
}

/** Returns the most recently fetched `queries` whose JSON fits in MAX_CACHE_LENGTH. */
function pickRecentQueries(queries) {
  const entries = orderBy(
    Object.entries(queries).filter(isStorable),
    ([, query]) => query.fulfilledTimeStamp,
    'desc',
  );
  const recentQueries = {};
  let remainingLength = MAX_CACHE_LENGTH;
  for (const [cacheKey, { error, ...query }] of entries) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      recentQueries[cacheKey] = { ...query, status: 'fulfilled' };
      remainingLength -= length;
    }
  }
  return recentQueries;
}

export function writeResponseCache(storage, keys, store) {
  const { api } = store.getState();
  const responses = buildRehydrationInfo(pickRecentQueries(api.queries), api);
  tryWriteJson(storage, keys.responses, { version: CACHE_VERSION, responses });
}

export function restoreResponseCache(storage, keys, store) {
  const cache = readJson(storage, keys.responses, cacheSchema);
  if (cache) {
    store.dispatch(responsesRestored(cache.responses));
  }
}
