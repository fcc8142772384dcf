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
    `WITH own_teams AS (SELECT id FROM teams WHERE manager_id = $2),
       opponent_teams AS (SELECT id FROM teams WHERE manager_id = $3)
     SELECT ${MATCHUP_COLUMNS}, home_team_id IN (TABLE own_teams) AS is_home
     FROM matchups JOIN seasons ON seasons.id = matchups.season_id
     WHERE league_id = $1 AND (
       home_team_id = ANY(ARRAY(TABLE own_teams)) AND away_team_id = ANY(ARRAY(TABLE opponent_teams))
       OR home_team_id = ANY(ARRAY(TABLE opponent_teams)) AND away_team_id = ANY(ARRAY(TABLE own_teams)))
     ORDER BY year DESC, week DESC`,
    [leagueId, managerId, opponentId],
  );
  return matchups
    .filter(isCountedMatchup)
    .map(matchup => toMeeting(matchup, matchup.isHome ? 'home' : 'away'));
}
