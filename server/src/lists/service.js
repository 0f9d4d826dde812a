import { serializeWithProperty } from '../http/jsonText.js';
import { buildPage } from '../http/pagination.js';
import { findListRatings } from '../ratings/queries.js';
import { resolveUpdate } from '../sync/resolveUpdate.js';
import { findRowDetail } from '../sync/rowQueries.js';
import { createRow, deleteRow } from '../sync/rows.js';
import { requireVisibleRow } from '../users/visibility.js';
import { beginListWrite } from './beginListWrite.js';
import { createInitialEntries } from './entries/createInitialEntries.js';
import { findEntriesJson } from './entries/queries.js';
import { generateShareSlug } from './generateShareSlug.js';
import {
  deleteListRow,
  findList,
  findListPage,
  insertList,
  listTable,
  updateListDetails,
} from './queries.js';

async function storeNewList(db, { entries = [], ...values }) {
  const shareSlug = generateShareSlug();
  const list = await insertList(db, { ...values, shareSlug });
  return { ...list, entries: await createInitialEntries(db, list, entries) };
}

const listRepository = {
  entity: 'lists',
  findRow: findList,
  storeRow: storeNewList,
  deleteRow: deleteListRow,
};

export function createList(db, user, input) {
  return createRow(db, listRepository, { user, input });
}

export async function updateList(db, user, listId, input) {
  const { list, updatedAt } = await beginListWrite(db, user, listId, input);
  const storedDetails = { ...list, updatedAt: list.detailsUpdatedAt };
  const isLatest = updatedAt >= storedDetails.updatedAt;
  const details = resolveUpdate(storedDetails, input, { isLatest, updatedAt });
  await updateListDetails(db, listId, details);
  return findList(db, listId, user.id);
}

export function deleteList(db, user, listId, input) {
  return deleteRow(db, listRepository, { user, rowId: listId, input });
}

/** Returns the ListDetail as a JsonText. */
export async function getListJson(db, viewer, listId) {
  const row = await findRowDetail(db, listTable, listId, viewer.id);
  const list = requireVisibleRow(row, 'list', listId);
  const [entriesJson, ownerRatings] = await Promise.all([
    findEntriesJson(db, listId, viewer.id),
    findListRatings(db, list, viewer.id),
  ]);
  return serializeWithProperty(
    { ...list, ownerRatings },
    'entries',
    entriesJson,
  );
}

export async function listSummaries(db, viewer, ownerId, cursor) {
  return buildPage(
    await findListPage(db, { ownerId, viewerId: viewer.id, cursor }),
  );
}
