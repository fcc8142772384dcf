import { toApiFailure } from './apiFailure';
import type { CrashReports } from './crashReports';
import type { HttpClient } from './httpClient';
import type { SocketClient } from './socketClient';

/** The fixed segments of the API's routes are lower-case words. Ids and years have digits or capitals. */
const FIXED_SEGMENT = /^[a-z-]*$/;

/** Returns `url` without its query, and with `:id` for each variable segment. */
export function getRoutePattern(url: string): string {
  return url
    .replace(/\?.*/, '')
    .split('/')
    .map(segment => (FIXED_SEGMENT.test(segment) ? segment : ':id'))
    .join('/');
}

/** Returns a client that leaves a breadcrumb for each failed request of `http`. */
export function recordFailedRequests(http: HttpClient, crashReports: CrashReports): HttpClient {
  return {
    async sendRequest(request, token) {
      const result = await http.sendRequest(request, token);
      if ('error' in result) {
        const route = `${request.method ?? 'GET'} ${getRoutePattern(request.url)}`;
        crashReports.recordFailedCall({ route, status: result.error.status, code: result.error.code });
      }
      return result;
    },
  };
}

/** Returns a client that leaves a breadcrumb for each refused or unacknowledged event of `socket`. */
export function recordFailedEvents(socket: SocketClient, crashReports: CrashReports): SocketClient {
  return {
    ...socket,
    async emitEvent(event, payload) {
      try {
        return await socket.emitEvent(event, payload);
      } catch (error) {
        const { status, code } = toApiFailure(error);
        crashReports.recordFailedCall({ route: event.name, status, code });
        throw error;
      }
    },
  };
}
