import { MAX_THREAD_COMMENT_COUNT, type Comment, type CommentRequest } from '@rafters/contracts/threads';
import {
  executeStatement,
  queryColumn,
  queryExists,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/query';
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

export function findOwnComment(
  database: Database,
  { leagueId, userId }: LeagueAccess,
  threadId: string,
  clientId: string,
): Promise<Comment | null> {
  return queryOptionalRow(
    database,
    `${SELECT_LEAGUE_COMMENTS} AND author_id = $2 AND thread_id = $3 AND client_id = $4`,
    [leagueId, userId, threadId, clientId],
  );
}

/** Removed comments count too, because they stay in the thread. */
export function isThreadFull(database: Database, threadId: string): Promise<boolean> {
  return queryExists(database, 'SELECT FROM comments WHERE thread_id = $1 HAVING count(*) >= $2', [
    threadId,
    MAX_THREAD_COMMENT_COUNT,
  ]);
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

/** Returns the users with a part in the thread: its post's author, its trade's managers and its commenters. */
export function listParticipantIds(database: Database, threadId: string): Promise<string[]> {
  return queryColumn(
    database,
    `SELECT author_id FROM comments WHERE thread_id = $1 AND deleted_at IS NULL
     UNION
     SELECT author_id FROM posts WHERE id = $1 AND kind = 'user'
     UNION
     SELECT user_id FROM trades JOIN memberships ON manager_id = ANY(manager_ids) WHERE trades.id = $1`,
    [threadId],
  );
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
