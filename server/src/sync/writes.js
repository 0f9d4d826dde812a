import { createNotFoundProblem, Problem } from '../http/problems.js';
import { upsertSyncRecord } from './queries.js';

/**
 * Each transaction that writes a synchronized row starts with one of the
 * `record` functions. They check ownership, decide whether the write is the
 * latest, and serialize the transactions of one user. A creation in a single
 * statement starts with `buildNewRecordClause` instead.
 *
 * @typedef {{ entity: string, rowId: string, userId: string, updatedAt?: string }} Write
 */

/** Returns `timestamp` as a Date that is not later than the server time. */
export function clampTimestamp(timestamp) {
  const now = Date.now();
  return new Date(timestamp ? Math.min(Date.parse(timestamp), now) : now);
}

async function recordWrite(db, write) {
  const updatedAt = clampTimestamp(write.updatedAt);
  const record = await upsertSyncRecord(db, { ...write, updatedAt });
  if (!record) {
    const detail = `id must identify one of the user's own ${write.entity}, received ${write.rowId}`;
    throw new Problem('not_owner', detail);
  }
  return { ...record, updatedAt };
}

export function createDeletedProblem({ entity, rowId }) {
  return new Problem('row_deleted', `${entity} row ${rowId} was deleted`);
}

function assertNotDeleted(record, write) {
  if (record.isDeleted) {
    throw createDeletedProblem(write);
  }
}

/**
 * Returns `{ isNew, updatedAt }`. `isNew` is false for a repeated request.
 * @param {Write} write
 */
export async function recordCreation(db, write) {
  const record = await recordWrite(db, { ...write, keepsStoredState: true });
  assertNotDeleted(record, write);
  return record;
}

/**
 * Returns `{ isLatest, updatedAt }`. An update that is later than a deletion clears the tombstone.
 * @param {Write} write
 */
export async function recordUpdate(db, write) {
  const record = await recordWrite(db, write);
  if (record.isNew) {
    throw createNotFoundProblem(`${write.entity} row`, write.rowId);
  }
  assertNotDeleted(record, write);
  return record;
}

/**
 * Returns `{ isDeleted }`, which is false when the row has a later update.
 * @param {Write} write
 */
export function recordDeletion(db, write) {
  return recordWrite(db, { ...write, isDeletion: true });
}

/**
 * Makes the next pull send an existing row again because a row that it embeds changed.
 * Its timestamp stays, so that the change wins no conflict.
 * @param {Write} write
 */
export function recordEmbeddedChange(db, write) {
  return recordWrite(db, { ...write, keepsStoredState: true });
}
