import { z } from 'zod';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
/** The longest side of a stored image, in pixels. */
export const MAX_IMAGE_SIDE = 1600;

/** The multipart field that holds an upload. */
export const IMAGE_FIELD_NAME = 'image';

/** The `url` of an upload to the league. The server checks it with `attachImage`. */
export const imageUrlSchema = z.string().max(500);

export interface ImageSource {
  /** A signed, expiring path relative to the API's origin, or a `data:` URL for an image that is not uploaded yet. */
  url: string;
  width: number;
  height: number;
}
