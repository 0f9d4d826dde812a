import { createFakeHaptics } from './fakes/haptics';
import { createFakeNetwork } from './fakes/network';
import { createFakeStorage } from './fakes/storage';

/** Returns in-memory implementations of the services in src/services/createNativeServices.js. */
export function createFakeServices() {
  return {
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    haptics: createFakeHaptics(),
  };
}
