import { yearSchema } from '@rafters/contracts/http';
import { championOverrideSchema, manualSeasonSchema } from '@rafters/contracts/vaultEdits';
import type { Context } from '../../../context';
import type { Routers } from '../../../feature';
import { requireFound } from '../../../http/apiError';
import { requireCommissioner } from '../../../http/authorization';
import { parseInput } from '../../../http/input';
import { editLeagueHistory } from '../../sync/historyEdit';
import { overrideChampion, restoreChampion } from './championOverride';
import { findDraftBoardJson } from './draftBoards';
import { findManualSeason } from './manualSeasonQueries';
import { editManualSeasons } from './manualSeasons';
import { findImportedSeason } from './queries';

/** A malformed year in a path is a 404, like an unknown one. */
function parseYear(value: unknown): number {
  return requireFound(yearSchema.safeParse(value).data, 'season');
}

export function registerSeasonRoutes(routers: Routers, context: Context): void {
  const { pool } = context;

  routers.member.get('/vault/seasons/:year', async (request, response) => {
    const { leagueId } = response.locals.access;
    const year = parseYear(request.params.year);
    const season =
      (await findImportedSeason(pool, leagueId, year)) ?? (await findManualSeason(pool, leagueId, year));
    response.json(requireFound(season, 'season'));
  });

  routers.member.get('/vault/seasons/:year/draft', async (request, response) => {
    const board = await findDraftBoardJson(
      pool,
      response.locals.access.leagueId,
      parseYear(request.params.year),
    );
    response.type('json').send(requireFound(board, 'season'));
  });

  routers.member.put('/vault/seasons/:year/champion', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    const year = parseYear(request.params.year);
    const override = parseInput(championOverrideSchema, request.body);
    await editLeagueHistory(context, leagueId, transaction =>
      overrideChampion(transaction, leagueId, year, override),
    );
    response.sendStatus(204);
  });

  routers.member.delete('/vault/seasons/:year/champion', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    const year = parseYear(request.params.year);
    await editLeagueHistory(context, leagueId, transaction => restoreChampion(transaction, leagueId, year));
    response.sendStatus(204);
  });

  routers.member.post('/vault/manual-seasons', requireCommissioner, async (request, response) => {
    const addedSeason = parseInput(manualSeasonSchema, request.body);
    await editManualSeasons(context, response.locals.access.leagueId, { addedSeason });
    response.status(201).json({ year: addedSeason.year });
  });

  routers.member.put('/vault/manual-seasons/:year', requireCommissioner, async (request, response) => {
    const removedYear = parseYear(request.params.year);
    const addedSeason = parseInput(manualSeasonSchema, request.body);
    await editManualSeasons(context, response.locals.access.leagueId, { removedYear, addedSeason });
    response.sendStatus(204);
  });

  routers.member.delete('/vault/manual-seasons/:year', requireCommissioner, async (request, response) => {
    const removedYear = parseYear(request.params.year);
    await editManualSeasons(context, response.locals.access.leagueId, { removedYear });
    response.sendStatus(204);
  });
}
