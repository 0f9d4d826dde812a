import { randomUUID } from 'node:crypto';
import { mapConstraintErrors } from '../db/errors.js';
import { buildPage } from '../http/pagination.js';
import {
  createFieldProblem,
  createReferenceProblem,
} from '../http/problems.js';
import { parseInput } from '../http/validation.js';
import { assertNotFuture } from '../lib/dates.js';
import { resolveUpdate } from '../sync/resolveUpdate.js';
import {
  recordCreation,
  recordDeletion,
  recordUpdate,
} from '../sync/writes.js';
import { requireVisibleRow } from '../users/visibility.js';
import {
  deleteLogRow,
  findLog,
  findLogDetail,
  findLogPage,
  upsertLog,
} from './queries.js';
import { logRecreateSchema } from './schemas.js';

function describeWrite(user, logId, { updatedAt }) {
  return { entity: 'logs', rowId: logId, userId: user.id, updatedAt };
}

function storeLog(db, log) {
  return mapConstraintErrors(upsertLog(db, log), {
    logs_item_id_fkey: () => createReferenceProblem('itemId', log.itemId),
    logs_date_required: () =>
      createFieldProblem(
        'validation_failed',
        'listenedOn',
        'listenedOn must be a date unless the log was imported, received null',
      ),
  });
}

export async function createLog(db, user, input) {
  const { id = randomUUID(), visibility = user.defaultVisibility } = input;
  assertNotFuture('listenedOn', input.listenedOn, input.utcOffsetMinutes);
  const { isNew, updatedAt } = await recordCreation(
    db,
    describeWrite(user, id, input),
  );
  if (!isNew) {
    return findLog(db, id);
  }
  return storeLog(db, { ...input, id, userId: user.id, visibility, updatedAt });
}

export async function updateLog(db, user, logId, input) {
  assertNotFuture('listenedOn', input.listenedOn, input.utcOffsetMinutes);
  const record = await recordUpdate(db, describeWrite(user, logId, input));
  const storedLog = await findLog(db, logId);
  const update = storedLog
    ? input
    : parseInput(logRecreateSchema, input, 'body');
  const values = resolveUpdate(storedLog, update, record);
  return storeLog(db, { ...values, id: logId, userId: user.id });
}

export async function deleteLog(db, user, logId, input) {
  const record = await recordDeletion(db, describeWrite(user, logId, input));
  if (record.isDeleted) {
    await deleteLogRow(db, logId);
  }
}

export async function getLog(db, viewer, logId) {
  const log = await findLogDetail(db, logId, viewer.id);
  return requireVisibleRow(log, 'log', logId);
}

export async function listLogs(db, viewer, ownerId, cursor) {
  return buildPage(
    await findLogPage(db, { ownerId, viewerId: viewer.id, cursor }),
  );
}
