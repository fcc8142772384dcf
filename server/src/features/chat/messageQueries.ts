import type { Message } from '@rafters/contracts/chat';
import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../../database/query';
import type { StoredImage } from '../images/queries';
import type { LeagueAccess } from '../leagues/access';

export interface StoredMessage extends Omit<Message, 'image'> {
  image: StoredImage | null;
}

interface MessageContent {
  clientId: string;
  body: string;
  imageId: string | null;
  tradeId: string | null;
}

/** Reads `StoredMessage` rows from `messages`, which is the table or a common table expression of that name. */
const SELECT_MESSAGES = `
  SELECT messages.id, messages.league_id, sequence, sender_id, client_id, body, sent_at,
    (SELECT summary FROM image_summaries WHERE image_id = messages.image_id) AS image,
    (SELECT summary FROM trades WHERE id = messages.trade_id) AS trade,
    (SELECT coalesce(json_agg(json_build_object('userId', user_id, 'emoji', emoji) ORDER BY user_id), '[]')
     FROM message_reactions WHERE message_id = messages.id AND deleted_at IS NULL) AS reactions,
    deleted_at IS NOT NULL AS is_removed
  FROM messages`;

/** Returns up to `limit` messages, newest first. */
export function listMessages(
  database: Database,
  leagueId: string,
  beforeSequence: number | undefined,
  limit: number,
): Promise<StoredMessage[]> {
  return queryRows(
    database,
    `${SELECT_MESSAGES}
     WHERE league_id = $1 AND ($2::integer IS NULL OR sequence < $2)
     ORDER BY sequence DESC LIMIT $3`,
    [leagueId, beforeSequence, limit],
  );
}

export function findMessage(
  database: Database,
  leagueId: string,
  messageId: string,
): Promise<StoredMessage | null> {
  return queryOptionalRow(database, `${SELECT_MESSAGES} WHERE league_id = $1 AND id = $2`, [
    leagueId,
    messageId,
  ]);
}

export function findOwnMessage(
  database: Database,
  { leagueId, userId }: LeagueAccess,
  clientId: string,
): Promise<StoredMessage | null> {
  return queryOptionalRow(
    database,
    `${SELECT_MESSAGES} WHERE league_id = $1 AND sender_id = $2 AND client_id = $3`,
    [leagueId, userId, clientId],
  );
}

/** A repeated `clientId` violates `messages_one_per_client_id`, and uses up no sequence. */
export function insertMessage(
  database: Database,
  { leagueId, userId }: LeagueAccess,
  { clientId, body, imageId, tradeId }: MessageContent,
  now: Date,
): Promise<StoredMessage> {
  return queryRow(
    database,
    `WITH room AS (
       INSERT INTO chat_rooms (league_id, last_sequence) VALUES ($1, 1)
       ON CONFLICT (league_id) DO UPDATE SET last_sequence = chat_rooms.last_sequence + 1
       RETURNING last_sequence
     ), messages AS (
       INSERT INTO messages (league_id, sequence, sender_id, client_id, body, image_id, trade_id, sent_at)
       SELECT $1, last_sequence, $2, $3, $4, $5, $6, $7 FROM room
       RETURNING *
     )
     ${SELECT_MESSAGES}`,
    [leagueId, userId, clientId, body, imageId, tradeId, now],
  );
}

export async function eraseMessageContent(
  database: Database,
  { leagueId, id }: StoredMessage,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE messages SET body = '', image_id = NULL, trade_id = NULL, deleted_at = $3 WHERE league_id = $1 AND id = $2",
    [leagueId, id, now],
  );
}
