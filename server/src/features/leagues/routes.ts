import { claimRequestSchema, joinRequestSchema } from '@rafters/contracts/leagues';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { parseInput } from '../../http/input';
import { getLeague, getLeagueCard, listLeagueCards } from './leagueQueries';
import { listClaimableTeams } from './membershipQueries';
import { claimTeam, joinLeague } from './memberships';

export function registerRoutes(routers: Routers, context: Context): void {
  const { pool, clock } = context;

  routers.user.get('/leagues', async (_request, response) => {
    response.json({ items: await listLeagueCards(pool, response.locals.user.id, clock.getNow()) });
  });

  routers.user.post('/memberships', async (request, response) => {
    const { inviteCode } = parseInput(joinRequestSchema, request.body);
    const userId = response.locals.user.id;
    const leagueId = await joinLeague(context, userId, inviteCode);
    response.status(201).json(await getLeagueCard(pool, { leagueId, userId }));
  });

  routers.guest.get('/teams', async (_request, response) => {
    const { access } = response.locals;
    const [league, items] = await Promise.all([
      getLeagueCard(pool, access),
      listClaimableTeams(pool, access.leagueId),
    ]);
    response.json({ league, items });
  });

  routers.guest.post('/claims', async (request, response) => {
    const { teamId } = parseInput(claimRequestSchema, request.body);
    await claimTeam(context, response.locals.access, teamId);
    response.status(201).json(await getLeagueCard(pool, response.locals.access));
  });

  routers.member.get('/', async (_request, response) => {
    response.json(await getLeague(context, response.locals.access));
  });
}
