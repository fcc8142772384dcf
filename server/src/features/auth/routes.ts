import { codeRequestSchema, codeVerificationSchema, profileSchema } from '@rafters/contracts/auth';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { parseInput } from '../../http/input';
import { signAvatar } from '../account/avatars';
import { deleteSession, updateDisplayName, upsertUserByEmail } from './queries';
import { createSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './signInCodes';

export function registerRoutes(routers: Routers, context: Context): void {
  const { pool, clock, realtime } = context;

  routers.anonymous.post('/auth/code', async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await sendSignInCode(context, email);
    response.sendStatus(204);
  });

  routers.anonymous.post('/auth/verify', async (request, response) => {
    const { email, code } = parseInput(codeVerificationSchema, request.body);
    await consumeSignInCode(context, email, code);
    const user = await upsertUserByEmail(pool, email, clock.getNow());
    response.json(await createSession(context, user));
  });

  routers.user.delete('/auth/session', async (_request, response) => {
    await deleteSession(pool, response.locals.sessionId);
    realtime.disconnectSession(response.locals.sessionId);
    response.sendStatus(204);
  });

  routers.user.get('/me', (_request, response) => {
    response.json(signAvatar(context, response.locals.user));
  });

  routers.user.patch('/me', async (request, response) => {
    const { displayName } = parseInput(profileSchema, request.body);
    response.json(signAvatar(context, await updateDisplayName(pool, response.locals.user.id, displayName)));
  });
}
