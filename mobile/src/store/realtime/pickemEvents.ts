import type { AppThunk } from '../types';

export function subscribeToPickemEvents(): AppThunk {
  return () => {};
}
