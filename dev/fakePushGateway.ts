import type { PushCategory, PushPayload } from '@rafters/contracts/notifications';
import { debounce } from 'es-toolkit';
import type { PushGatewayFactory, PushToken } from '../server/src/features/notifications/pushGateway';
import { createSocketPushGateway } from '../server/src/features/notifications/socketPushGateway';

const LOG_DELAY_MS = 500;

export type FakePushGateway = ReturnType<typeof createFakePushGateway>;

/** Logs sends and keeps them in memory. It also passes them on, so that the Notifications screen works in development. */
export function createFakePushGateway(context: Parameters<PushGatewayFactory>[0], writeLog = console.log) {
  const socketGateway = createSocketPushGateway(context);
  const tokens: PushToken[] = [];
  const sends: { userId: string; category: PushCategory; payload: PushPayload }[] = [];
  let loggedCount = 0;

  // One line for a burst, because seeding the demo sends hundreds.
  const logSends = debounce(({ leagueName, title }: PushPayload) => {
    writeLog(`Push: ${sends.length - loggedCount} sent, the last in ${leagueName}: ${title}`);
    loggedCount = sends.length;
  }, LOG_DELAY_MS);

  return {
    tokens,
    sends,
    async register(token: PushToken) {
      tokens.push(token);
    },
    send(userId: string, category: PushCategory, payload: PushPayload) {
      sends.push({ userId, category, payload });
      logSends(payload);
      return socketGateway.send(userId, category, payload);
    },
  };
}
