import { createFakeServices } from '../createFakeServices';

const browserStorage = {
  getItem: key => localStorage.getItem(key) ?? undefined,
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: key => localStorage.removeItem(key),
  getKeys: () => Object.keys(localStorage),
};

const browserNetwork = {
  addConnectivityListener(listener) {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

/** Returns the fake services, with browser implementations where the browser has one. */
export function createPreviewServices() {
  return {
    ...createFakeServices(),
    apiUrl: `${window.location.origin}/api`,
    storage: browserStorage,
    network: browserNetwork,
  };
}
