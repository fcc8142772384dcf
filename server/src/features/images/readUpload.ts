import { promisify } from 'node:util';
import { IMAGE_FIELD_NAME, MAX_IMAGE_BYTES } from '@rafters/contracts/images';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../../http/apiError';

const MAX_PART_COUNT = 5;

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_IMAGE_BYTES, parts: MAX_PART_COUNT } }).single(IMAGE_FIELD_NAME),
);

function createMissingImageError(): ApiError {
  return new ApiError(400, 'image_missing', `Send one image, in the multipart field "${IMAGE_FIELD_NAME}".`);
}

/** Returns the file of a multipart request. */
export async function readUpload(request: Request, response: Response): Promise<Buffer> {
  await parseMultipartBody(request, response).catch(error => {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE')
      throw new ApiError(413, 'image_too_large', `An image can be up to ${MAX_IMAGE_BYTES / 2 ** 20} MB.`);
    throw createMissingImageError();
  });
  if (!request.file) throw createMissingImageError();
  return request.file.buffer;
}
