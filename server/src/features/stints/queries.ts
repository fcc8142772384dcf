import type { PoolClient } from 'pg';
import { insertRows } from '../../database/bulkWrite';
import { executeStatement, queryRows, type Database } from '../../database/query';
import type { AcquiredStint, RosterAddition } from './acquisitions';
import type { WeeklyRoster } from './stints';

export function listWeeklyRosters(database: Database, leagueId: string): Promise<WeeklyRoster[]> {
  return queryRows(
    database,
    `SELECT teams.manager_id, min(teams.id::text) AS team_id, seasons.year, weekly_scores.week,
       json_agg(DISTINCT weekly_scores.player_id) AS player_ids
     FROM seasons
     JOIN weekly_scores ON weekly_scores.season_id = seasons.id
     JOIN teams ON teams.id = weekly_scores.team_id
     WHERE seasons.league_id = $1
     GROUP BY teams.manager_id, seasons.year, weekly_scores.week`,
    [leagueId],
  );
}

/** Returns the league's draft picks and incoming players, oldest first, with ties in the same order on every sync. */
export function listRosterAdditions(database: Database, leagueId: string): Promise<RosterAddition[]> {
  return queryRows(
    database,
    `WITH additions AS (
       SELECT year, 0 AS week, NULL AS executed_at, team_id, player_id,
         CASE
           WHEN is_keeper THEN json_build_object('type', 'keeper')
           WHEN auction_price IS NOT NULL THEN json_build_object('type', 'auction', 'price', auction_price)
           ELSE json_build_object('type', 'draft', 'round', round, 'pickInRound',
             row_number() OVER (PARTITION BY season_id, external_draft_id, round ORDER BY pick_number))
         END AS acquisition
       FROM seasons JOIN draft_picks ON season_id = seasons.id
       WHERE league_id = $1
       UNION ALL
       SELECT year, week, executed_at, to_team_id, player_id,
         CASE type
           WHEN 'waiver' THEN json_build_object('type', type, 'price', waiver_bid)
           ELSE json_build_object('type', type)
         END
       FROM seasons
       JOIN transactions ON season_id = seasons.id
       JOIN transaction_assets ON transaction_id = transactions.id
       WHERE seasons.league_id = $1 AND kind = 'player' AND to_team_id IS NOT NULL
     )
     SELECT year, week, manager_id, player_id, acquisition
     FROM additions JOIN teams ON teams.id = team_id
     ORDER BY year, week, executed_at, acquisition::text`,
    [leagueId],
  );
}

export async function replaceStints(
  transaction: PoolClient,
  leagueId: string,
  stints: AcquiredStint[],
): Promise<void> {
  await executeStatement(transaction, 'DELETE FROM roster_stints WHERE league_id = $1', [leagueId]);
  await insertRows(
    transaction,
    'roster_stints',
    stints.map(stint => ({ leagueId, ...stint })),
  );
}
