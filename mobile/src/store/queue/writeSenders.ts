import { CHAT_SENDERS } from './chatSenders';
import { FEED_SENDERS } from './feedSenders';
import { PICKEM_SENDERS } from './pickemSenders';
import type { WriteSender } from './queue';

export const WRITE_SENDERS: WriteSender<unknown>[] = [...FEED_SENDERS, ...CHAT_SENDERS, ...PICKEM_SENDERS];
