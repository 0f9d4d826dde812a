import { expect, test } from 'vitest';
import { server } from './support/api.js';

test('every foreign key starts an index, so that a deletion scans no table', async () => {
  const { rows } = await server.pool.query(`
    SELECT conname
    FROM pg_constraint
    WHERE contype = 'f'
      AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])
  `);

  expect(rows).toEqual([]);
});
