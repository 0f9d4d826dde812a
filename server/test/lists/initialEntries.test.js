import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import { createItem, createRef } from '../support/factories.js';

let user;
let listId;
let entries;

async function buildEntry(fields) {
  const item = await createItem(user);
  return { id: randomUUID(), refId: item.id, ...fields };
}

function postList(listEntries, id = listId) {
  const list = { id, title: 'Best', kind: 'album', entries: listEntries };
  return user.post('/lists', list);
}

beforeEach(async () => {
  user = await createUser();
  listId = randomUUID();
  entries = [await buildEntry({ note: 'First' }), await buildEntry()];
});

test('stores the entries in order, with their ids and notes', async () => {
  await postList(entries);

  const response = await user.get(`/lists/${listId}`);

  expect(response.body.entries).toMatchObject([
    { ...entries[0], position: 1 },
    { ...entries[1], position: 2 },
  ]);
});

test('returns the same list for a repeated request', async () => {
  const firstResponse = await postList(entries);

  const secondResponse = await postList(entries);

  expect(secondResponse.body.entries).toHaveLength(2);
  expect(secondResponse.body).toEqual(firstResponse.body);
});

test('creates no list when an entry is of another kind', async () => {
  const song = await createRef(user, 'song');

  const response = await postList([...entries, { refId: song.id }]);

  expect(response.body).toMatchObject({ status: 422, code: 'wrong_kind' });
  expect((await user.get('/lists')).body.items).toEqual([]);
});

test('keeps only the first entry of a repeated refId', async () => {
  const response = await postList([...entries, { refId: entries[0].refId }]);

  expect(response.body.entries).toMatchObject(entries);
});

test('refuses a repeated entry id', async () => {
  const [first, second] = entries;

  const response = await postList([first, { ...second, id: first.id }]);

  expect(response.status).toBe(422);
});

test('refuses the id of an entry of another list', async () => {
  await postList(entries);

  const response = await postList(entries, randomUUID());

  expect(response.body.code).toBe('not_owner');
});

test('refuses 501 entries', async () => {
  const response = await postList(
    Array.from({ length: 501 }, () => ({ refId: randomUUID() })),
  );

  expect(response.body.errors).toMatchObject([{ field: 'entries' }]);
});
