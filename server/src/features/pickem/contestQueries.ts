import type { Contest } from '@rafters/contracts/contests';
import {
  executeStatement,
  queryColumn,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/query';
import { requireFound } from '../../http/apiError';

export interface LeagueContests {
  leagueId: string;
  contestIds: string[];
}

const CONTEST_COLUMNS = 'id, league_id, year, type, matchup_source, first_week';

/** Returns the league's contests, newest season first. `endsAt` is a week after the season's last NFL game. */
export function listContests(
  database: Database,
  leagueId: string,
): Promise<(Contest & { endsAt: string | null })[]> {
  return queryRows(
    database,
    `SELECT ${CONTEST_COLUMNS},
       (SELECT max(listed_at) FROM nfl_games WHERE year = contests.year) + interval '7 days' AS ends_at
     FROM contests WHERE league_id = $1 ORDER BY year DESC, type DESC`,
    [leagueId],
  );
}

/** A pick holds `FOR SHARE` and an edit `FOR UPDATE`, so that no pick is stored under settings that have changed. */
export async function getContest(
  database: Database,
  leagueId: string,
  contestId: string,
  rowLock: 'FOR SHARE' | 'FOR UPDATE' | '' = '',
): Promise<Contest> {
  const contest = await queryOptionalRow<Contest>(
    database,
    `SELECT ${CONTEST_COLUMNS} FROM contests WHERE league_id = $1 AND id = $2 ${rowLock}`,
    [leagueId, contestId],
  );
  return requireFound(contest, 'contest');
}

/** Returns and locks the contests that are settled from the league's own data in `seasonIds`. */
export function lockSyncedContests(
  database: Database,
  leagueId: string,
  seasonIds: string[],
): Promise<Contest[]> {
  return queryRows(
    database,
    `SELECT ${CONTEST_COLUMNS} FROM contests
     WHERE league_id = $1 AND (type = 'season' OR matchup_source = 'league')
       AND year IN (SELECT year FROM seasons WHERE id = ANY($2))
     ORDER BY id FOR UPDATE`,
    [leagueId, seasonIds],
  );
}

export function listContestLeagues(database: Database, year: number): Promise<LeagueContests[]> {
  return queryRows(
    database,
    'SELECT league_id, json_agg(id) AS contest_ids FROM contests WHERE year = $1 GROUP BY league_id',
    [year],
  );
}

export function listMemberUserIds(database: Database, leagueId: string): Promise<string[]> {
  return queryColumn(
    database,
    "SELECT user_id FROM league_roles WHERE league_id = $1 AND role <> 'guest' ORDER BY joined_at, user_id",
    [leagueId],
  );
}

export async function deleteContestRow(database: Database, contestId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM contests WHERE id = $1', [contestId]);
}
