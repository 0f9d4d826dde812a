import { screen } from '@testing-library/react-native';
import { postAlbumList } from '../support/listApi';
import {
  launchApp,
  navigateTo,
  pressButton,
  setConnected,
} from '../support/renderApp';
import { createLog, createUser } from '../support/testApi';

const ALBUM_TITLES = ['Aja', 'Blue', 'Ctrl', 'Dummy'];

let viewer;
let friend;

beforeEach(async () => {
  viewer = await createUser();
  friend = await createUser({ displayName: 'Maya' });
});

async function rateAlbums(user, ratings) {
  for (const [index, rating] of ratings.entries()) {
    await createLog(user, ALBUM_TITLES[index], {
      rating,
      visibility: 'public',
    });
  }
}

async function openCompare(viewerRatings, friendRatings) {
  await rateAlbums(viewer, viewerRatings);
  await rateAlbums(friend, friendRatings);
  await launchApp({ session: viewer.session });
  await navigateTo('Compare', { user: friend.session.user });
}

async function openFriendList() {
  const list = await postAlbumList(friend, ['Aja', 'Blue'], {
    visibility: 'public',
  });
  const services = await launchApp({ session: viewer.session });
  await navigateTo('ListView', { listId: list.id });
  return services;
}

test('acceptance 9: four common items with differences 0, 1, 2 and 3 show 83%', async () => {
  await openCompare([5, 5, 5, 5], [5, 6, 7, 8]);

  expect(await screen.findByText('83%')).toBeOnTheScreen();
});

test('two common items ask for more instead of showing a match', async () => {
  await openCompare([5, 5], [5, 6]);

  expect(
    await screen.findByText('Rate more items in common'),
  ).toBeOnTheScreen();
});

test("recommends a friend's favorite when nothing is in common", async () => {
  await openCompare([], [10]);

  expect(await screen.findByRole('button', { name: 'Aja' })).toBeOnTheScreen();
});

test.each([
  ['its tile', []],
  ['Item Detail', ['Aja']],
])(
  'a recommendation that is saved from %s names the friend',
  async (_source, buttonNames) => {
    await openCompare([], [10]);

    for (const name of [...buttonNames, 'Save Aja to Listen later']) {
      await pressButton(name);
    }
    await navigateTo('ListenLater');

    expect(await screen.findByText(/from Maya/i)).toBeOnTheScreen();
  },
);

test('compares a list offline once it has been opened', async () => {
  await postAlbumList(viewer, ['Blue', 'Aja']);
  const services = await openFriendList();
  await screen.findByRole('button', { name: 'Compare' });
  await setConnected(services, false);

  await pressButton('Compare');

  expect(await screen.findByText('2 picks in common')).toBeOnTheScreen();
});

test('compares with the list that the viewer chooses', async () => {
  await postAlbumList(viewer, ['Blue', 'Aja'], { title: 'All time' });
  await postAlbumList(viewer, ['Ctrl'], { title: 'This year' });
  await openFriendList();
  await pressButton('Compare');

  await pressButton(/All time/);

  expect(await screen.findByText('2 picks in common')).toBeOnTheScreen();
});

test('offers to start a list when the viewer has none of that kind', async () => {
  await openFriendList();
  await pressButton('Compare');

  await pressButton('Start a list');

  expect(
    await screen.findByRole('button', { name: 'Create list' }),
  ).toBeOnTheScreen();
});
