import type { WriteSender } from './queue';

export const CHAT_SENDERS: WriteSender<unknown>[] = [];
