import type { ApiClient } from '../support/apiClient';

export function fillPath(pathPattern: string, values: object): string {
  return pathPattern.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(values[name]));
}

/** A refused handshake has the status 401, and an acknowledgement without an error 200. */
async function emitEvent(client: ApiClient, eventName: string, payload: unknown) {
  const socket = await client.connectSocket().catch(() => null);
  if (!socket) return { status: 401, body: {} };
  const body = (await socket.emitWithAck(eventName, payload)) ?? {};
  socket.close();
  return { status: body.error?.status ?? 200, body };
}

/** Calls an endpoint of `ACCESS_RULES`, with its path parameters taken from `values`. */
export async function callEndpoint(client: ApiClient, endpoint: string, values: object, input?: object) {
  const [method, name] = endpoint.split(' ');
  if (method === 'SOCKET') return emitEvent(client, name, input);
  const path = fillPath(name, values);
  const { status, body } = await (method === 'GET'
    ? client.get(path).query(input ?? {})
    : client[method.toLowerCase()](path, input));
  return { status, body };
}
