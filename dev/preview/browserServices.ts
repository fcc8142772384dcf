import type { DeviceServices, KeyValueStorage } from '../../mobile/src/services/deviceServices';
import { createFakeBilling } from '../../test/fakes/stores/fakeBilling';
import { browserImagePicker } from './browserImagePicker';

const TOKEN_KEY = 'token';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
  getAllKeys: async () => Object.keys(localStorage),
};

function watchConnection(listener: (isConnected: boolean) => void) {
  const subscription = new AbortController();
  const reportConnection = () => listener(navigator.onLine);
  for (const eventName of ['online', 'offline'])
    addEventListener(eventName, reportConnection, { signal: subscription.signal });
  reportConnection();
  return () => subscription.abort();
}

async function downloadJsonFile(fileName: string, content: unknown) {
  const href = URL.createObjectURL(new Blob([JSON.stringify(content)], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** The browser's stand-ins for the phone. */
export function createBrowserServices(): DeviceServices {
  return {
    storage,
    tokenStorage: {
      readToken: () => storage.getItem(TOKEN_KEY),
      writeToken: token => storage.setItem(TOKEN_KEY, token),
      deleteToken: () => storage.removeMany([TOKEN_KEY]),
    },
    network: { watchConnection },
    imagePicker: browserImagePicker,
    permissions: { async requestNotifications() {} },
    links: {
      watchLinks: () => () => {},
      openUrl: async url => alert(`A phone would open:\n\n${url}`),
      openSignInPage: async url => (await fetch(url, { headers: { Accept: 'application/json' } })).json(),
    },
    billing: createFakeBilling(),
    crashReports: { recordNavigation() {}, recordFailedCall() {}, reportError() {} },
    haptics: { playEffect() {} },
    sharing: {
      shareText: async text => alert(`A phone would share:\n\n${text}`),
      shareView: async (_view, text) => alert(`A phone would share a picture of the card, with:\n\n${text}`),
      shareJsonFile: downloadJsonFile,
    },
  };
}
