import { zipObject } from 'lodash-es';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { idSchema, timestampSchema } from './schemas.js';

export const PAGE_SIZE = 20;
export const CURSOR_SEPARATOR = '_';
export const MIN_ID = '00000000-0000-0000-0000-000000000000';

const MAX_CURSOR_LENGTH = 100;
const MAX_OFFSET_RESULT_COUNT = 100;
const CURSOR_REQUIREMENT = 'must be the nextCursor of a previous page';

/** The extra row shows whether there is a next page. */
export const pageLimitClause = sql`LIMIT ${PAGE_SIZE + 1}`;

// These sort outside every row, so that the first page needs no separate statement.
const EARLIEST_CURSOR = { timestamp: '-infinity', id: MIN_ID };
export const LATEST_CURSOR = { timestamp: 'infinity', id: MIN_ID };

export const timeCursorFields = {
  timestamp: timestampSchema.endsWith('Z'),
  id: idSchema,
};

/** Returns a schema that parses a cursor to an object with `fields`, or to `defaultCursor` when it is absent. */
export function createCursorSchema(fields, defaultCursor) {
  const partsSchema = z.tuple(Object.values(fields));
  const isCursor = text =>
    partsSchema.safeParse(text.split(CURSOR_SEPARATOR)).success;
  const parseCursor = text =>
    zipObject(Object.keys(fields), text.split(CURSOR_SEPARATOR));
  return z
    .string()
    .max(MAX_CURSOR_LENGTH)
    .refine(isCursor, CURSOR_REQUIREMENT)
    .optional()
    .transform(text => (text ? parseCursor(text) : defaultCursor));
}

/** Parses `?cursor=` to `{ timestamp, id }` for a collection in descending order of both. */
export const pageQuerySchema = z.object({
  cursor: createCursorSchema(timeCursorFields, LATEST_CURSOR),
});

export const ascendingPageQuerySchema = z.object({
  cursor: createCursorSchema(timeCursorFields, EARLIEST_CURSOR),
});

export const offsetCursorSchema = z
  .string()
  .regex(/^\d{1,2}$/, CURSOR_REQUIREMENT)
  .default('0');

/** Returns the `cursor` column. It is built in SQL because Date has no microseconds. */
export function buildCursorColumn(timestampColumn, idColumn) {
  return sql`
    to_char(${timestampColumn} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')
      || ${CURSOR_SEPARATOR} || ${idColumn} AS cursor
  `;
}

/** Returns the statement that reads the rows before `cursor`, newest first, for `buildPage`. */
export function buildPageQuery({ columns, from, where, sortKey, cursor }) {
  const [timestampColumn, idColumn] = sortKey;
  return sql`
    SELECT ${columns},
           ${buildCursorColumn(timestampColumn, idColumn)}
    FROM ${from}
    WHERE ${where}
      AND (${timestampColumn}, ${idColumn}) < (${cursor.timestamp}, ${cursor.id})
    ORDER BY ${timestampColumn} DESC, ${idColumn} DESC
    ${pageLimitClause}
  `;
}

/** Builds a page from up to PAGE_SIZE + 1 rows, each of which has a `cursor` column. */
export function buildPage(rows) {
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ cursor, ...item }) => item),
    nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].cursor : null,
  };
}

export function buildSinglePage(items) {
  return { items, nextCursor: null };
}

/** Returns the page at the offset `cursor`, for ranked results that have no sort key. */
export async function loadOffsetPage(cursor, findFirstItems) {
  const startIndex = Number(cursor);
  const endIndex = Math.min(startIndex + PAGE_SIZE, MAX_OFFSET_RESULT_COUNT);
  const items = await findFirstItems(endIndex + 1);
  const hasMore = items.length > endIndex && endIndex < MAX_OFFSET_RESULT_COUNT;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: hasMore ? String(endIndex) : null,
  };
}
