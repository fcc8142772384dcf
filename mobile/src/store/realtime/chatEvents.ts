import type { AppThunk } from '../types';

export function subscribeToChatEvents(): AppThunk {
  return () => {};
}
