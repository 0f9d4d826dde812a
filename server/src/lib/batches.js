import { setImmediate } from 'node:timers/promises';
import { chunk } from 'lodash-es';

const BATCH_SIZE = 500;

/** Returns the concatenated results of `processBatch`. The event loop runs between batches. */
export async function flatMapBatches(values, processBatch) {
  const results = [];
  for (const batch of chunk(values, BATCH_SIZE)) {
    results.push(await processBatch(batch));
    await setImmediate();
  }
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
  await mapInBatches(values, value => {
    const key = getKey(value);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(value);
  });
  return groups;
}
