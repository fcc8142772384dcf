import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { storeImage } from '../images/images';
import { readUpload } from '../images/readUpload';
import { replaceAvatar, signAvatar } from './avatars';
import { deleteAccount } from './deleteAccount';

export function registerRoutes(routers: Routers, context: Context): void {
  const { pool } = context;

  routers.user.put('/me/avatar', async (request, response) => {
    const userId = response.locals.user.id;
    const image = await storeImage(context, { leagueId: null, userId }, await readUpload(request, response));
    response.json(signAvatar(context, await replaceAvatar(pool, userId, image.id)));
  });

  routers.user.delete('/me/avatar', async (_request, response) => {
    response.json(await replaceAvatar(pool, response.locals.user.id, null));
  });

  routers.user.delete('/me', async (_request, response) => {
    await deleteAccount(context, response.locals.user);
    response.sendStatus(204);
  });
}
