import { constants } from 'node:zlib';
import compression from 'compression';
import express, { Router, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../context';
import type { Routers } from '../feature';
import { ApiError, createNotFoundError } from './apiError';
import { createLeagueMiddleware, createUserMiddleware, requireMember } from './authorization';
import { createErrorHandler } from './errorHandler';
import { WRITE_LIMIT } from './rateLimiter';

const READ_METHODS = ['GET', 'HEAD'];

/** Mounts the middleware chain on `app`, and returns the routers that features add their routes to. */
export function mountRouters(app: Express, context: Context): Routers {
  const routers: Routers = { anonymous: Router(), user: Router(), guest: Router(), member: Router() };
  routers.anonymous.get('/health', createHealthHandler(context));

  // Responses are never cached, so an ETag would be calculated for nothing.
  app.disable('etag');
  app.use(
    helmet(),
    compression({ level: constants.Z_BEST_SPEED }),
    disableHttpCaching,
    express.json({ limit: '100kb' }),
  );
  app.use(routers.anonymous);
  app.use(createUserMiddleware(context), createWriteLimitMiddleware(context), routers.user);
  app.use(
    '/leagues/:leagueId',
    createLeagueMiddleware(context),
    routers.guest,
    requireMember,
    routers.member,
  );
  app.use((_request, _response, next) => next(createNotFoundError('page')));
  app.use(createErrorHandler(context.logger));
  return routers;
}

/** The phone's HTTP cache would keep league data after sign-out. */
const disableHttpCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

function createWriteLimitMiddleware({ rateLimiter }: Context): RequestHandler {
  return async (request, response, next) => {
    if (!READ_METHODS.includes(request.method))
      await rateLimiter.countAttempt(WRITE_LIMIT, response.locals.user.id);
    next();
  };
}

function createHealthHandler({ pool }: Context): RequestHandler {
  return async (_request, response) => {
    await pool.query('SELECT 1').catch(() => {
      throw new ApiError(503, 'database_unavailable', 'The database does not respond.');
    });
    response.json({ status: 'ok' });
  };
}
