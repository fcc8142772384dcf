import {
  notificationReadRequestSchema,
  pushPrefChangeSchema,
  pushTokenRequestSchema,
} from '@rafters/contracts/notifications';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { parseInput } from '../../http/input';
import { markNotificationsRead } from './markNotificationsRead';
import { getPushPref, updatePushPref } from './pushPrefQueries';
import { listNotifications } from './queries';

export function registerRoutes(routers: Routers, context: Context): void {
  const { pool, pushGateway } = context;

  routers.user.get('/notifications', async (_request, response) => {
    response.json({ items: await listNotifications(pool, response.locals.user.id) });
  });

  routers.user.post('/notifications/reads', async (request, response) => {
    const { notificationId } = parseInput(notificationReadRequestSchema, request.body);
    await markNotificationsRead(context, response.locals.user.id, notificationId);
    response.sendStatus(204);
  });

  routers.user.get('/me/push-pref', async (_request, response) => {
    response.json(await getPushPref(pool, response.locals.user.id));
  });

  routers.user.patch('/me/push-pref', async (request, response) => {
    const userId = response.locals.user.id;
    await updatePushPref(pool, userId, parseInput(pushPrefChangeSchema, request.body));
    response.json(await getPushPref(pool, userId));
  });

  routers.user.post('/me/push-tokens', async (request, response) => {
    const { token } = parseInput(pushTokenRequestSchema, request.body);
    await pushGateway.register({ userId: response.locals.user.id, value: token });
    response.sendStatus(204);
  });
}
