import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import {
  blockUser,
  createBookmark,
  createItem,
  createLog,
  getTimestamp,
} from '../support/factories.js';
import { pullChangesOf, pullRows } from '../support/reads.js';

let user;
let friend;
let itemId;
beforeEach(async () => {
  user = await createUser();
  friend = await createUser();
  itemId = (await createItem(user)).id;
});

function buildWrite(time, fields) {
  return { itemId, updatedAt: getTimestamp(time), ...fields };
}

async function pullBookmarks() {
  const { bookmarks } = await pullRows(user);
  return bookmarks;
}

test('is pulled with its item and its friend', async () => {
  const id = randomUUID();

  await createBookmark(user, { id, itemId, fromUserId: friend.id });

  expect(await pullBookmarks()).toMatchObject([
    { id, item: { id: itemId }, fromUser: { handle: friend.handle } },
  ]);
});

test('answers a second bookmark of an item, and its retry, with the first', async () => {
  const { id } = await createBookmark(user, { itemId });
  const duplicate = { id: randomUUID(), itemId };

  expect(await createBookmark(user, duplicate)).toMatchObject({ id });
  expect(await createBookmark(user, duplicate)).toMatchObject({ id });
});

test('pulls a deletion after the item is logged', async () => {
  const { id } = await createBookmark(user, { itemId });

  const changes = await pullChangesOf(user, () => createLog(user, { itemId }));

  expect(changes).toContainEqual({ entity: 'bookmarks', id, row: null });
});

test('is kept by an older log that arrives later', async () => {
  await createBookmark(user, buildWrite('11:00'));

  await createLog(user, buildWrite('10:00'));

  expect(await pullBookmarks()).toHaveLength(1);
});

test('is cleared by a newer log that arrived earlier', async () => {
  await createLog(user, buildWrite('11:00'));

  await createBookmark(user, buildWrite('10:00'));

  expect(await pullBookmarks()).toEqual([]);
});

test('is kept by a deletion that is older than a second bookmark of the item', async () => {
  const { id } = await createBookmark(user, buildWrite('09:00'));
  await createBookmark(user, buildWrite('11:00'));

  await user.delete(`/bookmarks/${id}`, buildWrite('10:00')).expect(204);

  expect(await pullBookmarks()).toHaveLength(1);
});

test('is not recreated by a retry after its deletion', async () => {
  const { id } = await createBookmark(user, { itemId });
  await user.delete(`/bookmarks/${id}`).expect(204);

  await user.post('/bookmarks', { id, itemId }).expect(410);

  expect(await pullBookmarks()).toEqual([]);
});

test.each([
  ['deletes their account', () => friend.delete('/me')],
  ['blocks the user', () => blockUser(friend, user)],
])('is pulled without a friend who %s', async (name, runAction) => {
  const { id } = await createBookmark(user, { itemId, fromUserId: friend.id });

  expect(await pullChangesOf(user, runAction)).toMatchObject([
    { id, row: { fromUserId: null, fromUser: null } },
  ]);
});

test('is saved when its friend no longer exists', async () => {
  const bookmark = await createBookmark(user, { fromUserId: randomUUID() });

  expect(bookmark.fromUser).toBeNull();
});

test('is refused for an unknown item', async () => {
  const response = await user.post('/bookmarks', { itemId: randomUUID() });

  expect(response.body.code).toBe('unknown_reference');
});
