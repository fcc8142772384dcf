import type { RosterSlot } from '@rafters/contracts/football';
import type { SeasonSummary } from '@rafters/contracts/leagues';
import { queryOptionalRow, queryRows, type Database } from '../../database/query';
import { requireFound } from '../../http/apiError';

export interface Season extends SeasonSummary {
  id: string;
  /** Points per unit of each NFL stat. */
  scoring: Record<string, number>;
  rosterSlots: RosterSlot[];
  teamCount: number;
  lastRegularWeek: number;
  playoffTeamCount: number;
  hasMedianGames: boolean;
  isBestBall: boolean;
}

const SELECT_LEAGUE_SEASONS = `
  SELECT id, year, status, format, coverage, scoring, roster_slots, last_regular_week, weeks_total, last_final_week,
    playoff_team_count, has_median_games, is_best_ball, champion_team_id, runner_up_team_id,
    (SELECT count(*) FROM teams WHERE season_id = seasons.id) AS team_count
  FROM seasons WHERE league_id = $1`;

/** Returns the league's seasons, oldest first. */
export function listSeasons(database: Database, leagueId: string): Promise<Season[]> {
  return queryRows(database, `${SELECT_LEAGUE_SEASONS} ORDER BY year`, [leagueId]);
}

/** Returns the season of `year`, or the newest one if `year` is undefined. Throws a 404 if there is none. */
export async function getSeason(database: Database, leagueId: string, year?: number): Promise<Season> {
  const season = await queryOptionalRow<Season>(
    database,
    `${SELECT_LEAGUE_SEASONS} AND year = coalesce($2, year) ORDER BY year DESC LIMIT 1`,
    [leagueId, year],
  );
  return requireFound(season, 'season');
}
