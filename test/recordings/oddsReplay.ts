import type { Pool } from 'pg';
import { queryRows } from '../../server/src/database/query';
import { listSeasons, type Season } from '../../server/src/features/leagues/seasonQueries';
import { calculatePlayoffOutlooks } from '../../server/src/features/odds/playoffOdds';
import { listRaceTeams } from '../../server/src/features/odds/queries';
import { calculateStandings } from '../../server/src/features/rankings/standings';

/** Returns nothing for a season whose schedule or playoff teams were not fully recorded. */
async function replaySeason(pool: Pool, season: Season, lastFinalWeek: number) {
  const matchups = await queryRows(pool, 'SELECT * FROM matchups WHERE season_id = $1 ORDER BY week', [
    season.id,
  ]);
  const qualifiedIds = new Set(
    matchups.filter(({ kind }) => kind === 'playoff').flatMap(game => [game.homeTeamId, game.awayTeamId]),
  );
  const regularWeeks = new Set(matchups.filter(({ kind }) => kind === 'regular').map(({ week }) => week));
  const hasPlayoffTeams = qualifiedIds.size > 0 && qualifiedIds.size === season.playoffTeamCount;
  if (season.status !== 'complete' || !hasPlayoffTeams || regularWeeks.size < season.lastRegularWeek)
    return [];

  const raceTeams = await listRaceTeams(pool, { ...season, lastFinalWeek });
  const standings = calculateStandings({
    hasMedianGames: season.hasMedianGames,
    teams: raceTeams.map(team => ({ ...team, id: team.teamId, record: null })),
    matchups: matchups.filter(({ week }) => week <= lastFinalWeek),
  });
  // The records after `lastFinalWeek` replace the final ones.
  const teams = raceTeams.map(team => {
    const { record, standingRank } = standings.find(standing => standing.team.id === team.teamId)!;
    return { ...team, ...record, standingRank };
  });
  const remainingGames = matchups.filter(({ kind, week }) => kind === 'regular' && week > lastFinalWeek);
  const outlooks = await calculatePlayoffOutlooks({ ...season, teams, remainingGames });

  return teams.map((team, index) => ({
    seasonId: season.id,
    odds: outlooks[index].outlook.odds,
    baseline: Number(team.standingRank <= season.playoffTeamCount),
    outcome: Number(qualifiedIds.has(team.teamId)),
  }));
}

/** Returns, for each team of each finished season, both forecasts after `lastFinalWeek` and whether it qualified. */
export async function replayOdds(pool: Pool, leagueId: string, lastFinalWeek: number) {
  const seasons = await listSeasons(pool, leagueId);
  return (await Promise.all(seasons.map(season => replaySeason(pool, season, lastFinalWeek)))).flat();
}
