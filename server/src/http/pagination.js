import sql from 'sql-template-tag';
import { z } from 'zod';
import { idSchema, timestampSchema } from './schemas.js';

export const PAGE_SIZE = 20;

const CURSOR_SEPARATOR = '_';
const MAX_CURSOR_LENGTH = 100;
/** Sorts after every row, so that the first page needs no separate statement. */
const FIRST_PAGE_CURSOR = {
  timestamp: 'infinity',
  id: '00000000-0000-0000-0000-000000000000',
};

const cursorPartsSchema = z.tuple([timestampSchema.endsWith('Z'), idSchema]);

function isCursor(text) {
  return cursorPartsSchema.safeParse(text.split(CURSOR_SEPARATOR)).success;
}

function parseCursor(text) {
  if (text === undefined) {
    return FIRST_PAGE_CURSOR;
  }
  const [timestamp, id] = text.split(CURSOR_SEPARATOR);
  return { timestamp, id };
}

/** Parses `?cursor=` to `{ timestamp, id }` for a collection in descending order of both. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .max(MAX_CURSOR_LENGTH)
    .refine(isCursor, 'must be the nextCursor of a previous page')
    .optional()
    .transform(parseCursor),
});

/** Returns the `cursor` column. It is built in SQL because Date has no microseconds. */
export function buildCursorColumn(timestampColumn, idColumn) {
  return sql`
    to_char(${timestampColumn} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')
      || ${CURSOR_SEPARATOR} || ${idColumn} AS cursor
  `;
}

/** Builds a page from up to PAGE_SIZE + 1 rows, each of which has a `cursor` column. */
export function buildPage(rows) {
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ cursor, ...item }) => item),
    nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].cursor : null,
  };
}
