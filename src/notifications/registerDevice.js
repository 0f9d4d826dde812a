import { v4 as generateUuid } from 'uuid';
import { createApiClient } from '../api/client';
import { DEVICE_KEYS } from '../storage/keys';

function getInstallationId(storage) {
  if (!storage.getItem(DEVICE_KEYS.installationId)) {
    storage.setItem(DEVICE_KEYS.installationId, generateUuid());
  }
  return storage.getItem(DEVICE_KEYS.installationId);
}

/** Assigns this installation to the user of `sessionToken`. */
export async function registerDevice(services, sessionToken) {
  const { sendRequest } = createApiClient({ services, token: sessionToken });
  await sendRequest({
    method: 'post',
    url: '/devices',
    data: {
      token: getInstallationId(services.storage),
      platform: services.device.getPlatform(),
    },
  });
}
