import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { v4 as generateUuid } from 'uuid';
import { MAX_ENTRY_COUNT } from '../../src/api/lists';
import { createList, selectList } from '../../src/store/lists';
import { createDevice } from '../support/createDevice';
import { buildItem } from '../support/fixtures';
import { launchApp, navigateTo, pressControl } from '../support/renderApp';
import { createLog, createUser, findItem } from '../support/testApi';

async function saveListOfItems(device, items) {
  const id = generateUuid();
  const values = { title: 'Best', kind: 'album', visibility: 'public' };
  const contents = items.map(item => ({ item }));
  await device.dispatch(createList({ id, values, contents }));
  return id;
}

async function openDiaryOfOtherUser() {
  const owner = await createUser();
  await createLog(owner, 'joni blue', {
    review: 'For everyone',
    visibility: 'public',
  });
  await createLog(owner, 'st anger', {
    review: 'For me',
    visibility: 'private',
  });
  await launchApp({ session: (await createUser()).session });
  await navigateTo('UserDiary', { userId: owner.id, displayName: 'Maya' });
  await screen.findByText('For everyone');
}

test('syncs a list made from items in their order', async () => {
  const user = await createUser();
  const items = [
    await findItem(user, 'st anger'),
    await findItem(user, 'joni blue'),
  ];
  const device = await createDevice(user.session);
  const listId = await saveListOfItems(device, items);

  await device.syncOnce();

  const { body } = await user.get(`/lists/${listId}`);
  expect(body.entries.map(entry => entry.item)).toEqual(items);
});

test('keeps every entry of a full list through a restart', async () => {
  const device = await createDevice((await createUser()).session);
  const listId = await saveListOfItems(
    device,
    times(MAX_ENTRY_COUNT, () => buildItem()),
  );

  const restartedDevice = await device.restartProcess();

  expect(restartedDevice.select(selectList, listId).entries).toHaveLength(
    MAX_ENTRY_COUNT,
  );
});

test("omits a private log from another user's diary", async () => {
  await openDiaryOfOtherUser();

  expect(screen.queryByText('For me')).toBeNull();
});

test("filters another user's diary by kind", async () => {
  await openDiaryOfOtherUser();

  await pressControl('tab', 'Shows');

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});
