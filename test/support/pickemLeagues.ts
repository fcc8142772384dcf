import { range, uniq } from 'es-toolkit';
import type { Pool } from 'pg';
import { queryColumn, queryRows } from '../../server/src/database/query';
import { recountNflWeeks } from '../../server/src/features/pickem/scoreQueries';
import { CURRENT_WEEK } from '../fakes/generator/nflCalendar';
import { insertMemberLeagues } from './memberLeagues';

/**
 * Inserts leagues whose members have picked every stored NFL game of `year` through `CURRENT_WEEK`. Returns each
 * league's id and its commissioner's e-mail address.
 */
export async function insertPickemLeagues(pool: Pool, leagueCount: number, year: number) {
  const leagueIds = uniq((await insertMemberLeagues(pool, leagueCount)).map(member => member.leagueId));
  const contestIds = await queryColumn<string>(
    pool,
    `INSERT INTO contests (league_id, year, type, matchup_source, first_week)
     SELECT unnest($1::uuid[]), $2, 'weekly', 'nfl', 1 RETURNING id`,
    [leagueIds, year],
  );
  await pool.query(
    `INSERT INTO weekly_picks (contest_id, game_id, user_id, choice, picked_at)
     SELECT contest_id, game_id, user_id, CASE WHEN random() < 0.5 THEN home_choice ELSE away_choice END, now()
     FROM weekly_games JOIN memberships USING (league_id)
     WHERE contest_id = ANY($1) AND week <= $2 ORDER BY week, contest_id, user_id`,
    [contestIds, CURRENT_WEEK],
  );
  await pool.query('VACUUM ANALYZE contests, weekly_picks, nfl_games');
  await recountNflWeeks(pool, contestIds, range(1, CURRENT_WEEK));
  await pool.query('VACUUM ANALYZE');

  return queryRows<{ id: string; email: string }>(
    pool,
    'SELECT leagues.id, email FROM leagues JOIN users ON users.id = commissioner_user_id WHERE leagues.id = ANY($1)',
    [leagueIds],
  );
}
