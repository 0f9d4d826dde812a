import sql from 'sql-template-tag';

/** Returns `column` in the format of `Date.prototype.toISOString`. */
export function formatTimestamp(column) {
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
