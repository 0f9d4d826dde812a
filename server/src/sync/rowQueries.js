import sql, { raw } from 'sql-template-tag';
import { buildEngagementColumns } from '../activities/engagement.js';
import { buildPageQuery } from '../http/pagination.js';
import { buildProfileCondition, userSummaryJson } from '../users/queries.js';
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
 * Returns the row with the id in `idColumn` as JSON. The columns must have the names of the API.
 * @param {Table} table
 */
export function buildRowJson(table, idColumn) {
  const tableName = raw(table.name);
  return sql`(
    SELECT to_json(selected)
    FROM (SELECT ${table.columns} FROM ${tableName} WHERE ${tableName}.id = ${idColumn}) AS selected
  )`;
}

/**
 * Returns the row with `user` and `isVisible`, for `requireVisibleRow`.
 * The row of a blocked or suspended user is missing.
 * @param {Table} table
 */
export function findRowWithOwner(db, table, rowId, viewerId) {
  const tableName = raw(table.name);
  return db.getRow(sql`
    SELECT ${table.columns},
           ${userSummaryJson} AS user,
           ${buildVisibilityCondition(table.name, viewerId)} AS is_visible
    FROM ${tableName}
    JOIN users ON users.id = ${tableName}.user_id
    WHERE ${tableName}.id = ${rowId}
      AND ${buildProfileCondition(viewerId)}
  `);
}

/**
 * Returns the result of `findRowWithOwner` with the fields of an Engagement.
 * @param {Table} table
 */
export function findRowDetail(db, table, rowId, viewerId) {
  const userIds = { ownerId: sql`users.id`, viewerId };
  const columns = sql`${table.columns}, ${buildEngagementColumns(rowId, userIds)}`;
  return findRowWithOwner(db, { ...table, columns }, rowId, viewerId);
}

/**
 * Returns the rows that satisfy `condition` and that `viewerId` may see, newest first, for `buildPage`.
 * @param {Table} table
 */
export function findRowPageWhere(db, table, { condition, viewerId, cursor }) {
  const tableName = raw(table.name);
  return db.getRows(
    buildPageQuery({
      columns: table.columns,
      from: tableName,
      where: sql`${condition} AND ${buildVisibilityCondition(table.name, viewerId)}`,
      sortKey: [sql`${tableName}.created_at`, sql`${tableName}.id`],
      cursor,
    }),
  );
}

/** @param {Table} table */
export function findRowPage(db, table, { ownerId, ...page }) {
  const condition = sql`user_id = ${ownerId}`;
  return findRowPageWhere(db, table, { ...page, condition });
}

/** Returns `{ isImported }`, the only field that the record of a deleted row keeps. */
export function findDeletedRowFields(db, rowId) {
  return db.getRow(
    sql`SELECT is_imported FROM sync_records WHERE row_id = ${rowId}`,
  );
}

export async function isRowDeleted(db, { entity, rowId, userId }) {
  const record = await db.getRow(sql`
    SELECT is_deleted
    FROM sync_records
    WHERE row_id = ${rowId}
      AND entity = ${entity}
      AND user_id = ${userId}
  `);
  return record?.isDeleted ?? false;
}
