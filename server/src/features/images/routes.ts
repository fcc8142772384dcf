import { secondsInDay } from 'date-fns/constants';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { createNotFoundError, requireFound } from '../../http/apiError';
import { parseId } from '../../http/input';
import { storeImage } from './images';
import { hasValidSignature, signImage } from './imageUrls';
import { findJpeg } from './queries';
import { readUpload } from './readUpload';

export function registerRoutes(routers: Routers, context: Context): void {
  routers.member.post('/images', async (request, response) => {
    const image = await storeImage(context, response.locals.access, await readUpload(request, response));
    response.status(201).json(signImage(context, image));
  });

  // The signature is the authorization, because image views send no bearer header.
  routers.anonymous.get('/images/:imageId', async (request, response) => {
    const imageId = parseId(request.params.imageId, 'image');
    if (!hasValidSignature(context, imageId, request.query)) throw createNotFoundError('image');
    const jpeg = requireFound(await findJpeg(context.pool, imageId), 'image');
    response.type('jpeg').set('Cache-Control', `private, max-age=${secondsInDay}, immutable`).send(jpeg);
  });
}
