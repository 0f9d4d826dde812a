import { groupBy } from 'lodash-es';
import sql from 'sql-template-tag';
import { formatTimestamp } from '../db/formatTimestamp.js';
import { findRowPage, findRowsByIds } from '../sync/rowQueries.js';
import { buildEntryCount, findEntries } from './entries/queries.js';
import { MAX_ENTRY_COUNT } from './entries/schemas.js';
import { COVER_ENTRY_COUNT } from './schemas.js';

const ALL_ENTRIES = { field: 'entries', maxPosition: MAX_ENTRY_COUNT };
const COVER_ENTRIES = { field: 'coverEntries', maxPosition: COVER_ENTRY_COUNT };

const listColumns = sql`
  lists.id,
  lists.user_id AS "userId",
  lists.title,
  lists.kind,
  lists.visibility,
  lists.share_slug AS "shareSlug",
  ${formatTimestamp(sql`lists.created_at`)} AS "createdAt",
  ${formatTimestamp(sql`lists.updated_at`)} AS "updatedAt"
`;

export const listTable = { name: 'lists', columns: listColumns };

export const listSummaryTable = {
  name: 'lists',
  columns: sql`${listColumns}, ${buildEntryCount(sql`lists.id`)} AS "entryCount"`,
};

/** Returns `lists`, each with its entries up to `maxPosition` in `field`. */
async function embedEntries(
  db,
  lists,
  viewerId,
  { field, maxPosition } = ALL_ENTRIES,
) {
  if (lists.length === 0) {
    return [];
  }
  const listIds = lists.map(list => list.id);
  const entries = await findEntries(db, { listIds, viewerId, maxPosition });
  const entriesByListId = groupBy(entries, 'listId');
  return lists.map(list => ({
    ...list,
    [field]: entriesByListId[list.id] ?? [],
  }));
}

export function embedCoverEntries(db, lists, viewerId) {
  return embedEntries(db, lists, viewerId, COVER_ENTRIES);
}

export async function findListsByIds(db, listIds, ownerId) {
  const lists = await findRowsByIds(db, listTable, listIds);
  return embedEntries(db, lists, ownerId);
}

export async function findList(db, listId, ownerId) {
  const [list] = await findListsByIds(db, [listId], ownerId);
  return list;
}

export async function findListPage(db, page) {
  const lists = await findRowPage(db, listSummaryTable, page);
  return embedCoverEntries(db, lists, page.viewerId);
}

export function insertList(db, list) {
  return db.getRow(sql`
    INSERT INTO lists (
      id, user_id, title, kind, visibility,
      share_slug, created_at, updated_at, details_updated_at
    )
    VALUES (
      ${list.id}, ${list.userId}, ${list.title}, ${list.kind}, ${list.visibility},
      ${list.shareSlug}, ${list.updatedAt}, ${list.updatedAt}, ${list.updatedAt}
    )
    RETURNING ${listColumns}
  `);
}

/** Locks the list and returns it with the timestamps of its details and order, without entries. */
export function advanceListTimestamp(db, listId, updatedAt) {
  return db.getRow(sql`
    UPDATE lists
    SET updated_at = greatest(updated_at, ${updatedAt})
    WHERE id = ${listId}
    RETURNING ${listColumns}, details_updated_at, order_updated_at
  `);
}

export function updateListDetails(db, listId, details) {
  return db.execute(sql`
    UPDATE lists
    SET title = ${details.title},
        visibility = ${details.visibility},
        details_updated_at = ${details.updatedAt}
    WHERE id = ${listId}
  `);
}

export function updateOrderTimestamp(db, listId, updatedAt) {
  return db.execute(sql`
    UPDATE lists
    SET order_updated_at = ${updatedAt}
    WHERE id = ${listId}
  `);
}

export function deleteListRow(db, listId) {
  return db.execute(sql`DELETE FROM lists WHERE id = ${listId}`);
}
