import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import { Platform } from 'react-native';

const ANDROID_CHANNEL = {
  id: 'activity',
  name: 'Activity from friends',
  importance: AndroidImportance.DEFAULT,
};

const ANDROID_OPTIONS = {
  channelId: ANDROID_CHANNEL.id,
  smallIcon: 'ic_notification',
  // Without a pressAction, a press does not open the app.
  pressAction: { id: 'default' },
};

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Notifee parses `title` and `body` as HTML on Android. */
function encodeText(text) {
  return Platform.OS === 'android' ? escape(text) : text;
}

/** The values of `data` must be strings. */
async function displayNotification({ id, title, body, data }) {
  // This does nothing on iOS or when the channel exists.
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.displayNotification({
    id,
    title: encodeText(title),
    body: encodeText(body),
    data,
    android: ANDROID_OPTIONS,
  });
}

/**
 * Returns `addPressListener`. The press that launches the app can arrive before there is
 * a listener, and Notifee can report it twice: as an event and as the initial notification.
 */
function subscribeToPresses() {
  let pressListener = null;
  let bufferedData = null;
  let latestId = null;

  function flushPress() {
    if (pressListener && bufferedData) {
      pressListener(bufferedData);
      bufferedData = null;
    }
  }

  function handlePress({ id, data }) {
    if (id !== latestId) {
      latestId = id;
      bufferedData = data;
      flushPress();
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function addPressListener(listener) {
    pressListener = listener;
    flushPress();
    notifee
      .getInitialNotification()
      .then(initial => initial && handlePress(initial.notification));
    return () => {
      pressListener = null;
    };
  };
}

/** Must be called while index.js loads, because it registers Notifee's background handler. */
export function createNotifications() {
  return {
    isPermitted: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission(),
    displayNotification,
    removeNotifications: () => notifee.cancelDisplayedNotifications(),
    /** Calls the only `listener(data)` once for each press and returns a function that removes it. */
    addPressListener: subscribeToPresses(),
  };
}
