import type { League } from '@rafters/contracts/leagues';

export function PickemTab(_props: { league: League }): null {
  return null;
}
