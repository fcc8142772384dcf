import type { League } from '@rafters/contracts/leagues';

export function OffseasonChampionCard(_props: { league: League }): null {
  return null;
}
