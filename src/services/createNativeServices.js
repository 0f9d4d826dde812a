import { getApiUrl } from './apiUrl';
import { createBackgroundFetch } from './backgroundFetch';
import { createContacts } from './contacts';
import { createDevice } from './device';
import { createFilePicker } from './filePicker';
import { createHaptics } from './haptics';
import { createLinks } from './links';
import { createLocale } from './locale';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPhotoPicker } from './photoPicker';
import { createSharing } from './sharing';
import { createStorage } from './storage';
import { createSystem } from './system';

export function createNativeServices() {
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    backgroundFetch: createBackgroundFetch(),
    contacts: createContacts(),
    device: createDevice(),
    filePicker: createFilePicker(),
    haptics: createHaptics(),
    links: createLinks(),
    locale: createLocale(),
    network: createNetwork(apiUrl),
    notifications: createNotifications(),
    photoPicker: createPhotoPicker(),
    sharing: createSharing(),
    storage: createStorage(),
    system: createSystem(),
  };
}
