import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import { entities } from '../sync/entities';
import { confirmedRowsCached, mutationAcknowledged } from '../sync/queueSlice';
import { readJson, tryWriteJson } from './json';

/** A cache with another version, or without one of the tables, is dropped and pulled again. */
const CACHE_VERSION = 1;

/** A full schema for each row would dominate the launch time. */
const tableSchema = z.custom(
  rows => Array.isArray(rows) && rows.every(row => row?.id),
);

const cacheSchema = z.object({
  version: z.literal(CACHE_VERSION),
  confirmed: z.object({
    cursor: z.string().nullable(),
    tables: z.object(mapValues(entities, () => tableSchema)),
  }),
});

export function readConfirmedCache(storage, keys) {
  return readJson(storage, keys.confirmed, cacheSchema)?.confirmed;
}

export function writeConfirmedCache(storage, keys, store) {
  const { confirmed } = store.getState();
  if (
    tryWriteJson(storage, keys.confirmed, { version: CACHE_VERSION, confirmed })
  ) {
    store.dispatch(confirmedRowsCached());
  }
}

/** Applies the changes that were acknowledged after the cache was last written. */
export function replayUncachedChanges(store) {
  const { confirmed, queue } = store.getState();
  // After a failed write of the queue, the cache is the newer of the two.
  const isCacheCurrent =
    confirmed.lastAcknowledgedId === queue.lastAcknowledgedId ||
    queue.mutations.some(({ id }) => id === confirmed.lastAcknowledgedId);
  if (!isCacheCurrent) {
    store.dispatch(
      mutationAcknowledged({
        mutationId: queue.lastAcknowledgedId,
        changes: queue.uncachedChanges,
      }),
    );
  }
}
