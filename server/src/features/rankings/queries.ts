import type { PowerMetrics, RankedTeam } from '@rafters/contracts/rankings';
import { executeStatement, queryRow, queryRows, type Database } from '../../database/query';
import type { TeamScore } from './powerRankings';

export function getWeights(database: Database, leagueId: string): Promise<PowerMetrics> {
  return queryRow(
    database,
    `SELECT points_for_weight AS points_for, all_play_weight AS all_play, form_weight AS form
     FROM leagues WHERE id = $1`,
    [leagueId],
  );
}

export async function updateWeights(
  database: Database,
  leagueId: string,
  weights: PowerMetrics,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE leagues SET points_for_weight = $2, all_play_weight = $3, form_weight = $4 WHERE id = $1',
    [leagueId, weights.pointsFor, weights.allPlay, weights.form],
  );
}

/** Returns the team scores of finalised regular-season weeks. */
export function listRegularSeasonScores(
  database: Database,
  seasonIds: string[],
): Promise<(TeamScore & { seasonId: string })[]> {
  return queryRows(
    database,
    `SELECT season_id, team_id, week, points
     FROM team_weeks JOIN seasons ON seasons.id = team_weeks.season_id
     WHERE seasons.id = ANY($1) AND week <= least(last_final_week, last_regular_week)
     ORDER BY season_id, week, team_id`,
    [seasonIds],
  );
}

export function listRankedTeams(database: Database, seasonId: string): Promise<RankedTeam[]> {
  return queryRows(
    database,
    `SELECT teams.id AS team_id, teams.external_team_id, teams.manager_id, teams.name, teams.avatar_url,
       managers.color_index, division, wins, losses, ties, points_for, points_against, standing_rank, playoff_outlook,
       (SELECT json_build_object(
          'rank', rank, 'rankChange', rank_change, 'score', score, 'zScores', z_scores,
          'allPlayRecord', all_play_record, 'pointsPerGame', points_per_game)
        FROM power_rankings WHERE team_id = teams.id) AS power
     FROM teams JOIN managers ON managers.id = teams.manager_id
     WHERE teams.season_id = $1
     ORDER BY standing_rank`,
    [seasonId],
  );
}
