import type { LeagueCard } from '@rafters/contracts/leagues';

export function PendingPicksBanner(_props: { league: LeagueCard }): null {
  return null;
}
