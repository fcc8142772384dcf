import type { League } from '@rafters/contracts/leagues';

export function FeedTab(_props: { league: League }): null {
  return null;
}
