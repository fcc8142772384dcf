import type { AppThunk } from '../types';

export function subscribeToNotificationEvents(): AppThunk {
  return () => {};
}
