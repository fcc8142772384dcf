import type { League } from '@rafters/contracts/leagues';

export function ChatBadge(_props: { league: League }): null {
  return null;
}
