import { map } from 'lodash-es';
import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { buildAlbumFile, importFile } from './imports/support.js';
import { createUser, server } from './support/api.js';
import { createPhoto, uploadAvatar } from './support/avatars.js';
import {
  blockUser,
  createBookmark,
  createComment,
  createConcert,
  createEntry,
  createItem,
  createList,
  createLog,
  createVenue,
  followUser,
} from './support/factories.js';
import { findTablesContaining } from './support/findTablesContaining.js';
import { pullRows } from './support/reads.js';
import { requestCode } from './support/signIn.js';

let user;
let friend;
beforeEach(async () => {
  user = await createUser();
  friend = await createUser();
});

async function createInteractions(actor, owner) {
  await followUser(actor, owner);
  const list = await createList(owner, { kind: 'concert' });
  await createEntry(owner, list);
  await owner.put(`/lists/${list.id}/shares/${actor.id}`).expect(204);
  await actor.put(`/lists/${list.id}/like`).expect(200);
  await createComment(actor, `/lists/${list.id}`);
  await createBookmark(actor, { fromUserId: owner.id });
  await actor
    .post('/reports', {
      targetType: 'user',
      targetId: owner.id,
      reason: 'spam',
    })
    .expect(204);
}

async function populateEveryTable() {
  await createInteractions(user, friend);
  await createInteractions(friend, user);
  await blockUser(user, await createUser());
  await blockUser(await createUser(), user);
  await importFile(user, buildAlbumFile(2));
  await uploadAvatar(user, await createPhoto()).expect(200);
  await user
    .post('/devices', { token: user.handle, platform: 'ios' })
    .expect(204);
  await requestCode(user.email);
}

test('populates every table that references users before the scan', async () => {
  // A suspended user cannot call DELETE /me.
  const tables = await server.db.getRows(sql`
    SELECT conrelid::regclass::text AS name
    FROM pg_constraint
    WHERE confrelid = 'users'::regclass
      AND conrelid <> 'suspensions'::regclass
  `);

  await populateEveryTable();

  expect(await findTablesContaining(user.id)).toEqual(
    expect.arrayContaining(map(tables, 'name')),
  );
});

test.each(['id', 'email', 'handle'])(
  "leaves the user's %s in no table",
  async field => {
    await populateEveryTable();

    await user.delete('/me').expect(204);

    expect(await findTablesContaining(user[field])).toEqual([]);
  },
);

test("keeps other users' rows that use the user's items and venues", async () => {
  const createItemId = async fields => (await createItem(user, fields)).id;
  const createVenueId = async () => (await createVenue(user)).id;
  await createLog(friend, { itemId: await createItemId() });
  await createBookmark(friend, { itemId: await createItemId() });
  await createConcert(friend, {
    venueId: await createVenueId(),
    headlinerItemId: await createItemId({ kind: 'artist' }),
  });
  await createEntry(friend, await createList(friend), {
    refId: await createItemId(),
  });
  await createEntry(friend, await createList(friend, { kind: 'venue' }), {
    refId: await createVenueId(),
  });
  const expectedRows = await pullRows(friend);

  await user.delete('/me').expect(204);

  expect(await pullRows(friend)).toEqual(expectedRows);
});

test('deletes the items and venues that only the user used', async () => {
  const { itemId } = await createLog(user);
  const { venueId } = await createConcert(user);

  await user.delete('/me').expect(204);

  await friend.get(`/catalog/${itemId}`).expect(404);
  await friend.get(`/venues/${venueId}`).expect(404);
});
