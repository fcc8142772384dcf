import type { League } from '@rafters/contracts/leagues';

export function StatsTab(_props: { league: League }): null {
  return null;
}
