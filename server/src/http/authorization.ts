import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { authenticateToken } from '../features/auth/sessions';
import { assertCommissioner, assertMember, getLeagueAccess } from '../features/leagues/access';
import { parseId } from './input';

export function createUserMiddleware(context: Context): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const { user, sessionId } = await authenticateToken(context, token);
    response.locals.user = user;
    response.locals.sessionId = sessionId;
    next();
  };
}

export function createLeagueMiddleware({ pool }: Context): RequestHandler {
  return async (request, response, next) => {
    const leagueId = parseId(request.params.leagueId, 'league');
    response.locals.access = await getLeagueAccess(pool, leagueId, response.locals.user.id);
    next();
  };
}

export const requireMember: RequestHandler = (_request, response, next) => {
  assertMember(response.locals.access);
  next();
};

export const requireCommissioner: RequestHandler = (_request, response, next) => {
  assertCommissioner(response.locals.access);
  next();
};
