import { times } from 'lodash-es';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { copyRows } from '../../src/db/copyRows.js';
import { server } from '../support/api.js';

/** Returns the rows of a new table after `rows` were copied into it. */
function copyIntoTable(rows, checkCondition = 'true') {
  return server.db.runTransaction(async db => {
    await db.connection.query(
      `CREATE TEMPORARY TABLE copied (value text CHECK (${checkCondition})) ON COMMIT DROP`,
    );
    await copyRows(db, 'copied', rows);
    return db.getRows(sql`TABLE copied`);
  });
}

test.each([null, '', '\\N', '\\.', 'AC\\DC', 'a\tb\r\nc', '宇多田 🎵'])(
  'stores the value %j unchanged',
  async value => {
    expect(await copyIntoTable([{ value }])).toEqual([{ value }]);
  },
);

test.each([
  ['refuses a row', 'false'],
  ['ends the connection', 'pg_terminate_backend(pg_backend_pid())'],
])(
  'rejects when the server %s during the transfer',
  async (name, checkCondition) => {
    const rows = times(10_000, () => ({ value: 'a'.repeat(1000) }));

    await expect(copyIntoTable(rows, checkCondition)).rejects.toThrow();
  },
);
