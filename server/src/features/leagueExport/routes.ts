import type { Context } from '../../context';
import type { Routers } from '../../feature';
import type { RateLimit } from '../../http/rateLimiter';
import { readExportSections } from './queries';

const FORMAT_VERSION = 1;
const EXPORT_LIMIT: RateLimit = {
  name: 'export',
  maxCount: 10,
  windowSeconds: 3600,
  reason: "That's a lot of exports.",
};

export function registerRoutes(routers: Routers, { pool, clock, rateLimiter }: Context): void {
  routers.member.post('/exports', async (_request, response) => {
    const { leagueId, userId } = response.locals.access;
    await rateLimiter.countAttempt(EXPORT_LIMIT, userId);
    response.json({
      formatVersion: FORMAT_VERSION,
      exportedAt: clock.getNow(),
      ...(await readExportSections(pool, leagueId)),
    });
  });
}
