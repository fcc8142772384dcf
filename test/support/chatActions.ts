import { randomUUID } from 'node:crypto';
import type { MessageRequest } from '@rafters/contracts/chat';
import type { Pool } from 'pg';
import type { ApiClient } from './apiClient';

/** Opens a socket for one league's chat. Each function resolves with the acknowledgement, which may be a refusal. */
export async function connectToChat(client: ApiClient, leagueId: string) {
  const socket = await client.connectSocket();
  return {
    socket,
    sendMessage: (body: string, request?: Partial<MessageRequest>) =>
      socket.emitWithAck('chat:send', { leagueId, clientId: randomUUID(), body, ...request }),
    reportRead: (sequence: number) => socket.emitWithAck('chat:read', { leagueId, sequence }),
    reportTyping: () => socket.emitWithAck('chat:typing', { leagueId }),
  };
}

/** Fills an empty chat with "Message 1" to "Message <messageCount>", which is more than the write limit lets through. */
export async function insertMessages(pool: Pool, leagueId: string, senderId: string, messageCount: number) {
  await pool.query(
    `WITH room AS (INSERT INTO chat_rooms (league_id, last_sequence) VALUES ($1, $3))
     INSERT INTO messages (league_id, sequence, sender_id, client_id, body, sent_at)
     SELECT $1, sequence, $2, sequence, 'Message ' || sequence, timestamptz '2026-09-01' + sequence * interval '1 second'
     FROM generate_series(1, $3::integer) AS sequence`,
    [leagueId, senderId, messageCount],
  );
}
