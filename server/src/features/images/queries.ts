import { executeStatement, queryColumn, queryExists, queryRow, type Database } from '../../database/query';
import type { EncodedImage } from './encodeImage';

export interface StoredImage {
  id: string;
  width: number;
  height: number;
}

export interface ImageOwner {
  /** Null for a profile picture. */
  leagueId: string | null;
  userId: string;
}

/** An image without a league needs no `attachImage` call. */
export function insertImage(
  database: Database,
  { leagueId, userId }: ImageOwner,
  { jpeg, width, height }: EncodedImage,
  now: Date,
): Promise<StoredImage> {
  return queryRow(
    database,
    `INSERT INTO images (league_id, uploader_user_id, width, height, jpeg, is_attached, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING id, width, height`,
    [leagueId, userId, width, height, jpeg, leagueId === null, now],
  );
}

/** Returns false if `owner` has no such image. */
export function markImageAttached(database: Database, owner: ImageOwner, imageId: string): Promise<boolean> {
  return queryExists(
    database,
    'UPDATE images SET is_attached = true WHERE id = $1 AND league_id = $2 AND uploader_user_id = $3 RETURNING id',
    [imageId, owner.leagueId, owner.userId],
  );
}

export async function findJpeg(database: Database, imageId: string): Promise<Buffer | undefined> {
  const [jpeg] = await queryColumn<Buffer>(database, 'SELECT jpeg FROM images WHERE id = $1', [imageId]);
  return jpeg;
}

export async function eraseImage(database: Database, imageId: string | null): Promise<void> {
  if (imageId) await executeStatement(database, 'DELETE FROM images WHERE id = $1', [imageId]);
}

export async function deleteUnattachedImages(database: Database, createdBefore: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM images WHERE NOT is_attached AND created_at < $1', [
    createdBefore,
  ]);
}
