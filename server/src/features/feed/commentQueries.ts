import type { Comment, CommentRequest } from '@rafters/contracts/threads';
import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../database/query';
import type { LeagueAccess } from '../leagues/access';
import { buildReactionsSubquery, TARGET_COLUMNS, type Target } from './reactionQueries';

const SELECT_LEAGUE_COMMENTS = `
  SELECT id, thread_id, sequence, client_id, author_id, body, created_at, deleted_at IS NOT NULL AS is_removed,
    ${buildReactionsSubquery('comments.id')} AS reactions
  FROM comments WHERE league_id = $1`;

/** Returns the thread's comments, oldest first. */
export function listComments(database: Database, leagueId: string, threadId: string): Promise<Comment[]> {
  return queryRows(database, `${SELECT_LEAGUE_COMMENTS} AND thread_id = $2 ORDER BY sequence`, [
    leagueId,
    threadId,
  ]);
}

export function findComment(
  database: Database,
  leagueId: string,
  commentId: string,
): Promise<Comment | null> {
  return queryOptionalRow(database, `${SELECT_LEAGUE_COMMENTS} AND id = $2`, [leagueId, commentId]);
}

/** Counts the comments that are not removed, by post or trade id. A thread without any has no entry. */
export async function countComments(database: Database, threadIds: string[]): Promise<Map<string, number>> {
  const rows = await queryRows<{ threadId: string; commentCount: number }>(
    database,
    `SELECT thread_id, count(*) AS comment_count FROM comments
     WHERE thread_id = ANY($1) AND deleted_at IS NULL GROUP BY thread_id`,
    [threadIds],
  );
  return new Map(rows.map(row => [row.threadId, row.commentCount]));
}

/** Returns false if the user already has a comment with this `clientId` in the thread. */
export async function insertComment(
  database: Database,
  { leagueId, userId }: LeagueAccess,
  target: Target,
  { clientId, body }: CommentRequest,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO comments (league_id, ${TARGET_COLUMNS[target.type]}, author_id, client_id, body, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [leagueId, target.id, userId, clientId, body, now],
  );
  return rowCount > 0;
}

/** Erases the comment's text and reactions, and keeps its row. */
export async function eraseComment(database: Database, commentId: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    `WITH deleted_reactions AS (DELETE FROM reactions WHERE comment_id = $1)
     UPDATE comments SET body = '', deleted_at = $2 WHERE id = $1 AND deleted_at IS NULL`,
    [commentId, now],
  );
}
