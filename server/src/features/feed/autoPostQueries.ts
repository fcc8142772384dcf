import type { BrokenRecord, WeekResults } from '@rafters/contracts/autoPosts';
import { queryColumn, type Database } from '../../database/query';

export interface AutoPost {
  kind: 'welcome' | 'trade' | 'week' | 'record';
  /** Identifies the announced event among the league's auto-posts of this `kind`. */
  eventKey: string;
  tradeId?: string;
  details?: WeekResults | BrokenRecord;
}

/** Returns the new post's id, or undefined if the event already has a post. */
export async function insertAutoPost(
  database: Database,
  leagueId: string,
  { kind, eventKey, tradeId, details }: AutoPost,
  now: Date,
): Promise<string | undefined> {
  const [postId] = await queryColumn<string>(
    database,
    `INSERT INTO posts (league_id, kind, event_key, trade_id, details, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING id`,
    [leagueId, kind, eventKey, tradeId, details, now],
  );
  return postId;
}
