import type { PostRequest } from '@rafters/contracts/feed';
import { addHours } from 'date-fns';
import { executeStatement, queryColumn, queryRow, type Database } from '../../database/query';
import type { LeagueAccess } from '../leagues/access';

/** Returns false if the user already has a post with this `clientId`. */
export async function insertUserPost(
  database: Database,
  { leagueId, userId }: LeagueAccess,
  { clientId, body, poll }: PostRequest,
  now: Date,
): Promise<boolean> {
  const pollClosesAt = poll?.durationHours ? addHours(now, poll.durationHours) : null;
  const rowCount = await executeStatement(
    database,
    `INSERT INTO posts (league_id, kind, author_id, client_id, body, poll_options, poll_closes_at, created_at)
     VALUES ($1, 'user', $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
    [leagueId, userId, clientId, body, poll?.options, pollClosesAt, now],
  );
  return rowCount > 0;
}

export async function getOwnPostId(
  database: Database,
  { leagueId, userId }: LeagueAccess,
  clientId: string,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    'SELECT id FROM posts WHERE league_id = $1 AND author_id = $2 AND client_id = $3',
    [leagueId, userId, clientId],
  );
  return id;
}

export async function updatePostImage(database: Database, postId: string, imageId: string): Promise<void> {
  await executeStatement(database, 'UPDATE posts SET image_id = $2 WHERE id = $1', [postId, imageId]);
}

/** Erases the post's content and votes, and keeps its row. Returns the id of its image, which the caller erases. */
export async function erasePost(database: Database, postId: string, now: Date): Promise<string | null> {
  const [imageId] = await queryColumn<string | null>(
    database,
    `WITH deleted_votes AS (DELETE FROM poll_votes WHERE post_id = $1)
     UPDATE posts SET deleted_at = $2, body = '', poll_options = NULL, poll_closes_at = NULL, details = NULL
     WHERE id = $1 AND deleted_at IS NULL RETURNING image_id`,
    [postId, now],
  );
  return imageId ?? null;
}

export async function upsertVote(
  database: Database,
  postId: string,
  userId: string,
  optionIndex: number,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO poll_votes (post_id, user_id, option_index) VALUES ($1, $2, $3)
     ON CONFLICT (post_id, user_id) DO UPDATE SET option_index = excluded.option_index`,
    [postId, userId, optionIndex],
  );
}
