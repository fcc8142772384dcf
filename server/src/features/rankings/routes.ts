import { yearQuerySchema } from '@rafters/contracts/http';
import { rankingWeightsSchema, type Rankings } from '@rafters/contracts/rankings';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { requireCommissioner } from '../../http/authorization';
import { parseInput } from '../../http/input';
import { getSeason } from '../leagues/seasonQueries';
import { getWeights, listRankedTeams } from './queries';
import { saveWeights } from './recalculation';

export function registerRoutes(routers: Routers, context: Context): void {
  const { pool } = context;

  routers.member.get('/standings', async (request, response) => {
    const { year } = parseInput(yearQuerySchema, request.query);
    const season = await getSeason(pool, response.locals.access.leagueId, year);
    response.json({ items: await listRankedTeams(pool, season.id) });
  });

  routers.member.get('/rankings', async (request, response) => {
    const { leagueId } = response.locals.access;
    const query = parseInput(yearQuerySchema, request.query);
    const season = await getSeason(pool, leagueId, query.year);
    const { id, year, playoffTeamCount, hasMedianGames } = season;
    const [weights, teams] = await Promise.all([getWeights(pool, leagueId), listRankedTeams(pool, id)]);
    const isRegularSeasonOver =
      season.status === 'complete' || season.lastFinalWeek >= season.lastRegularWeek;
    response.json({
      year,
      playoffTeamCount,
      hasMedianGames,
      isRegularSeasonOver,
      weights,
      teams,
    } satisfies Rankings);
  });

  routers.member.put('/ranking-weights', requireCommissioner, async (request, response) => {
    const weights = parseInput(rankingWeightsSchema, request.body);
    await saveWeights(context, response.locals.access.leagueId, weights);
    response.sendStatus(204);
  });
}
