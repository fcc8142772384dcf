import { leagueSearchSchema, linkRequestSchema } from '@rafters/contracts/linking';
import { platformSignInSchema, reconnectRequestSchema } from '@rafters/contracts/platformSignIn';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { requireCommissioner } from '../../http/authorization';
import { parseInput } from '../../http/input';
import { getLeagueCard } from '../leagues/leagueQueries';
import { editLeagueHistory } from '../sync/historyEdit';
import { signInToPlatform } from './credentials';
import { addEarlierSeasons } from './earlierSeasons';
import { linkLeague, searchLeagues } from './linking';
import { deleteEarlierConnections } from './queries';
import { reconnectLeague } from './reconnect';

export function registerRoutes(routers: Routers, context: Context): void {
  routers.user.post('/platform-sign-ins', async (request, response) => {
    const signInRequest = parseInput(platformSignInSchema, request.body);
    response
      .status(201)
      .json({ id: await signInToPlatform(context, response.locals.user.id, signInRequest) });
  });

  routers.user.post('/league-searches', async (request, response) => {
    const search = parseInput(leagueSearchSchema, request.body);
    response.json({ items: await searchLeagues(context, response.locals.user.id, search) });
  });

  routers.user.post('/leagues', async (request, response) => {
    const linkRequest = parseInput(linkRequestSchema, request.body);
    response.status(201).json({ id: await linkLeague(context, response.locals.user.id, linkRequest) });
  });

  routers.member.put('/credentials', async (request, response) => {
    const { access } = response.locals;
    await reconnectLeague(context, access, parseInput(reconnectRequestSchema, request.body));
    response.status(202).json(await getLeagueCard(context.pool, access));
  });

  routers.member.post('/earlier-seasons', requireCommissioner, async (request, response) => {
    const { access } = response.locals;
    await addEarlierSeasons(context, access, parseInput(linkRequestSchema, request.body));
    response.status(202).json(await getLeagueCard(context.pool, access));
  });

  routers.member.delete('/earlier-seasons', requireCommissioner, async (_request, response) => {
    const { leagueId } = response.locals.access;
    await editLeagueHistory(context, leagueId, transaction =>
      deleteEarlierConnections(transaction, leagueId),
    );
    response.sendStatus(204);
  });
}
