import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { importFile } from './imports/support.js';
import { createUser } from './support/api.js';
import { createItem, createLog } from './support/factories.js';

async function pullPage(user, cursor) {
  return (await user.get('/sync', { cursor }).expect(200)).body;
}

async function createLogs(user, count) {
  const itemId = (await createItem(user)).id;
  for (let index = 0; index < count; index++) {
    await createLog(user, { itemId });
  }
}

test("returns only the user's own rows", async () => {
  const user = await createUser();
  const log = await createLog(user);
  await createLog(await createUser());

  const page = await pullPage(user);

  expect(page.items).toEqual([{ entity: 'logs', id: log.id, row: log }]);
});

test('returns only the changes after the cursor', async () => {
  const user = await createUser();
  await createLog(user);
  const { nextCursor } = await pullPage(user);
  const laterLog = await createLog(user);

  const page = await pullPage(user, nextCursor);

  expect(page.items.map(({ id }) => id)).toEqual([laterLog.id]);
});

test('returns a deleted log without content', async () => {
  const user = await createUser();
  const log = await createLog(user, { review: 'Regret' });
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
