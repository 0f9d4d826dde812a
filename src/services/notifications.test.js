import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { DEFAULT: 3 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const notification = {
  id: 'first',
  title: '<b>Ada</b>',
  body: 'R&B',
  data: { subjectType: 'list' },
};

function emitEvent(subscribe, type = EventType.PRESS) {
  const [handleEvent] = subscribe.mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

async function addPressListener(notifications = createNotifications()) {
  const listener = jest.fn();
  notifications.addPressListener(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return listener;
}

async function displayNotificationOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  await createNotifications().displayNotification(notification);
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['not determined', false, -1],
  ['denied', false, 0],
  ['authorized', true, 1],
  ['provisional', true, 2],
])(
  'maps the status %s to isPermitted %s',
  async (_name, expected, authorizationStatus) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    expect(await createNotifications().isPermitted()).toBe(expected);
  },
);

test.each([
  ['ios', { title: '<b>Ada</b>', body: 'R&B' }],
  ['android', { title: '&lt;b&gt;Ada&lt;/b&gt;', body: 'R&amp;B' }],
])('displays markup as text on %s', async (platform, expectedText) => {
  expect(await displayNotificationOn(platform)).toMatchObject(expectedText);
});

test('uses the channel, the small icon and a pressAction on Android', async () => {
  const { android } = await displayNotificationOn('android');

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(android).toEqual({
    channelId: channel.id,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async methodName => {
    const listener = await addPressListener();

    await emitEvent(notifee[methodName]);

    expect(listener).toHaveBeenCalledWith(notification.data);
  },
);

test('ignores a dismissal', async () => {
  const listener = await addPressListener();

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports a press that precedes the listener', async () => {
  const notifications = createNotifications();
  await emitEvent(notifee.onBackgroundEvent);

  const listener = await addPressListener(notifications);

  expect(listener).toHaveBeenCalledWith(notification.data);
});

test('reports the initial notification as a press', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });

  expect(await addPressListener()).toHaveBeenCalledWith(notification.data);
});

test('ignores the event that repeats the initial notification', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const listener = await addPressListener();

  await emitEvent(notifee.onForegroundEvent);

  expect(listener).toHaveBeenCalledTimes(1);
});
