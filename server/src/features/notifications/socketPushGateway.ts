import { NOTIFICATION_NEW, type PushPayload } from '@rafters/contracts/notifications';
import type { PushGatewayFactory } from './pushGateway';
import { upsertNotifications, type Delivery } from './queries';

/** Stores each notification and emits it to the user's open sockets. It cannot reach a closed app. */
export const createSocketPushGateway: PushGatewayFactory = ({ pool, clock, realtime }) => {
  const pendingDeliveries = new Map<PushPayload, Delivery>();
  let nextBatch: Promise<void> | null = null;

  async function deliverBatch(): Promise<void> {
    const deliveries = [...pendingDeliveries.values()];
    pendingDeliveries.clear();
    nextBatch = null;

    const now = clock.getNow();
    await upsertNotifications(pool, deliveries, now);
    for (const { category, payload, userIds } of deliveries) {
      const notification = { ...payload, category, createdAt: now.toISOString(), isRead: false };
      realtime.emitToUsers(userIds, NOTIFICATION_NEW, notification);
    }
  }

  return {
    // The socket's handshake already identifies the device, so this gateway has no use for a token.
    register: async () => {},
    // All sends of one tick share a statement, so notifying 1,000 leagues is one insert.
    send(userId, category, payload) {
      const delivery = pendingDeliveries.get(payload) ?? { category, payload, userIds: [] };
      delivery.userIds.push(userId);
      pendingDeliveries.set(payload, delivery);
      nextBatch ??= Promise.resolve().then(deliverBatch);
      return nextBatch;
    },
  };
};
