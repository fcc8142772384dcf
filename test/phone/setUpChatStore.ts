import { createAppStore, type AppStore } from '../../mobile/src/store/createAppStore';
import { startApp } from '../../mobile/src/store/lifecycle';
import { startFakeChatServer } from '../fakes/fakeChatServer';
import { createTestDevice } from './testDevice';

export const VIEWER_SESSION = {
  token: 'viewer',
  user: {
    id: 'viewer',
    email: 'viewer@rafters.test',
    displayName: 'Sam',
    avatarUrl: null,
    createdAt: '2026-01-01T00:00:00.000Z',
  },
};

export function waitForConnection(store: AppStore) {
  return new Promise(resolve =>
    store.dispatch((_dispatch, _getState, { socket }) => socket.watchConnections(resolve)),
  );
}

/** Returns a function that starts the app's store, without screens, connected to a fake chat server. */
export function setUpChatStore() {
  let stopAll = async () => {};
  afterEach(() => stopAll());

  return async function startChatStore() {
    const server = await startFakeChatServer();
    const device = createTestDevice(VIEWER_SESSION);
    const store = createAppStore(device.services, server.url);
    const stopApp = store.dispatch(startApp());
    stopAll = async () => {
      stopApp();
      await server.stop();
    };
    await waitForConnection(store);
    return { server, device, store };
  };
}
