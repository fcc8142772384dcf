import type { League } from '@rafters/contracts/leagues';

export function VaultTab(_props: { league: League }): null {
  return null;
}
