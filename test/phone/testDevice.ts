import type { Session } from '@rafters/contracts/auth';
import type { DeviceServices, KeyValueStorage } from '../../mobile/src/services/deviceServices';
import { createFakeBilling } from '../fakes/stores/fakeBilling';
import { createTestImagePicker } from './testImagePicker';
import { createTestLinks } from './testLinks';

export type TestDevice = ReturnType<typeof createTestDevice>;

function createMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** A phone in memory, signed in if `session` is given. Its storage outlasts the app, so launching again is a restart. */
export function createTestDevice(session?: Session) {
  const storedValues = new Map(session ? [['user:v1', JSON.stringify(session.user)]] : []);
  const connectionListeners = new Set<(isConnected: boolean) => void>();
  const sharedTexts: string[] = [];
  const sharedFiles: { fileName: string; content: unknown }[] = [];
  const imagePicker = createTestImagePicker();
  const links = createTestLinks();
  const billing = createFakeBilling();
  let token = session?.token ?? null;
  let isConnected = true;

  const services: DeviceServices = {
    storage: createMemoryStorage(storedValues),
    tokenStorage: {
      readToken: async () => token,
      writeToken: async newToken => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
    network: {
      watchConnection(listener) {
        connectionListeners.add(listener);
        listener(isConnected);
        return () => connectionListeners.delete(listener);
      },
    },
    imagePicker,
    links,
    billing,
    permissions: { requestNotifications: jest.fn(async () => {}) },
    crashReports: { recordNavigation() {}, recordFailedCall() {}, reportError() {} },
    haptics: { playEffect() {} },
    sharing: {
      shareText: async text => void sharedTexts.push(text),
      shareView: async (_view, text) => void sharedTexts.push(text),
      shareJsonFile: async (fileName, content) => void sharedFiles.push({ fileName, content }),
    },
  };

  return {
    services,
    storedValues,
    sharedTexts,
    sharedFiles,
    imagePicker,
    links,
    billing,
    setConnected(newIsConnected: boolean) {
      isConnected = newIsConnected;
      connectionListeners.forEach(listener => listener(isConnected));
    },
  };
}
