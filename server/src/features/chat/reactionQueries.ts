import type { MessageReactionChange } from '@rafters/contracts/chat';
import { upsertRows } from '../../database/bulkWrite';
import { executeStatement, type Database } from '../../database/query';

export async function saveReaction(
  database: Database,
  { messageId, userId, emoji }: MessageReactionChange,
): Promise<void> {
  if (emoji)
    return upsertRows(
      database,
      'message_reactions',
      ['message_id', 'user_id'],
      [{ messageId, userId, emoji }],
    );
  await executeStatement(database, 'DELETE FROM message_reactions WHERE message_id = $1 AND user_id = $2', [
    messageId,
    userId,
  ]);
}
