import { screen, waitFor } from '@testing-library/react-native';
import { createDeferredHandler } from '../support/createFakeApi';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  setConnected,
} from '../support/renderApp';
import { createLog, createUser } from '../support/testApi';

test.each([
  ['Terms of use', '/terms'],
  ['Privacy policy', '/privacy'],
])('sign-up links "%s" to %s', async (label, path) => {
  const { apiUrl, system } = await launchApp();

  await pressControl('link', label);

  expect(system.openedUrls).toEqual([apiUrl + path]);
});

describe('Settings', () => {
  let user;
  let services;

  async function submitDeletion(confirmation) {
    await pressButton('Delete account');
    await fillField('Your handle', confirmation);
    await pressButton('Delete my account');
  }

  function getUserKeys() {
    return services.storage.getKeys().filter(key => key.includes(user.id));
  }

  beforeEach(async () => {
    user = await createUser();
    await createLog(user, 'Blue');
    services = await launchApp({ session: user.session });
    await navigateTo('Settings');
  });

  test.each([
    ['switch', 'Likes', { notifyOnLike: false }],
    ['radio', 'Private', { defaultVisibility: 'private' }],
  ])('saves the %s "%s"', async (role, name, expected) => {
    await pressControl(role, name);

    await waitFor(async () =>
      expect((await user.get('/me')).body).toMatchObject(expected),
    );
  });

  test('saves a choice that is made while another is in flight', async () => {
    const { handleRequest, sendResponse } = createDeferredHandler();
    services.interceptOnce('PATCH /me', forwardRequest =>
      handleRequest().then(forwardRequest),
    );
    await pressControl('radio', 'Followers');
    await pressControl('radio', 'Private');

    await sendResponse();

    await waitFor(async () =>
      expect((await user.get('/me')).body.defaultVisibility).toBe('private'),
    );
  });

  test('reverts a switch that cannot be saved', async () => {
    await setConnected(services, false);

    await pressControl('switch', 'Likes');

    await screen.findByText(/^Can't reach Earmark/);
    expect(screen.getByRole('switch', { name: 'Likes' })).toBeChecked();
  });

  test('deletes the account from the server and the phone', async () => {
    const viewer = await createUser();

    await submitDeletion(user.handle);

    await screen.findByRole('button', { name: 'Email me a code' });
    expect((await viewer.get(`/users/${user.id}`)).status).toBe(404);
    expect(getUserKeys()).toEqual([]);
  });

  test('keeps the account when the confirmation is wrong', async () => {
    await submitDeletion('someone_else');

    await screen.findByText(/^That isn't your handle/);
    expect((await user.get('/me')).status).toBe(200);
  });

  test("keeps the phone's data when the deletion fails", async () => {
    await setConnected(services, false);

    await submitDeletion(user.handle);

    await screen.findByText(/^Can't reach Earmark/);
    expect(getUserKeys()).not.toEqual([]);
  });
});
