import type { PoolClient } from 'pg';
import { insertRows } from '../../database/bulkWrite';
import { executeStatement, queryRows, type Database } from '../../database/query';
import type { Stint, WeeklyRoster } from './stints';

export function listWeeklyRosters(database: Database, leagueId: string): Promise<WeeklyRoster[]> {
  return queryRows(
    database,
    `SELECT teams.manager_id, seasons.year, weekly_scores.week, json_agg(DISTINCT weekly_scores.player_id) AS player_ids
     FROM seasons
     JOIN weekly_scores ON weekly_scores.season_id = seasons.id
     JOIN teams ON teams.id = weekly_scores.team_id
     WHERE seasons.league_id = $1
     GROUP BY teams.manager_id, seasons.year, weekly_scores.week`,
    [leagueId],
  );
}

export async function replaceStints(
  transaction: PoolClient,
  leagueId: string,
  stints: Stint[],
): Promise<void> {
  await executeStatement(transaction, 'DELETE FROM roster_stints WHERE league_id = $1', [leagueId]);
  await insertRows(
    transaction,
    'roster_stints',
    stints.map(stint => ({ leagueId, ...stint })),
  );
}
