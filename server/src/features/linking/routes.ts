import { leagueSearchSchema, linkRequestSchema } from '@rafters/contracts/linking';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { parseInput } from '../../http/input';
import { linkLeague, searchLeagues } from './linking';

export function registerRoutes(routers: Routers, context: Context): void {
  routers.user.post('/league-searches', async (request, response) => {
    const search = parseInput(leagueSearchSchema, request.body);
    response.json({ items: await searchLeagues(context, response.locals.user.id, search) });
  });

  routers.user.post('/leagues', async (request, response) => {
    const linkRequest = parseInput(linkRequestSchema, request.body);
    response.status(201).json({ id: await linkLeague(context, response.locals.user.id, linkRequest) });
  });
}
