import type { WriteSender } from './queue';

export const WRITE_SENDERS: WriteSender<unknown>[] = [];
