import sql, { raw } from 'sql-template-tag';
import { buildCursorColumn, PAGE_SIZE } from '../http/pagination.js';
import { userSummaryJson } from '../users/queries.js';
import { buildVisibilityCondition } from '../users/visibility.js';

/**
 * The table of a synchronized entity. It has `id`, `user_id`, `visibility` and `created_at`.
 *
 * @typedef {object} Table
 * @property {string} name
 * @property {import('sql-template-tag').Sql} columns The select list of one row of the API.
 */

/** @param {Table} table */
export function findRowsByIds(db, table, rowIds) {
  return db.getRows(sql`
    SELECT ${table.columns}
    FROM ${raw(table.name)}
    WHERE id = ANY(${rowIds})
  `);
}

/**
 * Returns the row with `user`, and with `isVisible` for `requireVisibleRow`.
 * @param {Table} table
 */
export function findRowDetail(db, table, rowId, viewerId) {
  const tableName = raw(table.name);
  return db.getRow(sql`
    SELECT ${table.columns},
           ${userSummaryJson} AS user,
           ${buildVisibilityCondition(table.name, viewerId)} AS is_visible
    FROM ${tableName}
    JOIN users ON users.id = ${tableName}.user_id
    WHERE ${tableName}.id = ${rowId}
  `);
}

/**
 * Returns the rows of `ownerId` that `viewerId` may see, newest first, for `buildPage`.
 * @param {Table} table
 */
export function findRowPage(db, table, { ownerId, viewerId, cursor }) {
  const tableName = raw(table.name);
  const createdAt = sql`${tableName}.created_at`;
  const id = sql`${tableName}.id`;
  return db.getRows(sql`
    SELECT ${table.columns},
           ${buildCursorColumn(createdAt, id)}
    FROM ${tableName}
    WHERE ${tableName}.user_id = ${ownerId}
      AND ${buildVisibilityCondition(table.name, viewerId)}
      AND (${createdAt}, ${id}) < (${cursor.timestamp}, ${cursor.id})
    ORDER BY ${createdAt} DESC, ${id} DESC
    LIMIT ${PAGE_SIZE + 1}
  `);
}
