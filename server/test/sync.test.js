import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { beforeAll, expect, test } from 'vitest';
import { importFile } from './imports/support.js';
import { createUser } from './support/api.js';
import { createItem, createLog, createVenue } from './support/factories.js';

let itemId;

beforeAll(async () => {
  itemId = (await createItem(await createUser())).id;
});

async function pullPage(user, cursor) {
  return (await user.get('/sync', { cursor }).expect(200)).body;
}

async function createLogs(user, count) {
  for (let index = 0; index < count; index++) {
    await createLog(user, { itemId });
  }
}

test("returns only the user's own rows", async () => {
  const user = await createUser();
  const log = await createLog(user, { itemId });
  await createLog(await createUser());

  const page = await pullPage(user);

  expect(page.items).toEqual([{ entity: 'logs', id: log.id, row: log }]);
});

test('returns only the changes after the cursor', async () => {
  const user = await createUser();
  await createLog(user, { itemId });
  const { nextCursor } = await pullPage(user);
  const laterLog = await createLog(user, { itemId });

  const page = await pullPage(user, nextCursor);

  expect(page.items.map(({ id }) => id)).toEqual([laterLog.id]);
});

test('returns a deleted log without content', async () => {
  const user = await createUser();
  const log = await createLog(user, { itemId, review: 'Regret' });
  await user.delete(`/logs/${log.id}`);

  const page = await pullPage(user);

  expect(page.items).toEqual([{ entity: 'logs', id: log.id, row: null }]);
});

test('splits more than 500 changes into pages', async () => {
  const user = await createUser();
  await createLogs(user, 501);

  const firstPage = await pullPage(user);
  const lastPage = await pullPage(user, firstPage.nextCursor);

  expect([firstPage.items.length, firstPage.hasMore]).toEqual([500, true]);
  expect([lastPage.items.length, lastPage.hasMore]).toEqual([1, false]);
});

test('skips no row while eight writers commit concurrently', async () => {
  const user = await createUser();
  const pulledIds = new Set();
  let cursor;
  async function pullChanges() {
    const page = await pullPage(user, cursor);
    page.items.forEach(({ id }) => pulledIds.add(id));
    cursor = page.nextCursor;
  }

  let isWriting = true;
  const writers = Promise.all(times(8, () => createLogs(user, 20))).finally(
    () => {
      isWriting = false;
    },
  );
  while (isWriting) {
    await pullChanges();
  }
  await writers;
  await pullChanges();

  expect(pulledIds.size).toBe(160);
});

test('ends a page at the list that brings it to 1,000 entries', async () => {
  const user = await createUser();
  await importFile(user, [
    'list_number,list_title,kind,rank,visibility,title,artist,year,venue,city,attended_on,note',
    ...times(
      1500,
      index =>
        `${index % 3},Top ${index % 3},artist,${Math.floor(index / 3) + 1},public,Artist ${index},,,,,,`,
    ),
  ]);

  const firstPage = await pullPage(user);
  const lastPage = await pullPage(user, firstPage.nextCursor);

  expect([firstPage.items.length, firstPage.hasMore]).toEqual([2, true]);
  expect([lastPage.items.length, lastPage.hasMore]).toEqual([1, false]);
});

const SHARED_ENTITIES = [
  ['items', createItem],
  ['venues', createVenue],
];

test.each(SHARED_ENTITIES)(
  'returns the %s that the user added',
  async (entity, createRow) => {
    const user = await createUser();
    const row = await createRow(user);

    const page = await pullPage(user);

    expect(page.items).toEqual([{ entity, id: row.id, row }]);
  },
);

test.each(SHARED_ENTITIES)(
  'omits the existing %s that a creation matched',
  async (entity, createRow) => {
    const user = await createUser();
    const { id, ...fields } = await createRow(await createUser());
    await createRow(user, fields);

    const page = await pullPage(user);

    expect(page.items).toEqual([]);
  },
);

test.each([
  ['whose version the user has not reached', '3'],
  ['whose version now belongs to another row', `1.${randomUUID()}`],
])('refuses a cursor %s', async (description, cursor) => {
  const user = await createUser();
  await createLogs(user, 2);

  const response = await user.get('/sync', { cursor });

  expect(response.body).toMatchObject({ status: 409, code: 'unknown_cursor' });
});
