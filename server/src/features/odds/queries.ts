import type { PlayoffOutlook } from '@rafters/contracts/rankings';
import { executeStatement, queryRows, type Database } from '../../database/query';
import type { Season } from '../leagues/seasonQueries';
import type { RaceTeam, ScheduledGame } from './playoffRace';

/** A score of 0 is missing data, which says nothing about the team. */
export function listRaceTeams(database: Database, season: Season): Promise<RaceTeam[]> {
  return queryRows(
    database,
    `SELECT id AS team_id, division, wins, losses, ties, points_for,
       ARRAY(
         SELECT points::double precision FROM team_weeks
         WHERE season_id = $1 AND team_id = teams.id AND week <= $2 AND points <> 0 ORDER BY week
       ) AS scores
     FROM teams WHERE season_id = $1 ORDER BY external_team_id`,
    [season.id, season.lastFinalWeek],
  );
}

export function listRemainingGames(
  database: Database,
  seasonId: string,
): Promise<(ScheduledGame & { lastWeek: number })[]> {
  return queryRows(
    database,
    `SELECT week, week + week_count - 1 AS last_week, home_team_id, away_team_id FROM matchups
     WHERE season_id = $1 AND kind = 'regular' AND result IS NULL ORDER BY week, id`,
    [seasonId],
  );
}

/** Stores `outlooks`, and clears those of the other teams in `seasonIds`. */
export async function replaceOutlooks(
  database: Database,
  seasonIds: string[],
  outlooks: { teamId: string; outlook: PlayoffOutlook }[],
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE teams SET playoff_outlook = $2::jsonb -> id::text, playoff_odds = ($2::jsonb -> id::text -> 'odds')::numeric
     WHERE season_id = ANY($1) AND playoff_outlook IS DISTINCT FROM $2::jsonb -> id::text`,
    [seasonIds, Object.fromEntries(outlooks.map(({ teamId, outlook }) => [teamId, outlook]))],
  );
}
