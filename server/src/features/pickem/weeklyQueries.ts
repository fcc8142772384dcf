import type { Contest, MatchupSource } from '@rafters/contracts/contests';
import type { GameResult, WeeklyGame } from '@rafters/contracts/picks';
import {
  executeStatement,
  prepareStatement,
  queryColumn,
  queryExists,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/query';

export type StoredWeeklyGame = Omit<WeeklyGame, 'isLocked' | 'ownChoice' | 'ownResult'>;

interface PickTarget {
  locksAt: string | null;
  result: GameResult | null;
  choices: string[];
  storedChoice: string | null;
}

const GAME_COLUMNS = `game_id, locks_at, games.result,
  (SELECT coalesce(json_agg(json_build_object('userId', user_id, 'choice', choice)), '[]')
   FROM weekly_picks WHERE contest_id = games.contest_id AND game_id = games.game_id) AS picks`;

function selectNflSide(side: 'home' | 'away'): string {
  return `json_build_object('choice', ${side}_choice, 'team', NULL, 'score', ${side}_score, 'record', ${side}_record) AS ${side}`;
}

function selectLeagueSide(side: 'home' | 'away'): string {
  return `json_build_object(
    'choice', ${side}_choice,
    'team', (SELECT summary FROM team_summaries WHERE team_id = ${side}_team_id),
    'score', CASE WHEN home_points <> 0 OR away_points <> 0 THEN ${side}_points END,
    'record', (SELECT json_build_object('wins', wins, 'losses', losses, 'ties', ties) FROM teams WHERE id = ${side}_team_id)
  ) AS ${side}`;
}

const SELECT_WEEK_GAMES: Record<MatchupSource, string> = {
  nfl: `SELECT ${GAME_COLUMNS}, ${selectNflSide('home')}, ${selectNflSide('away')}
        FROM weekly_games AS games JOIN nfl_games ON nfl_games.id = game_id
        WHERE contest_id = $1 AND games.week = $2 AND matchup_source = 'nfl'
        ORDER BY locks_at, game_id`,
  league: `SELECT ${GAME_COLUMNS}, ${selectLeagueSide('home')}, ${selectLeagueSide('away')}
           FROM weekly_games AS games JOIN matchups ON matchups.id = game_id::uuid
           WHERE contest_id = $1 AND games.week = $2 AND matchup_source = 'league'
           ORDER BY kind = 'playoff' DESC, game_id`,
};

/** Returns the games of `week` with every member's picks, hidden or not. */
export function listWeeklyGames(
  database: Database,
  contest: Contest,
  week: number,
): Promise<StoredWeeklyGame[]> {
  return queryRows(database, prepareStatement(SELECT_WEEK_GAMES[contest.matchupSource ?? 'league']), [
    contest.id,
    week,
  ]);
}

/** Returns the last week of the league's season, or undefined if that season is not imported. */
export async function findLastLeagueWeek(
  database: Database,
  { leagueId, year }: Contest,
): Promise<number | undefined> {
  const [lastWeek] = await queryColumn<number>(
    database,
    'SELECT weeks_total FROM seasons WHERE league_id = $1 AND year = $2',
    [leagueId, year],
  );
  return lastWeek;
}

export function findPickTarget(
  database: Database,
  contestId: string,
  gameId: string,
  userId: string,
): Promise<PickTarget | null> {
  return queryOptionalRow(
    database,
    `SELECT locks_at, result, ARRAY[home_choice, away_choice] AS choices,
       (SELECT choice FROM weekly_picks WHERE contest_id = $1 AND game_id = $2 AND user_id = $3) AS stored_choice
     FROM weekly_games WHERE contest_id = $1 AND game_id = $2`,
    [contestId, gameId, userId],
  );
}

export function hasLockedWeeklyPicks(database: Database, contestId: string, now: Date): Promise<boolean> {
  return queryExists(
    database,
    `SELECT FROM weekly_picks JOIN weekly_games USING (contest_id, game_id)
     WHERE contest_id = $1 AND (locks_at <= $2 OR result IS NOT NULL) LIMIT 1`,
    [contestId, now],
  );
}

export async function deleteWeeklyPicks(database: Database, contestId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM weekly_picks WHERE contest_id = $1', [contestId]);
}
