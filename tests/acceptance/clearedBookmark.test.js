import { createBookmark, selectBookmarks } from '../../src/store/bookmarks';
import { deleteLog } from '../../src/store/logs';
import { pushMutations } from '../../src/sync/push';
import { createDevice, saveLog } from '../support/createDevice';
import { buildProblemResponse } from '../support/createFakeApi';
import { createUser, findItem } from '../support/testApi';

let device;
let log;

// Each test starts with a synced bookmark and a queued log of its item.
beforeEach(async () => {
  const user = await createUser();
  const item = await findItem(user, 'Blue');
  device = await createDevice(user.session);
  await user.post('/bookmarks', {
    itemId: item.id,
    updatedAt: '2026-06-14T12:00:00.000Z',
  });
  await device.syncOnce();
  log = await saveLog(device, { item });
});

async function countBookmarksAroundSync() {
  const before = device.select(selectBookmarks).length;
  await device.syncOnce();
  return { before, after: device.select(selectBookmarks).length };
}

test('a bookmark stays cleared when its queued log is deleted', async () => {
  await device.dispatch(deleteLog(log));

  expect(await countBookmarksAroundSync()).toEqual({ before: 0, after: 0 });
});

test('a bookmark stays cleared between the push and the pull', async () => {
  await device.dispatch(deleteLog(log));

  await device.dispatch(pushMutations());

  expect(await countBookmarksAroundSync()).toEqual({ before: 0, after: 0 });
});

test('a bookmark returns when its refused log is deleted', async () => {
  device.services.interceptOnce('POST /logs', () =>
    buildProblemResponse(422, 'future_date'),
  );
  await device.syncOnce();

  await device.dispatch(deleteLog(log));

  expect(await countBookmarksAroundSync()).toEqual({ before: 1, after: 1 });
});

test('an item can be bookmarked again after its queued log is deleted', async () => {
  await device.dispatch(deleteLog(log));

  await device.dispatch(createBookmark({ item: log.item }));

  expect(await countBookmarksAroundSync()).toEqual({ before: 1, after: 1 });
});
