import type { WriteSender } from './queue';

export const FEED_SENDERS: WriteSender<unknown>[] = [];
