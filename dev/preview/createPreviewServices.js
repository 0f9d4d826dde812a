import { showToast } from '../../src/overlays/toast';
import { createFakeServices } from '../createFakeServices';
import { createFakeLinks } from '../fakes/links';

const API_URL = `${window.location.origin}/api`;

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

function pickBrowserFile(accept) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ name: file.name, size: file.size, formValue: file });
    });
    input.click();
  });
}

/** Copies a link that opens in the preview. */
async function copyLink({ url }) {
  await navigator.clipboard.writeText(
    url.replace(API_URL, window.location.origin),
  );
  showToast('Link copied');
}

/** Returns the page's path as a link to the API, and resets the path so that a reload does not repeat it. */
function consumeInitialUrl() {
  const { pathname } = window.location;
  window.history.replaceState(null, '', '/');
  return API_URL + pathname;
}

/** Returns the fake services, with browser implementations where the browser has one. */
export function createPreviewServices() {
  return {
    ...createFakeServices(),
    apiUrl: API_URL,
    storage: browserStorage,
    network: browserNetwork,
    filePicker: { pickFile: () => pickBrowserFile('') },
    photoPicker: { pickPhoto: () => pickBrowserFile('image/*') },
    links: createFakeLinks(consumeInitialUrl()),
    sharing: { shareLink: copyLink },
    system: {
      openUrl: async url => window.open(url, '_blank', 'noopener'),
      openSettings: async () => showToast('A phone opens its settings here'),
    },
  };
}
