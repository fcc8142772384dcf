import type { User } from '@rafters/contracts/auth';
import type { Context } from '../../context';
import { queryRow, type Database } from '../../database/query';
import { USER_COLUMNS } from '../auth/queries';
import { findImageId, signImageUrl } from '../images/imageUrls';

/** `users.avatar_url` is an image's path without a signature. This adds one for a response. */
export function signAvatar<Row extends Pick<User, 'avatarUrl'>>(
  context: Pick<Context, 'configuration' | 'clock'>,
  row: Row,
): Row {
  const imageId = row.avatarUrl && findImageId(row.avatarUrl);
  return imageId ? { ...row, avatarUrl: signImageUrl(context, imageId) } : row;
}

/** Makes `imageId` the user's picture, or removes the picture if it is null, and erases the previous one. */
export function replaceAvatar(database: Database, userId: string, imageId: string | null): Promise<User> {
  return queryRow(
    database,
    `WITH erased AS (
       DELETE FROM images WHERE uploader_user_id = $1 AND league_id IS NULL AND id IS DISTINCT FROM $2::uuid
     )
     UPDATE users SET avatar_url = '/images/' || $2::uuid WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, imageId],
  );
}
