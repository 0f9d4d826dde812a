import { screen, waitFor } from '@testing-library/react-native';
import { createFollowPair } from '../support/feedApi';
import {
  launchApp,
  navigateTo,
  pressButton,
  restartApp,
  setConnected,
} from '../support/renderApp';
import { createLog } from '../support/testApi';

let user;
let friend;
let services;

// Each test starts offline, with a bookmark made from a friend's card.
beforeEach(async () => {
  ({ user, friend } = await createFollowPair());
  await createLog(friend, 'Blue', { review: 'Every winter.' });
  services = await launchApp({ session: user.session });
  await screen.findByText('Every winter.');
  await setConnected(services, false);
  await pressButton('Save Blue to Listen later');
  await pressButton('View');
});

/** A deleted bookmark is null in `expectedRows`. */
function waitForServerBookmarks(expectedRows) {
  return waitFor(async () => {
    const { items: changes } = (await user.get('/sync')).body;
    const rows = changes
      .filter(change => change.entity === 'bookmarks')
      .map(change => change.row);
    expect(rows).toMatchObject(expectedRows);
  });
}

test('a bookmark and its friend survive a restart', async () => {
  await restartApp(services);

  await navigateTo('ListenLater');

  expect(await screen.findByText('From Maya')).toBeOnTheScreen();
});

test('a bookmark syncs on reconnection', async () => {
  await setConnected(services, true);

  await waitForServerBookmarks([{ fromUserId: friend.id }]);
});

describe('logging the item', () => {
  beforeEach(async () => {
    await pressButton('Log Blue');
    await pressButton('Save log');
  });

  test('clears its bookmark offline', async () => {
    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('deletes its bookmark from the server', async () => {
    await setConnected(services, true);

    await waitForServerBookmarks([null]);
  });
});

test('Undo restores a removed bookmark with its friend', async () => {
  await pressButton('Remove Blue from Listen later');

  await pressButton('Undo');

  expect(await screen.findByText('From Maya')).toBeOnTheScreen();
  await setConnected(services, true);
  await waitForServerBookmarks([null, { fromUserId: friend.id }]);
});
