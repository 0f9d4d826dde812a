import { computeMatchKey } from '../catalog/keys.js';

/** Returns the `key` of the item in a CSV row. Albums and songs without an artist never merge, so each of their rows has its own. */
export function computeRowItemKey(item, rowNumber) {
  const canMerge = item.kind === 'artist' || item.artistName !== null;
  return [computeMatchKey(item), item.year, canMerge ? '' : rowNumber].join(
    ':',
  );
}

export function buildImportIdempotencyKey(userId, itemKey) {
  return `import:${userId}:${itemKey}`;
}
