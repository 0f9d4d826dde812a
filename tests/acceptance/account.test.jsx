import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  setConnected,
} from '../support/renderApp';
import { completeSignUp, signInWithCode } from '../support/signIn';
import {
  createLog,
  createUser,
  findItem,
  getLogs,
  signInUser,
} from '../support/testApi';

const PASSWORD = 'side two at night';

async function queueLogOffline(user, query) {
  const item = await findItem(user, query);
  const services = await launchApp({ session: user.session });
  await setConnected(services, false);
  await navigateTo('LogEditor', { item });
  await pressButton('Save log');
  return services;
}

test('a new user signs in by code, picks a handle and reaches the feed', async () => {
  await launchApp();
  await completeSignUp({
    email: 'first.visit@example.com',
    displayName: 'Ada',
    handle: 'First_Visit',
  });

  expect(
    await screen.findByText('Follow friends to fill your feed'),
  ).toBeOnTheScreen();
});

test('a user signs in with a password', async () => {
  const user = await createUser();
  await user.put('/me/password', { password: PASSWORD });
  await launchApp();
  await pressButton('Use a password instead');
  await fillField('Email', user.email);
  await fillField('Password', PASSWORD);

  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});

test('a user replaces a forgotten password', async () => {
  const user = await createUser();
  await user.put('/me/password', { password: 'the forgotten one' });
  await launchApp();
  await pressButton('Use a password instead');
  await pressButton('Forgot password?');
  await signInWithCode(user.email);
  await fillField('New password', PASSWORD);

  await pressButton('Save password');

  await screen.findByRole('tab', { name: 'Feed' });
  await waitFor(async () => {
    const response = await user.post('/auth/login', {
      email: user.email,
      password: PASSWORD,
    });
    expect(response.status).toBe(200);
  });
});

describe('after a 401 with one synced and one queued private log', () => {
  let user;
  let otherSession;

  beforeEach(async () => {
    user = await createUser({ defaultVisibility: 'private' });
    otherSession = await signInUser(user.email);
    await createLog(user, 'Rumours');
    const services = await queueLogOffline(user, 'Illmatic');
    await user.post('/auth/logout');
    await setConnected(services, true);
    await screen.findByText(/^You were signed out/);
  });

  test('another user sees only their own history', async () => {
    const otherUser = await createUser();
    await createLog(otherUser, 'Horses');

    await signInWithCode(otherUser.email);
    await pressControl('tab', 'Profile');

    expect(await screen.findByText('Horses')).toBeOnTheScreen();
    expect(screen.queryByText(/Rumours|Illmatic/)).toBeNull();
  });

  test('the queued log syncs when its owner returns', async () => {
    await signInWithCode(user.email);

    await waitFor(async () =>
      expect(await getLogs(otherSession)).toHaveLength(2),
    );
  });
});

describe('signing out with a queued log', () => {
  let services;

  beforeEach(async () => {
    services = await queueLogOffline(await createUser(), 'Blue');
    await navigateTo('Settings');
    await pressButton('Sign out');
  });

  test('warns about the log', () => {
    expect(
      screen.getByText(/^You'll lose 1 unsynced change/),
    ).toBeOnTheScreen();
  });

  test("removes the user's data from the phone", async () => {
    await pressButton('Sign out anyway');

    await screen.findByRole('button', { name: 'Email me a code' });
    expect(
      services.storage.getKeys().filter(key => /user|session/.test(key)),
    ).toEqual([]);
  });
});
