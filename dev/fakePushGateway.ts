import type { PushCategory, PushPayload } from '@rafters/contracts/notifications';
import type { PushGatewayFactory, PushToken } from '../server/src/features/notifications/pushGateway';
import { createSocketPushGateway } from '../server/src/features/notifications/socketPushGateway';

export type FakePushGateway = ReturnType<typeof createFakePushGateway>;

/** Logs each send and keeps it in memory. It also passes it on, so that the Notifications screen works in development. */
export function createFakePushGateway(context: Parameters<PushGatewayFactory>[0], writeLog = console.log) {
  const socketGateway = createSocketPushGateway(context);
  const tokens: PushToken[] = [];
  const sends: { userId: string; category: PushCategory; payload: PushPayload }[] = [];

  return {
    tokens,
    sends,
    async register(token: PushToken) {
      tokens.push(token);
    },
    send(userId: string, category: PushCategory, payload: PushPayload) {
      sends.push({ userId, category, payload });
      writeLog(`Push (${category}) to ${userId}: ${payload.title}`);
      return socketGateway.send(userId, category, payload);
    },
  };
}
