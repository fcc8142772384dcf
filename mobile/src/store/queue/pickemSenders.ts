import type { WriteSender } from './queue';

export const PICKEM_SENDERS: WriteSender<unknown>[] = [];
