import {
  executeStatement,
  prepareStatement,
  queryColumn,
  queryRows,
  type Database,
} from '../../database/query';
import type { NflGameStatus } from '../../platforms/scoreboard/nflGame';

export interface WeekKey {
  year: number;
  week: number;
}

/** A row of the `nfl_weeks` view. */
export interface NflWeek {
  week: number;
  firstKickoffAt: string | null;
  lastKickoffAt: string | null;
  endsAt: string;
}

export interface StoredGame {
  id: string;
  status: NflGameStatus;
  [property: string]: unknown;
}

/** Returns no weeks until the season's schedule is published. */
export function listNflWeeks(database: Database, year: number): Promise<NflWeek[]> {
  return queryRows(
    database,
    prepareStatement(
      'SELECT week, first_kickoff_at, last_kickoff_at, ends_at FROM nfl_weeks WHERE year = $1 ORDER BY week',
    ),
    [year],
  );
}

export function listStoredGames(database: Database, gameIds: string[]): Promise<StoredGame[]> {
  return queryRows(database, 'SELECT * FROM nfl_games WHERE id = ANY($1)', [gameIds]);
}

/**
 * Returns the weeks whose scoreboard can change, newest first. A live week has a game past its listed time without a
 * result. The others have a game in the next 3 days, or had one in the last 7, whose result may be corrected.
 */
export function listActiveWeeks(
  database: Database,
  years: number[],
  now: Date,
): Promise<(WeekKey & { isLive: boolean })[]> {
  return queryRows(
    database,
    `SELECT year, week, bool_or(listed_at <= $2 AND result IS NULL) AS is_live
     FROM nfl_games
     WHERE year = ANY($1) AND listed_at <= $2::timestamptz + interval '3 days'
       AND (result IS NULL OR listed_at > $2::timestamptz - interval '7 days')
     GROUP BY year, week ORDER BY year DESC, week DESC`,
    [years, now],
  );
}

/** Returns the leagues whose last sync started by `syncedBefore`, and lack a result from a week that ended recently. */
export function listLeagueIdsAwaitingResults(
  database: Database,
  endedAfter: Date,
  syncedBefore: Date,
): Promise<string[]> {
  return queryColumn(
    database,
    `SELECT DISTINCT leagues.id
     FROM nfl_weeks
     JOIN seasons USING (year)
     JOIN leagues ON leagues.id = league_id
     WHERE is_finished AND ends_at > $1 AND seasons.status = 'in_season'
       AND last_final_week < week AND week <= weeks_total
       AND sync_started_at <= $2 AND sync_error_code IS DISTINCT FROM 'platform_unauthorized'`,
    [endedAfter, syncedBefore],
  );
}

export function listWeekChanges(
  database: Database,
): Promise<{ year: number; weeks: number[]; changeIds: string[] }[]> {
  return queryRows(
    database,
    `SELECT year, array_agg(DISTINCT week) AS weeks, array_agg(id::text) AS change_ids
     FROM nfl_week_changes GROUP BY year`,
  );
}

export async function deleteWeekChanges(database: Database, changeIds: string[]): Promise<void> {
  await executeStatement(database, 'DELETE FROM nfl_week_changes WHERE id = ANY($1)', [changeIds]);
}
