import { beforeEach, describe, expect, test } from 'vitest';
import { clearCatalog } from '../catalog/support.js';
import { createUser } from '../support/api.js';
import { createItem, createLog } from '../support/factories.js';
import { getIds, pullRows } from '../support/reads.js';
import { importFile, importIntoNewAccount } from './support.js';

const ORIGINAL = { title: 'Demo One', artistName: 'Lwo', year: 1993 };
const CORRECTION = { title: 'Demo Two', artistName: 'Low', year: 1994 };
const FILE = [
  'Artist,Album,Year,Rating,Date',
  'Lwo,Demo One,1993,8,2024-06-14',
];

let user;
let item;

beforeEach(clearCatalog);

async function correctItem({ id }, values) {
  return (await user.put(`/catalog/${id}`, values).expect(200)).body;
}

async function countLogs() {
  return (await pullRows(user)).logs.length;
}

describe('after an imported item is corrected', () => {
  let importId;

  beforeEach(async () => {
    const result = await importIntoNewAccount(FILE);
    user = result.user;
    importId = result.id;
    item = await correctItem(result.logs[0].item, CORRECTION);
  });

  test('repeating the import adds nothing', async () => {
    await importFile(user, FILE);

    expect((await pullRows(user)).logs).toMatchObject([{ item: CORRECTION }]);
  });

  test('undoing the import removes its log', async () => {
    const response = await user.delete(`/imports/${importId}`);

    expect(response.body).toEqual({ removedCount: 1, keptCount: 0 });
  });

  test('undoing the import keeps the item in search', async () => {
    await user.delete(`/imports/${importId}`).expect(200);

    expect(await getIds(user, '/catalog/search', { q: 'demo two' })).toEqual([
      item.id,
    ]);
  });
});

describe('with an added item that has the names of a row', () => {
  beforeEach(async () => {
    user = await createUser();
    item = await createItem(user, ORIGINAL);
  });

  test('the row matches its log after a correction', async () => {
    await createLog(user, { itemId: item.id, rating: 8 });
    await correctItem(item, CORRECTION);

    await importFile(user, FILE);

    expect(await countLogs()).toBe(1);
  });

  test.each([
    ['a new item', () => createItem(user, ORIGINAL)],
    [
      'another corrected item',
      async () => correctItem(await createItem(user), ORIGINAL),
    ],
  ])(
    'the row matches the log of %s that reuses those names',
    async (name, reuseNames) => {
      await correctItem(item, CORRECTION);
      await createLog(user, { itemId: (await reuseNames()).id, rating: 8 });

      await importFile(user, FILE);

      expect(await countLogs()).toBe(1);
    },
  );
});
