import { randomUUID } from 'node:crypto';
import { groupInBatches, mapInBatches } from '../../lib/batches.js';

/**
 * Returns `rows` with `isStored`, the `id` that they have or will have in the account,
 * and the `exportedId` that they had in the file. Each stored row accounts for one row
 * with its key, so two equal rows make two logs and a repeated import makes none.
 */
export async function identifyRows(rows, storedRows, getKey) {
  const storedRowsByKey = await groupInBatches(storedRows, getKey);
  return mapInBatches(rows, row => {
    const storedRow = storedRowsByKey.get(getKey(row))?.shift();
    return {
      ...row,
      id: storedRow?.id ?? randomUUID(),
      exportedId: row.id,
      isStored: storedRow !== undefined,
    };
  });
}

export function selectNewRows(rows) {
  return rows.filter(row => !row.isStored);
}
