import { io, type Socket } from 'socket.io-client';
import supertest from 'supertest';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Calls the server at `serverUrl` over HTTP and sockets, as the user of `token` or anonymously. */
export function createApiClient(serverUrl: string, token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const createMethod =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string, body?: object) =>
      supertest(serverUrl)[method](path).set(headers).send(body);

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    /** The socket does not reconnect, and closes when the server stops. */
    connectSocket: () =>
      new Promise<Socket>((resolve, reject) => {
        const socket = io(serverUrl, {
          auth: { token },
          transports: ['websocket'],
          reconnection: false,
          forceNew: true,
        });
        socket.once('connect', () => resolve(socket)).once('connect_error', reject);
      }),
  };
}

/** Returns an array that receives the payload of each later `eventName`. */
export function collectEvents<Payload>(socket: Socket, eventName: string): Payload[] {
  const payloads: Payload[] = [];
  socket.on(eventName, payload => payloads.push(payload));
  return payloads;
}
