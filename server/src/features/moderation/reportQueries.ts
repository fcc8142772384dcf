import type { ReportedContent, ReportRequest } from '@rafters/contracts/moderation';
import { executeStatement, queryColumn, queryExists, queryRows, type Database } from '../../database/query';
import type { StoredImage } from '../images/queries';
import type { LeagueAccess } from '../leagues/access';

type ReportedContentRow = Omit<ReportedContent, 'image'> & { image: StoredImage | null };

/** Everything that members have written in league $1 and that is not removed. */
const MEMBER_CONTENT = `(
  SELECT 'post' AS type, id, author_id, body, image_id, created_at FROM posts
  WHERE league_id = $1 AND deleted_at IS NULL AND kind = 'user'
  UNION ALL
  SELECT 'comment', id, author_id, body, NULL, created_at FROM comments
  WHERE league_id = $1 AND deleted_at IS NULL
  UNION ALL
  SELECT 'message', id, sender_id, body, image_id, sent_at FROM messages
  WHERE league_id = $1 AND deleted_at IS NULL
) AS content`;

export async function findContentAuthorId(
  database: Database,
  leagueId: string,
  { contentType, contentId }: ReportRequest,
): Promise<string | undefined> {
  const [authorId] = await queryColumn<string>(
    database,
    `SELECT author_id FROM ${MEMBER_CONTENT} WHERE type = $2 AND id = $3`,
    [leagueId, contentType, contentId],
  );
  return authorId;
}

/** Also true for a former member whose content is still in the league. */
export function isMemberOrAuthor(database: Database, leagueId: string, userId: string): Promise<boolean> {
  return queryExists(
    database,
    `SELECT FROM memberships WHERE league_id = $1 AND user_id = $2
     UNION ALL
     SELECT FROM ${MEMBER_CONTENT} WHERE author_id = $2
     LIMIT 1`,
    [leagueId, userId],
  );
}

/** Returns false if the user has already reported the content. */
export async function insertReport(
  database: Database,
  { leagueId, userId }: LeagueAccess,
  { contentId, reason, authorId }: ReportRequest & { authorId: string },
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO reports (league_id, content_id, author_id, reporter_id, reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [leagueId, contentId, authorId, userId, reason, now],
  );
  return rowCount > 0;
}

/** Returns the content with open reports, most recently reported first. */
export function listReportedContent(database: Database, leagueId: string): Promise<ReportedContentRow[]> {
  return queryRows(
    database,
    `SELECT type, content.id, author_id, body, image_summaries.summary AS image, created_at, reported.reports
     FROM (
       SELECT content_id, max(created_at) AS last_reported_at,
         json_agg(json_build_object('reporterId', reporter_id, 'reason', reason) ORDER BY created_at) AS reports
       FROM reports WHERE league_id = $1 GROUP BY content_id
     ) AS reported
     JOIN ${MEMBER_CONTENT} ON content.id = reported.content_id
     LEFT JOIN image_summaries USING (image_id)
     ORDER BY last_reported_at DESC, content.id`,
    [leagueId],
  );
}

export async function deleteReports(database: Database, leagueId: string, contentId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM reports WHERE league_id = $1 AND content_id = $2', [
    leagueId,
    contentId,
  ]);
}
