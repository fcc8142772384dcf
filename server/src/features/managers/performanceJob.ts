import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import { groupBy, round, sumBy } from 'es-toolkit';
import type { Pool } from 'pg';
import { upsertRows } from '../../database/bulkWrite';
import type { Job } from '../../jobs/jobQueue';
import { listSeasons, type Season } from '../leagues/seasonQueries';
import { listRegularSeasonScores } from '../rankings/queries';
import { findBestLineup } from './bestLineup';
import { calculateLuck } from './luck';
import { listRegularSeasonResults, listWeeklyLineups } from './queries';

async function storeSeasonPerformances(pool: Pool, season: Season): Promise<void> {
  const lastWeek = Math.min(season.lastFinalWeek, season.lastRegularWeek);
  const [results, scores, lineups] = await Promise.all([
    listRegularSeasonResults(pool, season.id),
    listRegularSeasonScores(pool, [season.id]),
    season.isBestBall ? [] : listWeeklyLineups(pool, season.id, lastWeek),
  ]);

  const rows = Object.entries(groupBy(results, result => result.teamId)).map(([teamId, teamResults]) => {
    const teamLineups = lineups.filter(lineup => lineup.teamId === teamId);
    const lineupPoints = sumBy(teamLineups, lineup => lineup.starterPoints);
    // Eligibility is today's, so a lineup that was legal at the time can beat the best one found.
    const bestLineupPoints = sumBy(teamLineups, ({ starterPoints, candidates }) =>
      Math.max(starterPoints, findBestLineup(season.rosterSlots, candidates).points),
    );
    return {
      teamId,
      luck: calculateLuck(teamResults, scores),
      lineupPoints: round(lineupPoints, 2),
      bestLineupPoints: round(bestLineupPoints, 2),
    };
  });
  await upsertRows(pool, 'team_performances', ['team_id'], rows);
}

/** Stores luck and lineup efficiency. It reads every weekly score of `seasonIds`, which is too slow for a sync to wait on. */
export const performanceJob: Job<{ leagueId: string; seasonIds: string[] }> = {
  name: 'calculate-team-performances',
  async run({ pool, realtime }, { leagueId, seasonIds }) {
    const seasons = await listSeasons(pool, leagueId);
    for (const season of seasons.filter(({ id }) => seasonIds.includes(id)))
      await storeSeasonPerformances(pool, season);
    realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
  },
};
