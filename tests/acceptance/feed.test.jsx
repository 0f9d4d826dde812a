import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFollowPair } from '../support/feedApi';
import {
  launchApp,
  navigateTo,
  pressButton,
  restartApp,
  setConnected,
} from '../support/renderApp';
import { createLog, createUser } from '../support/testApi';

let user;
let friend;

beforeEach(async () => {
  ({ user, friend } = await createFollowPair());
});

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getCardIndex(text) {
  let element = screen.getByText(text);
  while (element.props.index === undefined) {
    element = element.parent;
  }
  return element.props.index;
}

test('acceptance 1: a new account sees the empty feed and Find Friends', async () => {
  await launchApp({ session: (await createUser()).session });

  expect(
    await screen.findByText('Follow friends to fill your feed'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Find Friends')).toBeOnTheScreen();
});

test("acceptance 8: a refresh puts a friend's new public log at the top", async () => {
  await createLog(friend, 'Aja', { review: 'Older review' });
  await launchApp({ session: user.session });
  await screen.findByText('Older review');
  await createLog(friend, 'Blue', {
    review: 'Newer review',
    visibility: 'public',
  });

  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );

  await screen.findByText('Newer review');
  expect(getCardIndex('Newer review')).toBe(0);
});

test('the feed and Trending are shown offline after a restart', async () => {
  await createLog(friend, 'Blue', { review: 'Every winter.' });
  const services = await launchApp({ session: user.session });
  await screen.findByText('Every winter.');
  await screen.findByText('Trending among friends');

  await setConnected(services, false);
  await restartApp(services);

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('Every winter.')).toBeOnTheScreen();
  expect(screen.getByText('Trending among friends')).toBeOnTheScreen();
});

test('following the author opens a followers-only log', async () => {
  const log = await createLog(friend, 'Blue', {
    review: 'Every winter.',
    visibility: 'followers',
  });
  await launchApp({ session: (await createUser()).session });
  await navigateTo('LogDetail', { logId: log.id });

  await pressButton('Follow Maya');

  expect(await screen.findByText('Every winter.')).toBeOnTheScreen();
});

test("Item Detail shows the friends' average and reviews", async () => {
  const log = await createLog(friend, 'Blue', {
    rating: 9,
    review: 'Every winter.',
  });
  await launchApp({ session: user.session });

  await navigateTo('ItemDetail', { itemId: log.itemId });

  expect(await screen.findByLabelText('1 friend 9')).toBeOnTheScreen();
  expect(await screen.findByText('Every winter.')).toBeOnTheScreen();
});
