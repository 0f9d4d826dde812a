import { map } from 'lodash-es';
import { expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import {
  createComment,
  createEntry,
  createList,
  createLog,
} from '../support/factories.js';
import { getIds, pullChangesOf, pullRows } from '../support/reads.js';
import {
  buildAlbumFile,
  importFile,
  importIntoNewAccount,
  readFixture,
} from './support.js';

function importAlbum(title) {
  return importIntoNewAccount(['Artist,Album', `Low,${title}`]);
}

test('removes the imported rows and keeps the edited and the other ones', async () => {
  const { user, id, logs } = await importIntoNewAccount(buildAlbumFile(4));
  await user.put(`/logs/${logs[0].id}`, { review: 'Edited' }).expect(200);
  await user.delete(`/logs/${logs[1].id}`).expect(204);
  const otherLog = await createLog(user);

  const response = await user.delete(`/imports/${id}`);

  expect(response.body).toEqual({ removedCount: 2, keptCount: 1 });
  expect(map((await pullRows(user)).logs, 'id')).toEqual([
    logs[0].id,
    otherLog.id,
  ]);
});

test('sends the deletions to a phone that pulled the import', async () => {
  const { user, id, logs } = await importIntoNewAccount(buildAlbumFile(1));

  const changes = await pullChangesOf(user, () =>
    user.delete(`/imports/${id}`),
  );

  expect(changes).toEqual([{ entity: 'logs', id: logs[0].id, row: null }]);
});

test('accepts an edit that an offline phone made before the undo', async () => {
  const { user, id, logs } = await importAlbum('Secret Name');
  const edit = { ...logs[0], review: 'Edited offline', updatedAt: new Date() };
  await user.delete(`/imports/${id}`);

  const response = await user.put(`/logs/${edit.id}`, edit);

  expect(response.body.review).toBe('Edited offline');
});

test('answers row_deleted to an update with the timestamp of the imported log', async () => {
  const { user, id, logs } = await importIntoNewAccount(buildAlbumFile(1));
  await user.delete(`/imports/${id}`);

  const response = await user.put(`/logs/${logs[0].id}`, {
    onRepeat: false,
    updatedAt: logs[0].updatedAt,
  });

  expect(response.body.code).toBe('row_deleted');
});

test('recreates a dated log as imported', async () => {
  const { user, id, logs } = await importIntoNewAccount(buildAlbumFile(1));
  await user.delete(`/imports/${id}`);

  const response = await user.put(`/logs/${logs[0].id}`, {
    ...logs[0],
    updatedAt: new Date(),
  });

  expect(response.body.isImported).toBe(true);
});

test('keeps a concert that the user added to a list', async () => {
  const { user, id, concerts } = await importIntoNewAccount(
    readFixture('concert-archives.csv'),
  );
  const list = await createList(user, { kind: 'concert' });
  await createEntry(user, list, { refId: concerts[0].id });

  const response = await user.delete(`/imports/${id}`);

  expect(response.body).toEqual({ removedCount: 1, keptCount: 1 });
});

test('keeps a log that a friend commented on', async () => {
  const { user, id, logs } = await importIntoNewAccount(buildAlbumFile(2));
  await createComment(await createUser(), `/logs/${logs[0].id}`);

  const response = await user.delete(`/imports/${id}`);

  expect(response.body).toEqual({ removedCount: 1, keptCount: 1 });
});

test('removes the new items from search', async () => {
  const { user, id } = await importAlbum('Divorce');

  await user.delete(`/imports/${id}`).expect(200);

  expect(await getIds(user, '/catalog/search', { q: 'divorce' })).toEqual([]);
});

test('removes the new venues from search', async () => {
  const { user, id } = await importIntoNewAccount([
    'Artist,Date,Venue,City',
    'Low,2015-02-17,Metro,Chicgo',
  ]);

  await user.delete(`/imports/${id}`).expect(200);

  expect(await getIds(user, '/venues', { q: 'chicgo' })).toEqual([]);
});

test('keeps a new item in search when another user has logged it', async () => {
  const { user, id, logs } = await importAlbum('Lullaby');
  const { itemId } = await createLog(await createUser(), {
    itemId: logs[0].itemId,
  });

  await user.delete(`/imports/${id}`).expect(200);

  expect(await getIds(user, '/catalog/search', { q: 'lullaby' })).toEqual([
    itemId,
  ]);
});

test('makes an item searchable again when its file is imported again', async () => {
  const { user, id } = await importAlbum('Sunflower');
  await user.delete(`/imports/${id}`).expect(200);

  await importFile(user, ['Artist,Album', 'Low,Sunflower']);

  expect(
    await getIds(user, '/catalog/search', { q: 'sunflower' }),
  ).toHaveLength(1);
});

test('returns the same counts for a repeated undo', async () => {
  const { user, id } = await importIntoNewAccount(buildAlbumFile(2));
  await user.delete(`/imports/${id}`);

  const response = await user.delete(`/imports/${id}`);

  expect(response.body).toEqual({ removedCount: 2, keptCount: 0 });
});

test('imports a file again after its undo', async () => {
  const { user, id } = await importIntoNewAccount(buildAlbumFile(2));
  await user.delete(`/imports/${id}`);

  await importFile(user, buildAlbumFile(2));

  expect((await pullRows(user)).logs).toHaveLength(2);
});

test("does not undo another user's import", async () => {
  const { id } = await importIntoNewAccount(buildAlbumFile(1));
  const nonFollower = await createUser();

  const response = await nonFollower.delete(`/imports/${id}`);

  expect(response.status).toBe(404);
});

test('lists the imports that have something to undo, newest first', async () => {
  const user = await createUser();
  const first = await importFile(user, buildAlbumFile(1));
  await importFile(user, buildAlbumFile(1));
  const undone = await importFile(user, buildAlbumFile(2));
  const last = await importFile(user, buildAlbumFile(3));
  await user.delete(`/imports/${undone.id}`);

  const response = await user.get('/imports');

  expect(response.body.items).toMatchObject([
    { id: last.id, fileName: 'history.csv', counts: { logs: 1 } },
    { id: first.id },
  ]);
});
