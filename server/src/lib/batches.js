import { setImmediate } from 'node:timers/promises';
import { chunk } from 'lodash-es';

const BATCH_SIZE = 500;

/** Awaits `processBatch` for each batch of `values`. The event loop runs between batches. */
export async function forEachBatch(values, processBatch) {
  for (const batch of chunk(values, BATCH_SIZE)) {
    await processBatch(batch);
    await setImmediate();
  }
}

/** Calls `processValue` for each of `values` without blocking the event loop. */
export function forEachInBatches(values, processValue) {
  return forEachBatch(values, batch =>
    batch.forEach(value => processValue(value)),
  );
}

/** Returns the concatenated results of `mapBatch` without blocking the event loop. */
export async function flatMapBatches(values, mapBatch) {
  const results = [];
  await forEachBatch(values, async batch => {
    results.push(await mapBatch(batch));
  });
  return results.flat();
}

/** Returns `values.map(mapValue)` without blocking the event loop. */
export function mapInBatches(values, mapValue) {
  let index = 0;
  return flatMapBatches(values, batch =>
    batch.map(value => mapValue(value, index++)),
  );
}

/** Returns a Map from each key to its values, without blocking the event loop. */
export async function groupInBatches(values, getKey) {
  const groups = new Map();
  await forEachInBatches(values, value => {
    const key = getKey(value);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(value);
  });
  return groups;
}
