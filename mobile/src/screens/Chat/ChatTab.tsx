import type { League } from '@rafters/contracts/leagues';

export function ChatTab(_props: { league: League }): null {
  return null;
}
