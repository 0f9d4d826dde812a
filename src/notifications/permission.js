import { tryWriteJson } from '../storage/json';
import { DEVICE_KEYS } from '../storage/keys';

// Android does not distinguish a denial from a permission that was never requested.
function hasRequested(storage) {
  return storage.getItem(DEVICE_KEYS.hasRequestedNotifications) !== undefined;
}

export async function getPermissionStatus({ notifications, storage }) {
  if (await notifications.isPermitted()) {
    return 'granted';
  }
  return hasRequested(storage) ? 'denied' : 'undetermined';
}

/** Prompts once for each installation. After a denial, only the system settings can grant the permission. */
export async function requestPermissionOnce({ notifications, storage }) {
  if (hasRequested(storage)) {
    return;
  }
  await notifications.requestPermission();
  tryWriteJson(storage, DEVICE_KEYS.hasRequestedNotifications, true);
}
