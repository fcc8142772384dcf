import type { Context } from '../../context';
import type { Database } from '../../database/query';
import { ApiError } from '../../http/apiError';
import { encodeImage } from './encodeImage';
import { findImageId } from './imageUrls';
import { insertImage, markImageAttached, type ImageOwner, type StoredImage } from './queries';

/** Re-encodes and stores `upload`, or throws a 4xx that says what is wrong with it. */
export async function storeImage(
  { pool, clock }: Context,
  owner: ImageOwner,
  upload: Buffer,
): Promise<StoredImage> {
  return insertImage(pool, owner, await encodeImage(upload), clock.getNow());
}

/**
 * Returns the id to store for the `imageUrl` of a request, or null without one. The image must be `owner`'s own upload
 * to the league, because removing content erases its image.
 */
export async function attachImage(
  database: Database,
  owner: ImageOwner,
  imageUrl: string | null | undefined,
): Promise<string | null> {
  if (!imageUrl) return null;
  const imageId = findImageId(imageUrl);
  if (imageId && (await markImageAttached(database, owner, imageId))) return imageId;
  throw new ApiError(
    400,
    'image_not_uploaded',
    "That image wasn't uploaded to this league. Attach it again.",
  );
}
