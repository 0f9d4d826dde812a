import { finished } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';

const SPECIAL_CHARACTER = /[\\\t\n\r]/g;
const ESCAPE_SEQUENCES = {
  '\\': '\\\\',
  '\t': '\\t',
  '\n': '\\n',
  '\r': '\\r',
};

function formatValue(value) {
  if (typeof value === 'string' && value.search(SPECIAL_CHARACTER) >= 0) {
    return value.replace(
      SPECIAL_CHARACTER,
      character => ESCAPE_SEQUENCES[character],
    );
  }
  return value ?? '\\N';
}

function formatRow(row) {
  return `${Object.values(row).map(formatValue).join('\t')}\n`;
}

/**
 * Inserts `rows` with COPY. All have the same column names as keys, in the same
 * order, and primitive values. `db` must be a transaction.
 */
export async function copyRows(db, tableName, rows) {
  if (rows.length === 0) {
    return;
  }
  const columnNames = Object.keys(rows[0]).join(', ');
  const stream = db.connection.query(
    copyFrom(`COPY ${tableName} (${columnNames}) FROM STDIN`),
  );
  stream.end(rows.map(formatRow).join(''));
  await finished(stream);
}
