import type { ChatStatus, ReadReceipt } from '@rafters/contracts/chat';
import { queryColumn, queryOptionalRow, queryRow, type Database } from '../../database/query';
import type { LeagueAccess } from '../leagues/access';

/** The badge shows "99+" from here on. */
const MAX_UNREAD_COUNT = 100;

export function getChatStatus(database: Database, { leagueId, userId }: LeagueAccess): Promise<ChatStatus> {
  return queryRow(
    database,
    `WITH reads AS (
       SELECT user_id, sequence FROM chat_reads WHERE league_id = $1
     ), unread AS (
       SELECT sequence, sender_id AS "senderId" FROM messages
       WHERE league_id = $1 AND sender_id <> $2 AND deleted_at IS NULL
         AND sequence > coalesce((SELECT sequence FROM reads WHERE user_id = $2), 0)
       ORDER BY sequence DESC LIMIT $3
     )
     SELECT (SELECT coalesce(json_object_agg(user_id, sequence), '{}') FROM reads) AS read_sequences,
       (SELECT coalesce(json_agg(unread), '[]') FROM unread) AS unread_messages`,
    [leagueId, userId, MAX_UNREAD_COUNT],
  );
}

/** Moves the user's read position forward, at most to the newest message. Returns null if it did not move. */
export function advanceReadSequence(
  database: Database,
  { leagueId, userId }: LeagueAccess,
  sequence: number,
): Promise<ReadReceipt | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO chat_reads (league_id, user_id, sequence)
     SELECT league_id, $2, least($3, last_sequence) FROM chat_rooms WHERE league_id = $1
     ON CONFLICT (league_id, user_id) DO UPDATE SET sequence = excluded.sequence
     WHERE chat_reads.sequence < excluded.sequence
     RETURNING league_id, user_id, sequence`,
    [leagueId, userId, sequence],
  );
}

export function listReaderIds(database: Database, leagueId: string, sequence: number): Promise<string[]> {
  return queryColumn(database, 'SELECT user_id FROM chat_reads WHERE league_id = $1 AND sequence >= $2', [
    leagueId,
    sequence,
  ]);
}
