import { insertIdempotencyKeys } from '../catalog/bulkQueries.js';
import { buildImportIdempotencyKey, computeRowItemKey } from './keys.js';
import { deleteIdempotencyKey } from './queries.js';

function computeAliasKey(entry) {
  return buildImportIdempotencyKey(entry.createdBy, computeRowItemKey(entry));
}

/** Makes the CSV imports of `entry.createdBy` resolve the names and year of `entry` to `entry.id`. */
export function insertItemAlias(db, entry) {
  return insertIdempotencyKeys(db, [
    { key: computeAliasKey(entry), itemId: entry.id },
  ]);
}

/** Makes those imports resolve the names and year of `entry` by the matching rule again. */
export function deleteItemAlias(db, entry) {
  return deleteIdempotencyKey(db, computeAliasKey(entry));
}
