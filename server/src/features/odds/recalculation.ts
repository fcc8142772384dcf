import type { Context } from '../../context';
import type { Database } from '../../database/query';
import type { LeagueChange } from '../../feature';
import { getSeason, type Season } from '../leagues/seasonQueries';
import { calculatePlayoffOutlooks } from './playoffOdds';
import type { PlayoffRace } from './playoffRace';
import { listRaceTeams, listRemainingGames, replaceOutlooks } from './queries';

/** Returns null outside the regular season, without playoffs, and if the schedule stops before the last regular week. */
async function findPlayoffRace(database: Database, season: Season): Promise<PlayoffRace | null> {
  const { status, playoffTeamCount, hasMedianGames, lastFinalWeek, lastRegularWeek } = season;
  if (status !== 'in_season' || lastFinalWeek >= lastRegularWeek || playoffTeamCount === 0) return null;
  const remainingGames = await listRemainingGames(database, season.id);
  if (!remainingGames.some(game => game.lastWeek >= lastRegularWeek)) return null;
  return { teams: await listRaceTeams(database, season), remainingGames, playoffTeamCount, hasMedianGames };
}

/** Only the newest season has odds. */
export async function recalculateOdds(
  { pool }: Context,
  { leagueId, changedSeasonIds }: LeagueChange,
): Promise<void> {
  if (changedSeasonIds.length === 0) return;
  const season = await getSeason(pool, leagueId);
  const race = changedSeasonIds.includes(season.id) ? await findPlayoffRace(pool, season) : null;
  await replaceOutlooks(pool, changedSeasonIds, race ? await calculatePlayoffOutlooks(race) : []);
}
