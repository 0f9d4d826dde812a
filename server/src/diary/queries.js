import sql, { empty, join, raw } from 'sql-template-tag';
import { concertTable } from '../concerts/queries.js';
import {
  buildCursorColumn,
  CURSOR_SEPARATOR,
  pageLimitClause,
} from '../http/pagination.js';
import { logTable } from '../logs/queries.js';
import { buildRowJson } from '../sync/rowQueries.js';
import { buildVisibilityCondition } from '../users/visibility.js';
import { UNDATED_SORT_DATE } from './schemas.js';

// A parameter would not match the expression of logs_diary_index.
const undatedSortDate = raw(`'${UNDATED_SORT_DATE}'`);

const LOG_SOURCE = {
  type: 'log',
  tableName: 'logs',
  sortDate: sql`coalesce(listened_on, ${undatedSortDate})`,
};
const CONCERT_SOURCE = {
  type: 'concert',
  tableName: 'concerts',
  sortDate: sql`attended_on`,
};

function getSources(kind) {
  switch (kind) {
    case undefined:
      return [LOG_SOURCE, CONCERT_SOURCE];
    case 'log':
      return [LOG_SOURCE];
    case 'concert':
      return [CONCERT_SOURCE];
    default: {
      const filter = sql`AND (SELECT kind FROM catalog_items WHERE id = logs.item_id) = ${kind}`;
      return [{ ...LOG_SOURCE, filter }];
    }
  }
}

function buildSourceQuery(source, { ownerId, viewerId, cursor }) {
  const { type, tableName, sortDate, filter = empty } = source;
  return sql`(
    SELECT id, ${type}::text AS type, ${sortDate} AS sort_date, created_at
    FROM ${raw(tableName)}
    WHERE user_id = ${ownerId}
      AND ${buildVisibilityCondition(tableName, viewerId)}
      AND (${sortDate}, created_at, id) < (${cursor.date}, ${cursor.timestamp}, ${cursor.id})
      ${filter}
    ORDER BY sort_date DESC, created_at DESC, id DESC
    ${pageLimitClause}
  )`;
}

/** Returns the DiaryEntries of `page.ownerId` that `page.viewerId` may see, for `buildPage`. */
export function findDiaryPage(db, { kind, ...page }) {
  const queries = getSources(kind).map(source =>
    buildSourceQuery(source, page),
  );
  const id = sql`entries.id`;
  return db.getRows(sql`
    SELECT ${id},
           entries.type,
           nullif(entries.sort_date, ${undatedSortDate}) AS date,
           ${buildRowJson(logTable, id)} AS log,
           ${buildRowJson(concertTable, id)} AS concert,
           to_char(entries.sort_date, 'YYYY-MM-DD') || ${CURSOR_SEPARATOR}
             || ${buildCursorColumn(sql`entries.created_at`, id)}
    FROM (${join(queries, ' UNION ALL ')}) AS entries
    ORDER BY entries.sort_date DESC, entries.created_at DESC, ${id} DESC
    ${pageLimitClause}
  `);
}
