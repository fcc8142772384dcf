import type { ImportedSeason, SeasonRecap } from '@rafters/contracts/vault';
import { queryOptionalRow, queryRows, type Database } from '../../../database/query';

interface RecapSource extends Pick<SeasonRecap, 'bestPickup' | 'hasDraft'> {
  seasonId: string;
  year: number;
  /** The champion's and the runner-up's team. */
  finalistIds: (string | null)[];
}

export function listRecapSources(database: Database, seasonIds: string[]): Promise<RecapSource[]> {
  return queryRows(
    database,
    `SELECT id AS season_id, year, ARRAY[champion_team_id, runner_up_team_id] AS finalist_ids,
       (SELECT count(*) > 0 FROM draft_picks WHERE season_id = seasons.id) AS has_draft,
       (WITH pickups AS (
          SELECT to_team_id AS team_id, player_id, min(week) AS week
          FROM transactions JOIN transaction_assets ON transaction_id = transactions.id
          WHERE season_id = seasons.id AND type IN ('waiver', 'free_agent') AND to_team_id IS NOT NULL
          GROUP BY to_team_id, player_id
        ), best AS (
          SELECT *, (
            SELECT sum(points) FROM weekly_scores
            WHERE season_id = seasons.id AND player_id = pickups.player_id AND team_id = pickups.team_id
              AND is_starter AND week >= pickups.week) AS points
          FROM pickups ORDER BY points DESC NULLS LAST, week, player_id LIMIT 1
        )
        SELECT json_build_object('week', week, 'points', points,
          'player', (SELECT summary FROM player_summaries WHERE player_id = best.player_id),
          'team', (SELECT summary FROM team_summaries WHERE team_id = best.team_id))
        FROM best WHERE points > 0) AS best_pickup
     FROM seasons WHERE id = ANY($1)`,
    [seasonIds],
  );
}

export async function findImportedSeason(
  database: Database,
  leagueId: string,
  year: number,
): Promise<ImportedSeason | null> {
  const row = await queryOptionalRow<Omit<ImportedSeason, keyof SeasonRecap> & { recap: SeasonRecap }>(
    database,
    `SELECT false AS is_manual, year, status = 'complete' AS is_complete, coverage, recap,
       champion_team_id, runner_up_team_id, is_champion_overridden,
       (SELECT json_build_object('teamId', team_id, 'netPoints', net_points_since,
          'trade', (SELECT summary FROM trades WHERE id = trade_id))
        FROM (
          SELECT trade_id, team_id, net_points_since FROM trade_sides
          WHERE league_id = $1 AND year = $2 AND net_points_since > 0
          ORDER BY net_points_since DESC, trade_id LIMIT 1) AS best) AS best_trade
     FROM seasons JOIN season_recaps ON season_id = seasons.id
     WHERE league_id = $1 AND year = $2`,
    [leagueId, year],
  );
  if (!row) return null;
  const { recap, ...season } = row;
  return { ...season, ...recap };
}
