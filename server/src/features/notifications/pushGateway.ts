import type { PushCategory, PushPayload } from '@rafters/contracts/notifications';
import type { Context } from '../../context';

/** A device's address at a push service. */
export interface PushToken {
  userId: string;
  value: string;
}

/** Delivers notifications. `notifyMembers` chooses the recipients, so every implementation honours `PushPref`. */
export interface PushGateway {
  register(token: PushToken): Promise<void>;
  send(userId: string, category: PushCategory, payload: PushPayload): Promise<void>;
}

export type PushGatewayFactory = (context: Pick<Context, 'pool' | 'clock' | 'realtime'>) => PushGateway;
