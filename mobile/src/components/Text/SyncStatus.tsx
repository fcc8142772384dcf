import type { LeagueCard } from '@rafters/contracts/leagues';
import { formatTimeAgo } from '../../utils/formatTime';
import { useNow } from '../../utils/useNow';

/** Renders bare text such as "Synced 12 min ago", for use inside an `AppText`. */
export function SyncStatus({ league }: { league: LeagueCard }): string {
  const now = useNow();
  if (league.syncState === 'syncing') return league.lastSyncedAt ? 'Syncing…' : 'Importing…';
  return league.lastSyncedAt ? `Synced ${formatTimeAgo(league.lastSyncedAt, now)}` : 'Not imported yet';
}
