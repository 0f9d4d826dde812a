import { useCallback, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { tryWriteJson } from '../storage/json';
import { DEVICE_KEYS } from '../storage/keys';
import { useForegroundEffect } from './useForegroundEffect';

// Android does not distinguish a denial from a permission that was never requested.
function hasRequested(storage) {
  return storage.getItem(DEVICE_KEYS.hasRequestedNotifications) !== undefined;
}

async function getStatus({ notifications, storage }) {
  if (await notifications.isPermitted()) {
    return 'granted';
  }
  return hasRequested(storage) ? 'denied' : 'undetermined';
}

/** `requestPermission` prompts once for each installation. After a denial, only the system settings can grant it. */
export function useNotificationPermission() {
  const services = useServices();
  const [status, setStatus] = useState(null);
  const refreshStatus = useCallback(
    () => getStatus(services).then(setStatus),
    [services],
  );
  useForegroundEffect(refreshStatus);

  async function requestPermission() {
    const { notifications, storage } = services;
    if (hasRequested(storage)) {
      return;
    }
    await notifications.requestPermission();
    tryWriteJson(storage, DEVICE_KEYS.hasRequestedNotifications, true);
    await refreshStatus();
  }

  return {
    isDenied: status === 'denied',
    isUndetermined: status === 'undetermined',
    requestPermission,
  };
}
