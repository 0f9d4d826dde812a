import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { pollNotifications } from '../../src/notifications/pollNotifications';
import { writeSession } from '../../src/storage/session';
import { createTestServices } from '../support/createTestServices';
import {
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  restartApp,
} from '../support/renderApp';
import { createUser } from '../support/testApi';

const FOLLOW_TITLE = 'Ben started following you';

let user;
let services;

beforeEach(async () => {
  user = await createUser();
  services = createTestServices();
  writeSession(services.storage, user.session);
  await pollNotifications(services);
});

async function addFollower() {
  const follower = await createUser({ displayName: 'Ben' });
  await follower.put(`/follow/${user.id}`);
  // The server stores the notification after it responds.
  await waitFor(async () =>
    expect((await user.get('/notifications')).body.unreadCount).toBe(1),
  );
  return follower;
}

function launchSignedInApp() {
  return launchApp({ services, session: user.session });
}

function getDisplayedTitles() {
  return services.notifications.displayedNotifications.map(
    ({ title }) => title,
  );
}

function waitForDisplay() {
  return waitFor(() => expect(getDisplayedTitles()).toEqual([FOLLOW_TITLE]));
}

describe('with permission', () => {
  beforeEach(() => services.notifications.setPermitted(true));

  test('a notification is displayed once across a launch, a restart and a background fetch', async () => {
    await addFollower();
    await launchSignedInApp();
    await waitForDisplay();

    await restartApp(services);
    await act(services.backgroundFetch.runScheduledTask);

    expect(getDisplayedTitles()).toEqual([FOLLOW_TITLE]);
  });

  test('concurrent polls display a notification once', async () => {
    await addFollower();

    await Promise.all([
      pollNotifications(services),
      pollNotifications(services),
    ]);

    expect(getDisplayedTitles()).toEqual([FOLLOW_TITLE]);
  });

  test('resuming the app displays a new notification', async () => {
    AppState.addEventListener.mockClear();
    await launchSignedInApp();
    await addFollower();

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
    );

    await waitForDisplay();
  });

  test('notifications from before the sign-in are not displayed', async () => {
    await addFollower();
    services.storage = createTestServices().storage;
    writeSession(services.storage, user.session);

    await pollNotifications(services);

    expect(getDisplayedTitles()).toEqual([]);
  });

  test('a response that arrives after a change of account is not displayed', async () => {
    const follower = await addFollower();

    const poll = pollNotifications(services);
    writeSession(services.storage, follower.session);
    await poll;

    expect(getDisplayedTitles()).toEqual([]);
  });

  test('the end of the session removes displayed notifications', async () => {
    await addFollower();
    await pollNotifications(services);
    await user.post('/auth/logout');

    await launchApp({ services });

    await screen.findByLabelText('Email');
    await waitFor(() => expect(getDisplayedTitles()).toEqual([]));
  });

  test('a press that launches the app opens the subject', async () => {
    const follower = await addFollower();
    await pollNotifications(services);

    services.notifications.pressNotification(
      services.notifications.displayedNotifications[0],
    );
    await launchApp({ services });

    await screen.findByRole('button', { name: 'Back' });
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'UserProfile',
      params: { userId: follower.id },
    });
  });

  test('a press on a notification of another account opens nothing', async () => {
    const follower = await addFollower();
    await pollNotifications(services);
    const [notification] = services.notifications.displayedNotifications;
    await launchApp({ services, session: follower.session });

    await act(async () =>
      services.notifications.pressNotification(notification),
    );

    expect(navigationRef.getCurrentRoute().name).toBe('Feed');
  });
});

describe('with permission denied', () => {
  beforeEach(async () => {
    services.notifications.setPermitted(false);
    await addFollower();
    await launchSignedInApp();
    await pressControl('tab', 'Lists');
    await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  });

  test('no notification is displayed', () => {
    expect(getDisplayedTitles()).toEqual([]);
  });

  test('the Notifications screen still lists the notification', async () => {
    await pressButton('Notifications, 1 unread');

    expect(await screen.findByText(FOLLOW_TITLE)).toBeOnTheScreen();
  });

  test('a request for alerts reports the denial beside the list', async () => {
    await pressButton('Notifications, 1 unread');

    await pressButton(/Turn on alerts/);

    expect(await screen.findByText('Alerts are off')).toBeOnTheScreen();
    expect(await screen.findByText(FOLLOW_TITLE)).toBeOnTheScreen();
  });

  test('opening the Notifications screen clears the unread count', async () => {
    await pressButton('Notifications, 1 unread');
    await screen.findByText(FOLLOW_TITLE);

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Notifications' }),
    ).toBeOnTheScreen();
  });
});

test('permission is not requested before the user asks for alerts', async () => {
  await launchSignedInApp();

  await navigateTo('Notifications');

  await screen.findByText('Turn on alerts');
  expect(services.notifications.getRequestCount()).toBe(0);
});

test('each launch registers the same installation id', async () => {
  const getRegistrations = () =>
    services.requests
      .filter(({ route }) => route === 'POST /devices')
      .map(({ data }) => JSON.parse(data));
  await launchSignedInApp();

  await restartApp(services);

  await waitFor(() => expect(getRegistrations()).toHaveLength(2));
  const [first, second] = getRegistrations();
  expect(second).toStrictEqual({ token: first.token, platform: 'ios' });
});
