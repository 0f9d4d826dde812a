import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  restartApp,
  setConnected,
} from '../support/renderApp';
import { createLog, createUser } from '../support/testApi';

let user;
let friend;
let services;

async function openFriendProfile() {
  await navigateTo('UserProfile', { userId: friend.id });
  await screen.findByRole('button', { name: 'Compare' });
}

beforeEach(async () => {
  user = await createUser();
  friend = await createUser({ displayName: 'Odile' });
  services = await launchApp({ session: user.session });
});

test('following reveals followers-only logs on the profile', async () => {
  await createLog(friend, 'Rumours', { visibility: 'followers' });
  await openFriendProfile();

  await pressButton('Follow Odile');

  expect(await screen.findByText('Rumours')).toBeOnTheScreen();
});

test('the first follow requests the notification permission', async () => {
  await openFriendProfile();

  await pressButton('Follow Odile');

  await waitFor(() => expect(services.notifications.getRequestCount()).toBe(1));
});

test('a follow that fails is undone', async () => {
  await openFriendProfile();
  await setConnected(services, false);

  await pressButton('Follow Odile');

  await screen.findByText(/^Can't reach Earmark/);
  expect(
    screen.getByRole('button', { name: 'Follow Odile' }),
  ).toBeOnTheScreen();
});

test('an unfollowed user stays in the open list', async () => {
  await user.put(`/follow/${friend.id}`);
  await pressControl('tab', 'Profile');
  await pressButton('Following 1');

  await pressButton('Following Odile');

  await screen.findByLabelText('Following 0', { includeHiddenElements: true });
  expect(
    screen.getByRole('button', { name: 'Follow Odile' }),
  ).toBeOnTheScreen();
});

test('blocking hides the user from the blocked person', async () => {
  await openFriendProfile();

  await pressButton('More');
  await pressButton('Block');
  await pressButton('Yes, block');

  await screen.findByText('Blocked Odile');
  expect((await friend.get(`/users/${user.id}`)).status).toBe(404);
});

test('unblocking removes the person from Blocked people', async () => {
  await user.put(`/blocks/${friend.id}`);
  await navigateTo('BlockedUsers');

  await pressButton('Unblock Odile');

  expect(
    await screen.findByText("You haven't blocked anyone"),
  ).toBeOnTheScreen();
});

test('a visited profile opens offline after a restart', async () => {
  await createLog(friend, 'Horses');
  await openFriendProfile();
  await setConnected(services, false);
  await restartApp(services);

  await openFriendProfile();

  expect(screen.getByText('Horses')).toBeOnTheScreen();
});

test('Profile shows an edited display name', async () => {
  await pressControl('tab', 'Profile');
  await pressButton('Edit profile');
  await fillField('Display name', 'Ada');

  await pressButton('Save profile');

  expect(await screen.findByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
});
