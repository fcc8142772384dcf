import { MAX_IMAGE_PIXELS, MAX_IMAGE_SIDE } from '@rafters/contracts/images';
import sharp from 'sharp';
import { ApiError } from '../../http/apiError';

const JPEG_QUALITY = 82;
const SIGNATURE_LENGTH = 12;
/** The first bytes of JPEG, PNG, GIF and WebP, in hexadecimal. sharp's other decoders, such as SVG, never see an upload. */
const ACCEPTED_SIGNATURE = /^(ffd8ff|89504e47|47494638|52494646.{8}57454250)/;

export interface EncodedImage {
  jpeg: Buffer;
  width: number;
  height: number;
}

function refuseUnreadableImage(): never {
  throw new ApiError(
    400,
    'image_unreadable',
    "We couldn't read that image. Choose a JPEG, PNG, GIF or WebP.",
  );
}

/** Re-encodes an upload as an upright JPEG of at most `MAX_IMAGE_SIDE` pixels a side, without metadata. */
export async function encodeImage(upload: Buffer): Promise<EncodedImage> {
  if (!ACCEPTED_SIGNATURE.test(upload.toString('hex', 0, SIGNATURE_LENGTH))) refuseUnreadableImage();

  // `metadata` reads only the header, so an oversized image is refused before it is decoded.
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(refuseUnreadableImage);
  if (width * height > MAX_IMAGE_PIXELS)
    throw new ApiError(413, 'image_too_large', `An image can be up to ${MAX_IMAGE_PIXELS / 1e6} megapixels.`);

  const { data, info } = await image
    .autoOrient()
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadableImage);
  return { jpeg: data, width: info.width, height: info.height };
}
