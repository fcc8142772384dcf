import { range } from 'es-toolkit';
import type { Pool } from 'pg';
import { queryColumn } from '../../server/src/database/query';
import { recountNflWeeks } from '../../server/src/features/pickem/scoreQueries';
import { CURRENT_WEEK } from '../fakes/generator/nflCalendar';

/**
 * Inserts leagues of 12 members who have picked every stored NFL game of `year` through `CURRENT_WEEK`. The leagues
 * have no seasons. Returns each league's id and its commissioner's e-mail address.
 */
export async function insertPickemLeagues(pool: Pool, leagueCount: number, year: number) {
  await pool.query(`
    CREATE TEMPORARY TABLE new_members ON COMMIT DROP AS
    SELECT md5('league' || league_number)::uuid AS league_id, gen_random_uuid() AS user_id,
      gen_random_uuid() AS manager_id, member_number
    FROM generate_series(1, ${leagueCount}) AS league_number, generate_series(1, 12) AS member_number;

    INSERT INTO users (id, email, created_at) SELECT user_id, user_id || '@rafters.test', now() FROM new_members;

    INSERT INTO leagues (id, name, commissioner_user_id, invite_code, sync_state, sync_started_at, created_at)
    SELECT league_id, 'Pickem League', user_id, league_id, 'idle', now(), now() FROM new_members WHERE member_number = 1;

    INSERT INTO managers (id, league_id, external_key, color_index, team_name)
    SELECT manager_id, league_id, member_number, member_number, 'Team ' || member_number FROM new_members;

    INSERT INTO memberships (league_id, user_id, manager_id, joined_at)
    SELECT league_id, user_id, manager_id, now() FROM new_members;

    INSERT INTO contests (league_id, year, type, matchup_source, first_week)
    SELECT league_id, ${year}, 'weekly', 'nfl', 1 FROM new_members WHERE member_number = 1;

    INSERT INTO weekly_picks (contest_id, game_id, user_id, choice, picked_at)
    SELECT contest_id, game_id, user_id, CASE WHEN random() < 0.5 THEN home_choice ELSE away_choice END, now()
    FROM weekly_games JOIN new_members USING (league_id)
    WHERE week <= ${CURRENT_WEEK} ORDER BY week, contest_id, user_id`);
  await pool.query('VACUUM ANALYZE');
  const contestIds = await queryColumn<string>(pool, 'SELECT id FROM contests');
  await recountNflWeeks(pool, contestIds, range(1, CURRENT_WEEK));
  await pool.query('VACUUM ANALYZE pick_scores');

  const { rows } = await pool.query(
    "SELECT leagues.id, email FROM leagues JOIN users ON users.id = commissioner_user_id WHERE name = 'Pickem League'",
  );
  return rows;
}
