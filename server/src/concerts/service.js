import { buildPage } from '../http/pagination.js';
import { assertNotFuture } from '../lib/dates.js';
import { findRowDetail, findRowPage } from '../sync/rowQueries.js';
import { createRow, deleteRow, updateRow } from '../sync/rows.js';
import { requireVisibleRow } from '../users/visibility.js';
import { concertTable } from './queries.js';
import { concertRepository } from './repository.js';

export function createConcert(db, user, input) {
  assertNotFuture('attendedOn', input.attendedOn, input.utcOffsetMinutes);
  return createRow(db, concertRepository, { user, input });
}

export function updateConcert(db, user, concertId, input) {
  assertNotFuture('attendedOn', input.attendedOn, input.utcOffsetMinutes);
  return updateRow(db, concertRepository, { user, rowId: concertId, input });
}

export function deleteConcert(db, user, concertId, input) {
  return deleteRow(db, concertRepository, { user, rowId: concertId, input });
}

export async function getConcert(db, viewer, concertId) {
  const concert = await findRowDetail(db, concertTable, concertId, viewer.id);
  return requireVisibleRow(concert, 'concert', concertId);
}

export async function listConcerts(db, viewer, ownerId, cursor) {
  return buildPage(
    await findRowPage(db, concertTable, {
      ownerId,
      viewerId: viewer.id,
      cursor,
    }),
  );
}
