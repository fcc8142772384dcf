import { gunzipSync } from 'node:zlib';
import { yearQuerySchema } from '@rafters/contracts/http';
import type { PlayerCareer } from '@rafters/contracts/players';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { ApiError, requireFound } from '../../http/apiError';
import { parseId, parseInput } from '../../http/input';
import { listPlayerTrades } from '../trades/queries';
import { summarizeCareer } from './career';
import { findPlayerFigures, listPlayerSeasons, listPlayerStints } from './careerQueries';
import { findStoredTable } from './queries';

export function registerRoutes(routers: Routers, { pool }: Context): void {
  routers.member.get('/players', async (request, response) => {
    const { year } = parseInput(yearQuerySchema, request.query);
    const storedTable = await findStoredTable(pool, response.locals.access.leagueId, year);
    const { gzippedJson } = requireFound(storedTable, 'season');
    if (!gzippedJson)
      throw new ApiError(
        409,
        'stats_not_ready',
        "We're still working out this season's stats. Try again in a moment.",
      );

    response.type('json');
    if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzippedJson);
    else response.send(gunzipSync(gzippedJson));
  });

  routers.member.get('/players/:playerId', async (request, response) => {
    const { leagueId } = response.locals.access;
    const playerId = parseId(request.params.playerId, 'player');
    const [player, stints, seasons, trades] = await Promise.all([
      findPlayerFigures(pool, leagueId, playerId),
      listPlayerStints(pool, leagueId, playerId),
      listPlayerSeasons(pool, leagueId, playerId),
      listPlayerTrades(pool, leagueId, playerId),
    ]);
    response.json({
      player: requireFound(player, 'player'),
      ...summarizeCareer(stints, seasons),
      trades,
    } satisfies PlayerCareer);
  });
}
