import type { AppThunk } from '../types';

export function subscribeToFeedEvents(): AppThunk {
  return () => {};
}
