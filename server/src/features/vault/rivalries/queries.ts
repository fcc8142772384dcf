import type { ManagerSummary } from '@rafters/contracts/leagues';
import type { Meeting, Rivalries } from '@rafters/contracts/rivalries';
import { queryColumn, queryOptionalRow, queryRows, type Database } from '../../../database/query';
import { isCountedMatchup, toMeeting, type StoredMatchup } from '../games';
import { MATCHUP_COLUMNS } from '../history';

export async function getRivalries(
  database: Database,
  leagueId: string,
  managerId: string | null,
): Promise<Rivalries> {
  const rivalries = await queryOptionalRow<Rivalries>(
    database,
    `SELECT all_time_table,
       coalesce((SELECT opponents FROM head_to_head_records WHERE league_id = $1 AND manager_id = $2), '[]') AS opponents
     FROM vault_summaries WHERE league_id = $1`,
    [leagueId, managerId],
  );
  return rivalries ?? { allTimeTable: [], opponents: [] };
}

export function listManagers(
  database: Database,
  leagueId: string,
  managerIds: string[],
): Promise<ManagerSummary[]> {
  return queryColumn(
    database,
    'SELECT summary FROM manager_summaries WHERE league_id = $1 AND manager_id = ANY($2)',
    [leagueId, managerIds],
  );
}

/** Returns the counted games between two managers, newest first, from the side of `managerId`. */
export async function listMeetings(
  database: Database,
  leagueId: string,
  managerId: string,
  opponentId: string,
): Promise<Meeting[]> {
  const matchups = await queryRows<StoredMatchup & { isHome: boolean }>(
    database,
    `WITH seasons AS MATERIALIZED (
       SELECT id, year,
         (SELECT id FROM teams WHERE season_id = seasons.id AND manager_id = $2 LIMIT 1) AS team_id,
         (SELECT id FROM teams WHERE season_id = seasons.id AND manager_id = $3 LIMIT 1) AS opponent_id
       FROM seasons WHERE league_id = $1
     )
     SELECT ${MATCHUP_COLUMNS}, home_team_id = team_id AS is_home
     FROM seasons JOIN matchups ON matchups.season_id = seasons.id
     WHERE (home_team_id, away_team_id) IN ((team_id, opponent_id), (opponent_id, team_id))
     ORDER BY year DESC, week DESC`,
    [leagueId, managerId, opponentId],
  );
  return matchups
    .filter(isCountedMatchup)
    .map(matchup => toMeeting(matchup, matchup.isHome ? 'home' : 'away'));
}
