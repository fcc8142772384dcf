import {
  HANDSHAKE_UNAUTHORIZED,
  type ClientEvent,
  type ServerEvent,
  type SocketRefusal,
} from '@rafters/contracts/socketEvents';
import { io } from 'socket.io-client';
import { REQUEST_TIMEOUT_MS, TIMEOUT_FAILURE, UNREACHABLE_FAILURE } from './apiFailure';
import type { Unsubscribe } from './deviceServices';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 10_000;
const REFUSED_HANDSHAKE_DELAY_MS = 3000;

/** The app's one socket. Subscriptions outlast connections and sessions. */
export interface SocketClient {
  /** Stays connected as the user of `token`, or disconnected while it is null. */
  setToken(token: string | null): void;
  /** Calls `listener` on each connection. `hadGap` is true if events may have been missed before it. */
  watchConnections(listener: (hadGap: boolean) => void): Unsubscribe;
  watchTokenRefusals(listener: () => void): void;
  subscribeToEvent<Payload>(event: ServerEvent<Payload>, listener: (payload: Payload) => void): void;
  /** Resolves with the acknowledgement, or rejects with an `ApiFailure`. Nothing is buffered while disconnected. */
  emitEvent<Payload extends { leagueId: string }, Result>(
    event: ClientEvent<Payload, Result>,
    payload: Payload,
  ): Promise<Result>;
}

export function createSocketClient(apiUrl: string): SocketClient {
  let currentToken: string | null = null;
  let hadGap = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: provideAuth => provideAuth({ token: currentToken }),
  });

  // socket.io reconnects after a transport failure, but not after the server refuses or closes the connection.
  function handleInterruption(): void {
    hadGap = true;
    clearTimeout(retryTimer);
    if (currentToken && !socket.active)
      retryTimer = setTimeout(() => socket.connect(), REFUSED_HANDSHAKE_DELAY_MS);
  }
  socket.on('connect_error', handleInterruption).on('disconnect', handleInterruption);

  return {
    setToken(token) {
      if (token === currentToken) return;
      currentToken = token;
      socket.disconnect();
      clearTimeout(retryTimer);
      if (token) socket.connect();
    },
    watchConnections(listener) {
      const handleConnect = (): void => listener(hadGap);
      socket.on('connect', handleConnect);
      return () => socket.off('connect', handleConnect);
    },
    watchTokenRefusals(listener) {
      socket.on('connect_error', error => {
        if (error.message === HANDSHAKE_UNAUTHORIZED) listener();
      });
    },
    subscribeToEvent(event, listener) {
      socket.on(event.name, listener);
    },
    async emitEvent(event, payload) {
      if (!socket.connected) throw UNREACHABLE_FAILURE;
      const acknowledgement = await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck(event.name, payload)
        .catch(() => ({ error: TIMEOUT_FAILURE }));
      const failure = (acknowledgement as Partial<SocketRefusal> | null)?.error;
      if (failure) throw failure;
      return acknowledgement;
    },
  };
}
