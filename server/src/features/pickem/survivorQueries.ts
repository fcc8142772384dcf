import type { GameResult, PickResult, SurvivorGame } from '@rafters/contracts/picks';
import { prepareStatement, queryExists, queryRows, type Database } from '../../database/query';

interface StoredSurvivorPick {
  userId: string;
  week: number;
  choice: string;
  result: PickResult;
  hasKickedOff: boolean;
}

type StoredSurvivorGame = Omit<SurvivorGame, 'isLocked'> & { result: GameResult | null };

export function listSurvivorPicks(
  database: Database,
  contestId: string,
  now: Date,
): Promise<StoredSurvivorPick[]> {
  return queryRows(
    database,
    prepareStatement(`SELECT user_id, week, choice, result, (locks_at <= $2) IS TRUE AS has_kicked_off
     FROM survivor_results WHERE contest_id = $1 ORDER BY week`),
    [contestId, now],
  );
}

export function listSurvivorGames(
  database: Database,
  year: number,
  week: number,
): Promise<StoredSurvivorGame[]> {
  return queryRows(
    database,
    `SELECT home_team, away_team, kickoff_at AS locks_at, result
     FROM nfl_games WHERE year = $1 AND week = $2 ORDER BY kickoff_at, id`,
    [year, week],
  );
}

export function hasLockedSurvivorPicks(database: Database, contestId: string, now: Date): Promise<boolean> {
  return queryExists(
    database,
    'SELECT FROM survivor_results WHERE contest_id = $1 AND locks_at <= $2 LIMIT 1',
    [contestId, now],
  );
}
