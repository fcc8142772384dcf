import type { Pool } from 'pg';
import { queryRows } from '../../server/src/database/query';

export const MEMBERS_PER_LEAGUE = 12;

/** Inserts leagues that have members and no seasons, and returns the members by league. */
export function insertMemberLeagues(
  pool: Pool,
  leagueCount: number,
): Promise<{ leagueId: string; userId: string }[]> {
  return queryRows(
    pool,
    `WITH members AS (
       SELECT league_id, gen_random_uuid() AS user_id, member_number
       FROM (SELECT gen_random_uuid() AS league_id FROM generate_series(1, $1)) AS new_leagues,
         generate_series(1, $2) AS member_number
     ), new_users AS (
       INSERT INTO users (id, email, created_at) SELECT user_id, user_id || '@rafters.test', now() FROM members
     ), new_leagues AS (
       INSERT INTO leagues (id, name, commissioner_user_id, invite_code, sync_state, sync_started_at, created_at)
       SELECT league_id, 'Generated League', user_id, league_id, 'idle', now(), now() FROM members WHERE member_number = 1
     ), new_managers AS (
       INSERT INTO managers (id, league_id, external_key, color_index, team_name)
       SELECT user_id, league_id, member_number, member_number, 'Team ' || member_number FROM members
     ), new_memberships AS (
       INSERT INTO memberships (league_id, user_id, manager_id, joined_at) SELECT league_id, user_id, user_id, now() FROM members
     )
     SELECT league_id, user_id FROM members ORDER BY league_id, member_number`,
    [leagueCount, MEMBERS_PER_LEAGUE],
  );
}
