import { beforeEach, expect, test } from 'vitest';
import { matchEntries } from '../../src/catalog/matching.js';
import { findOrCreateItems } from '../../src/catalog/storage.js';
import { server } from '../support/api.js';
import { clearCatalog, importCsv, listItems } from './support.js';

function buildEntries(years) {
  return years.map(year => ({
    kind: 'album',
    title: 'Peter Gabriel',
    artistName: 'Peter Gabriel',
    year,
  }));
}

beforeEach(clearCatalog);

test('previews stored and new items without writing', async () => {
  await importCsv('album,Peter Gabriel,Peter Gabriel,,1977');

  const matches = await matchEntries(server.db, buildEntries([1978, 1977]));

  expect(matches).toMatchObject([
    { storedItem: null },
    { storedItem: { year: 1977 } },
  ]);
  expect(await listItems()).toHaveLength(1);
});

test.each([[[1977, 1978, 1980, 1977]], [[null, 1977, 1978, 1980]]])(
  'creates three albums for the years %j',
  async years => {
    await server.db.runTransaction(db =>
      findOrCreateItems(db, buildEntries(years)),
    );

    expect((await listItems()).map(item => item.year)).toEqual([
      1977, 1978, 1980,
    ]);
  },
);
