import type { Moment } from '@rafters/contracts/vault';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../../database/query';
import type { StoredImage } from '../../images/queries';
import type { LeagueAccess } from '../../leagues/access';

type MomentFields = Omit<Moment, 'id' | 'image'> & { imageId: string | null };

/** Newest first. A year's offseason follows its last week. */
export function listMoments(
  database: Database,
  leagueId: string,
): Promise<(Omit<Moment, 'image'> & { image: StoredImage | null })[]> {
  return queryRows(
    database,
    `SELECT id, year, week, title, body, (SELECT summary FROM image_summaries WHERE image_id = moments.image_id) AS image
     FROM moments WHERE league_id = $1 ORDER BY year DESC, week DESC NULLS FIRST, created_at DESC, id`,
    [leagueId],
  );
}

export function insertMoment(
  database: Database,
  { leagueId, userId }: LeagueAccess,
  { year, week, title, body, imageId }: MomentFields,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    database,
    `INSERT INTO moments (league_id, author_user_id, year, week, title, body, image_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [leagueId, userId, year, week, title, body, imageId, now],
  );
}

/** Locks the moment until `transaction` ends. */
export function lockMoment(
  transaction: Database,
  leagueId: string,
  momentId: string,
): Promise<{ imageId: string | null } | null> {
  return queryOptionalRow(
    transaction,
    'SELECT image_id FROM moments WHERE league_id = $1 AND id = $2 FOR UPDATE',
    [leagueId, momentId],
  );
}

export async function updateMoment(
  database: Database,
  momentId: string,
  { year, week, title, body, imageId }: MomentFields,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE moments SET year = $2, week = $3, title = $4, body = $5, image_id = $6 WHERE id = $1',
    [momentId, year, week, title, body, imageId],
  );
}

export async function deleteMoment(database: Database, momentId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM moments WHERE id = $1', [momentId]);
}
