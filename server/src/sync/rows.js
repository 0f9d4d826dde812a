import { randomUUID } from 'node:crypto';
import { parseInput } from '../http/validation.js';
import { resolveUpdate } from './resolveUpdate.js';
import { findDeletedRowFields } from './rowQueries.js';
import { recordCreation, recordDeletion, recordUpdate } from './writes.js';

/**
 * How the rows of one synchronized entity are read and written.
 *
 * @typedef {object} Repository
 * @property {string} entity A key of `syncEntities`.
 * @property {(db, rowId: string, userId: string) => Promise<object | undefined>} findRow
 * @property {(db, values: object) => Promise<object>} storeRow Returns the stored row.
 * @property {(db, rowId: string, userId: string) => Promise<unknown>} deleteRow
 * @property {import('zod').ZodType} [recreateSchema] What `updateRow` requires to recreate a deleted row.
 */

function describeWrite({ entity }, { user, rowId, input }) {
  return { entity, rowId, userId: user.id, updatedAt: input.updatedAt };
}

/** Returns the values of a new row, except its clamped `updatedAt`. */
export function applyRowDefaults(user, input) {
  const { id = randomUUID(), visibility = user.defaultVisibility } = input;
  return { ...input, id, userId: user.id, visibility };
}

/**
 * Returns the new row, or the current version of the row for a repeated request.
 * @param {Repository} repository
 */
export async function createRow(db, repository, { user, input }) {
  const values = applyRowDefaults(user, input);
  const write = describeWrite(repository, { user, rowId: values.id, input });
  const { isNew, updatedAt } = await recordCreation(db, write);
  if (!isNew) {
    return repository.findRow(db, values.id, user.id);
  }
  return repository.storeRow(db, { ...values, updatedAt });
}

/**
 * Returns the winning version of the row. An update that is later than a deletion recreates it.
 * @param {Repository} repository
 */
export async function updateRow(db, repository, { user, rowId, input }) {
  const write = describeWrite(repository, { user, rowId, input });
  const record = await recordUpdate(db, write);
  const storedRow = await repository.findRow(db, rowId, user.id);
  const update = storedRow
    ? input
    : {
        ...parseInput(repository.recreateSchema, input, 'body'),
        ...(await findDeletedRowFields(db, rowId)),
      };
  const values = resolveUpdate(storedRow, update, record);
  return repository.storeRow(db, { ...values, id: rowId, userId: user.id });
}

/**
 * Deletes the row unless it has a later update.
 * @param {Repository} repository
 */
export async function deleteRow(db, repository, { user, rowId, input }) {
  const write = describeWrite(repository, { user, rowId, input });
  const { isDeleted } = await recordDeletion(db, write);
  if (isDeleted) {
    await repository.deleteRow(db, rowId, user.id);
  }
}
