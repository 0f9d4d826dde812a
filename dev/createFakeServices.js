import { createFakeBackgroundFetch } from './fakes/backgroundFetch';
import { createFakeContacts } from './fakes/contacts';
import { createFakeDevice } from './fakes/device';
import { createFakeFilePicker } from './fakes/filePicker';
import { createFakeHaptics } from './fakes/haptics';
import { createFakeLinks } from './fakes/links';
import { createFakeLocale } from './fakes/locale';
import { createFakeNetwork } from './fakes/network';
import { createFakeNotifications } from './fakes/notifications';
import { createFakePhotoPicker } from './fakes/photoPicker';
import { createFakeSharing } from './fakes/sharing';
import { createFakeStorage } from './fakes/storage';
import { createFakeSystem } from './fakes/system';

/** Returns in-memory implementations of the services in src/services/createNativeServices.js. */
export function createFakeServices() {
  return {
    backgroundFetch: createFakeBackgroundFetch(),
    contacts: createFakeContacts(),
    device: createFakeDevice(),
    filePicker: createFakeFilePicker(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    photoPicker: createFakePhotoPicker(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    system: createFakeSystem(),
  };
}
