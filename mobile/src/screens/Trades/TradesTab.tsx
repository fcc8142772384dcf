import type { League } from '@rafters/contracts/leagues';

export function TradesTab(_props: { league: League }): null {
  return null;
}
