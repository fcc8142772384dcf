import { timingSafeEqual } from 'node:crypto';
import { idSchema } from '@rafters/contracts/http';
import type { ImageSource } from '@rafters/contracts/images';
import { getUnixTime } from 'date-fns';
import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { Context } from '../../context';
import { hashSecret } from '../../secrets';
import type { StoredImage } from './queries';

type SigningContext = Pick<Context, 'configuration' | 'clock'>;

const signedQuerySchema = z.object({
  expires: z.coerce.number().int(),
  signature: z.string().regex(/^[\w-]{43}$/),
});

function calculateSignature({ configuration }: SigningContext, imageId: string, expires: number): string {
  return hashSecret(configuration.SECRET_KEY, 'image-url', `${imageId}:${expires}`);
}

/** Returns a path that is the same for a whole UTC day, so that image caches work, and expires one day after that. */
export function signImageUrl(context: SigningContext, imageId: string): string {
  const dayIndex = Math.floor(getUnixTime(context.clock.getNow()) / secondsInDay);
  const expires = (dayIndex + 2) * secondsInDay;
  return `/images/${imageId}?expires=${expires}&signature=${calculateSignature(context, imageId, expires)}`;
}

/** Converts the `summary` of `image_summaries` for a response. */
export function signImage(context: SigningContext, image: StoredImage | null): ImageSource | null {
  return image && { url: signImageUrl(context, image.id), width: image.width, height: image.height };
}

/** Returns whether `query` is that of an unexpired URL from `signImageUrl` for `imageId`. */
export function hasValidSignature(context: SigningContext, imageId: string, query: unknown): boolean {
  const { data } = signedQuerySchema.safeParse(query);
  if (!data || data.expires <= getUnixTime(context.clock.getNow())) return false;
  const expectedSignature = calculateSignature(context, imageId, data.expires);
  return timingSafeEqual(Buffer.from(data.signature), Buffer.from(expectedSignature));
}

/** Returns the id in a path from `signImageUrl`, expired or not, and null for any other text. */
export function findImageId(imageUrl: string): string | null {
  return idSchema.safeParse(/^\/images\/([^?]+)/.exec(imageUrl)?.[1]).data ?? null;
}
