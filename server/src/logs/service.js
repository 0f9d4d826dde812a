import { clearLoggedBookmark } from '../bookmarks/service.js';
import { mapConstraintErrors } from '../db/errors.js';
import { buildPage } from '../http/pagination.js';
import {
  createFieldProblem,
  createReferenceProblem,
} from '../http/problems.js';
import { assertNotFuture } from '../lib/dates.js';
import { findRowDetail, findRowPage } from '../sync/rowQueries.js';
import {
  applyRowDefaults,
  createRow,
  deleteRow,
  updateRow,
} from '../sync/rows.js';
import { clampTimestamp } from '../sync/writes.js';
import { requireVisibleRow } from '../users/visibility.js';
import {
  deleteLogRow,
  findFriendReviewPage,
  findLog,
  findOnRepeatPage,
  insertLogWithRecord,
  logTable,
  upsertLog,
} from './queries.js';
import { logRecreateSchema } from './schemas.js';

function mapLogErrors(promise, log) {
  return mapConstraintErrors(promise, {
    logs_item_id_fkey: () => createReferenceProblem('itemId', log.itemId),
    logs_date_required: () =>
      createFieldProblem(
        'validation_failed',
        'listenedOn',
        'listenedOn must be a date unless the log was imported, received null',
      ),
  });
}

const logRepository = {
  entity: 'logs',
  findRow: findLog,
  storeRow: (db, log) => mapLogErrors(upsertLog(db, log), log),
  deleteRow: deleteLogRow,
  recreateSchema: logRecreateSchema,
};

/** Returns the Log of a stored row. An update can also clear a bookmark, because it can recreate the log. */
async function completeLogWrite(db, user, { isBookmarked, ...log }) {
  if (isBookmarked) {
    await clearLoggedBookmark(db, user, log.itemId);
  }
  return log;
}

export async function createLog(db, user, input) {
  assertNotFuture('listenedOn', input.listenedOn, input.utcOffsetMinutes);
  const row = await createRow(db, logRepository, { user, input });
  return completeLogWrite(db, user, row);
}

/**
 * Has the effect of `createLog` in a transaction, which takes four round trips.
 * Most logs take one. `db` must not be a transaction.
 */
export async function createAndCommitLog(db, user, input) {
  assertNotFuture('listenedOn', input.listenedOn, input.utcOffsetMinutes);
  const updatedAt = clampTimestamp(input.updatedAt);
  const values = { ...applyRowDefaults(user, input), updatedAt };
  const log = await mapLogErrors(insertLogWithRecord(db, values), values);
  return (
    log ?? db.runTransaction(transaction => createLog(transaction, user, input))
  );
}

export async function updateLog(db, user, logId, input) {
  assertNotFuture('listenedOn', input.listenedOn, input.utcOffsetMinutes);
  const row = await updateRow(db, logRepository, { user, rowId: logId, input });
  return completeLogWrite(db, user, row);
}

export function deleteLog(db, user, logId, input) {
  return deleteRow(db, logRepository, { user, rowId: logId, input });
}

export async function getLog(db, viewer, logId) {
  const log = await findRowDetail(db, logTable, logId, viewer.id);
  return requireVisibleRow(log, 'log', logId);
}

export async function listLogs(db, viewer, ownerId, cursor) {
  return buildPage(
    await findRowPage(db, logTable, { ownerId, viewerId: viewer.id, cursor }),
  );
}

export async function listOnRepeatItems(db, viewer, ownerId, cursor) {
  const page = buildPage(
    await findOnRepeatPage(db, { ownerId, viewerId: viewer.id, cursor }),
  );
  return { ...page, items: page.items.map(log => log.item) };
}

export async function listFriendReviews(db, viewer, itemId, cursor) {
  return buildPage(
    await findFriendReviewPage(db, { itemId, viewerId: viewer.id, cursor }),
  );
}
