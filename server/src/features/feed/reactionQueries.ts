import type { Reaction, ReactionEmoji } from '@rafters/contracts/threads';
import { executeStatement, queryOptionalRow, type Database } from '../../database/query';

/** Something that takes reactions. A post and a trade also take comments. */
export interface Target {
  type: 'post' | 'trade' | 'comment';
  id: string;
  isRemoved: boolean;
  reactions: Reaction[];
}

/** The column of `comments` and `reactions` that refers to each type of target. */
export const TARGET_COLUMNS = { post: 'post_id', trade: 'trade_id', comment: 'comment_id' };

/** Returns SQL for the `Reaction[]` of the target whose id is in `idColumn`. */
export function buildReactionsSubquery(idColumn: string): string {
  return `(SELECT coalesce(json_agg(json_build_object('userId', user_id, 'emoji', emoji) ORDER BY user_id), '[]')
           FROM reactions WHERE target_id = ${idColumn})`;
}

/** A trade's auto-post is not a target: its `threadId` is that of the trade. */
export function findTarget(database: Database, leagueId: string, targetId: string): Promise<Target | null> {
  return queryOptionalRow(
    database,
    `SELECT *, ${buildReactionsSubquery('target.id')} AS reactions
     FROM (
       SELECT 'post' AS type, id, deleted_at IS NOT NULL AS is_removed
       FROM posts WHERE league_id = $1 AND id = $2 AND trade_id IS NULL
       UNION ALL
       SELECT 'trade', id, false FROM transactions WHERE league_id = $1 AND id = $2 AND type = 'trade'
       UNION ALL
       SELECT 'comment', id, deleted_at IS NOT NULL FROM comments WHERE league_id = $1 AND id = $2
     ) AS target`,
    [leagueId, targetId],
  );
}

export async function upsertReaction(
  database: Database,
  target: Target,
  userId: string,
  emoji: ReactionEmoji,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO reactions (${TARGET_COLUMNS[target.type]}, user_id, emoji) VALUES ($1, $2, $3)
     ON CONFLICT (target_id, user_id) DO UPDATE SET emoji = excluded.emoji`,
    [target.id, userId, emoji],
  );
}

export async function deleteReaction(database: Database, target: Target, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM reactions WHERE target_id = $1 AND user_id = $2', [
    target.id,
    userId,
  ]);
}
