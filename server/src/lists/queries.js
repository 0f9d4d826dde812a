import { groupBy } from 'lodash-es';
import sql from 'sql-template-tag';
import { buildCursorColumn, PAGE_SIZE } from '../http/pagination.js';
import { userSummaryJson } from '../users/queries.js';
import { buildVisibilityCondition } from '../users/visibility.js';
import { findEntries } from './entries/queries.js';
import { MAX_ENTRY_COUNT } from './entries/schemas.js';
import { COVER_ENTRY_COUNT } from './schemas.js';

const ALL_ENTRIES = { field: 'entries', maxPosition: MAX_ENTRY_COUNT };
const COVER_ENTRIES = { field: 'coverEntries', maxPosition: COVER_ENTRY_COUNT };

const listColumns = sql`
  lists.id,
  lists.user_id,
  lists.title,
  lists.kind,
  lists.visibility,
  lists.share_slug,
  lists.created_at,
  lists.updated_at
`;

/** Returns `lists`, each with its entries up to `maxPosition` in `field`. */
export async function embedEntries(
  db,
  lists,
  viewerId,
  { field, maxPosition } = ALL_ENTRIES,
) {
  const listIds = lists.map(list => list.id);
  const entries = await findEntries(db, { listIds, viewerId, maxPosition });
  const entriesByListId = groupBy(entries, 'listId');
  return lists.map(list => ({
    ...list,
    [field]: entriesByListId[list.id] ?? [],
  }));
}

export async function findListsByIds(db, listIds, ownerId) {
  const lists = await db.getRows(sql`
    SELECT ${listColumns}
    FROM lists
    WHERE lists.id = ANY(${listIds})
  `);
  return embedEntries(db, lists, ownerId);
}

export async function findList(db, listId, ownerId) {
  const [list] = await findListsByIds(db, [listId], ownerId);
  return list;
}

/** Returns the list without its entries. */
export function findListWithUser(db, listId, viewerId) {
  return db.getRow(sql`
    SELECT ${listColumns},
           ${userSummaryJson} AS user,
           ${buildVisibilityCondition('lists', viewerId)} AS is_visible
    FROM lists
    JOIN users ON users.id = lists.user_id
    WHERE lists.id = ${listId}
  `);
}

export async function findListPage(db, { ownerId, viewerId, cursor }) {
  const lists = await db.getRows(sql`
    SELECT ${listColumns},
           -- Positions are contiguous, so the last one is the count.
           (SELECT coalesce(max(position), 0) FROM list_entries WHERE list_id = lists.id) AS entry_count,
           ${buildCursorColumn(sql`lists.created_at`, sql`lists.id`)}
    FROM lists
    WHERE lists.user_id = ${ownerId}
      AND ${buildVisibilityCondition('lists', viewerId)}
      AND (lists.created_at, lists.id) < (${cursor.timestamp}, ${cursor.id})
    ORDER BY lists.created_at DESC, lists.id DESC
    LIMIT ${PAGE_SIZE + 1}
  `);
  return embedEntries(db, lists, viewerId, COVER_ENTRIES);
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
