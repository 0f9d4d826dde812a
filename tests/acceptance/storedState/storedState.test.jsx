// version1.json is the storage of a phone. Never edit it: add a file for a new format.
import { screen } from '@testing-library/react-native';
import { readSession } from '../../../src/storage/session';
import { selectBookmarks } from '../../../src/store/bookmarks';
import { selectConcerts } from '../../../src/store/concerts';
import { selectLists } from '../../../src/store/lists';
import { selectLogs } from '../../../src/store/logs';
import { selectRecentSearches } from '../../../src/store/recentSearchesSlice';
import { selectMutations } from '../../../src/sync/queueSlice';
import { createDevice } from '../../support/createDevice';
import { createTestServices } from '../../support/createTestServices';
import { launchApp, navigateTo } from '../../support/renderApp';
import { createUser } from '../../support/testApi';
import storedState from './version1.json';

const EXPECTED_ROWS = {
  logs: [
    { review: 'Queued', rating: 9, onRepeat: true, visibility: 'private' },
    { review: 'Acknowledged' },
    { review: 'Cached' },
  ],
  concerts: [{ notes: 'Loud', venue: { name: 'Stored Hall' } }],
  lists: [
    {
      title: 'Renamed',
      entries: [
        { item: { title: 'Stored Queued' }, note: 'Best' },
        { item: { title: 'Stored Confirmed' } },
      ],
    },
  ],
  bookmarks: [{ item: { title: 'Stored Queued' } }],
};

let user;
let services;
let device;

beforeEach(async () => {
  user = await createUser();
  services = createTestServices();
  const insertSession = text =>
    text
      .replaceAll('USER_ID', user.id)
      .replace('SESSION_TOKEN', user.session.token);
  for (const [key, text] of Object.entries(storedState)) {
    services.storage.setItem(insertSession(key), insertSession(text));
  }
  device = await createDevice(readSession(services.storage), { services });
});

function getRows({ select }) {
  return {
    logs: select(selectLogs),
    concerts: select(selectConcerts),
    lists: select(selectLists),
    bookmarks: select(selectBookmarks),
  };
}

test('loads the cached, acknowledged and queued rows', () => {
  expect(getRows(device)).toMatchObject(EXPECTED_ROWS);
});

test('syncs every row to another phone', async () => {
  const otherDevice = await createDevice(user.session);

  await device.syncOnce();
  await otherDevice.syncOnce();

  expect(device.select(selectMutations)).toEqual([]);
  expect(getRows(otherDevice)).toMatchObject(EXPECTED_ROWS);
});

test('loads the recent searches', () => {
  expect(device.select(selectRecentSearches)).toEqual([
    { kind: 'album', query: 'joni blue' },
  ]);
});

test('opens signed in, with the draft of a review', async () => {
  const { item } = device.select(selectLogs).at(-1);
  device.closeStore();
  services.network.setConnected(false);

  await launchApp({ services });
  await screen.findByRole('tab', { name: 'Feed' });
  await navigateTo('LogEditor', { item });

  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Half a thought');
});
