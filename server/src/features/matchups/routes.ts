import { scoreboardQuerySchema, type MatchupDetail, type Scoreboard } from '@rafters/contracts/matchups';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { requireFound } from '../../http/apiError';
import { parseId, parseInput } from '../../http/input';
import { getSeason } from '../leagues/seasonQueries';
import { findMatchup, listLineupEntries, listMatchupWeeks, listWeekMatchups } from './queries';

export function registerRoutes(routers: Routers, { pool }: Context): void {
  routers.member.get('/matchups', async (request, response) => {
    const query = parseInput(scoreboardQuerySchema, request.query);
    const season = await getSeason(pool, response.locals.access.leagueId, query.year);
    const matchupWeeks = await listMatchupWeeks(pool, season.id);
    const defaultWeek = matchupWeeks.findLast(({ hasPoints }) => hasPoints) ?? matchupWeeks[0];
    const week = query.week ?? defaultWeek?.week ?? null;
    response.json({
      year: season.year,
      week,
      weeks: matchupWeeks.map(matchupWeek => matchupWeek.week),
      matchups: week === null ? [] : await listWeekMatchups(pool, season.id, week),
    } satisfies Scoreboard);
  });

  routers.member.get('/matchups/:matchupId', async (request, response) => {
    const { leagueId } = response.locals.access;
    const matchupId = parseId(request.params.matchupId, 'matchup');
    const matchup = requireFound(await findMatchup(pool, leagueId, matchupId), 'matchup');
    const season = await getSeason(pool, leagueId, matchup.year);
    response.json({
      ...matchup,
      slotNames: season.rosterSlots.map(slot => slot.name),
      lineupEntries: await listLineupEntries(pool, season.id, matchup),
    } satisfies MatchupDetail);
  });
}
