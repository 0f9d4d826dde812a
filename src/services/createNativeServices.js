import { getApiUrl } from './apiUrl';
import { createHaptics } from './haptics';
import { createNetwork } from './network';
import { createStorage } from './storage';

export function createNativeServices() {
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    storage: createStorage(),
    network: createNetwork(apiUrl),
    haptics: createHaptics(),
  };
}
