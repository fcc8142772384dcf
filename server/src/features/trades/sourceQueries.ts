import type { PlayerSummary } from '@rafters/contracts/football';
import type { TeamSummary } from '@rafters/contracts/leagues';
import type { Asset } from '@rafters/contracts/trades';
import { queryOptionalRow, queryRows, type Database } from '../../database/query';

export interface SeasonTeam {
  seasonId: string;
  /** Identifies a roster across the seasons of one platform, whoever owns it. Draft picks belong to it. */
  franchiseKey: string;
  team: TeamSummary;
}

/** One asset that went from one team to another in a trade. */
export interface Transfer {
  tradeId: string;
  seasonId: string;
  week: number;
  executedAt: string;
  fromTeamId: string;
  toTeamId: string;
  pickOriginalTeamId: string | null;
  asset: Asset;
  pointsSince: number;
}

export interface RosterPlayer {
  teamId: string;
  player: PlayerSummary;
}

export interface DraftSize {
  year: number;
  roundCount: number;
}

export function listSeasonTeams(database: Database, leagueId: string): Promise<SeasonTeam[]> {
  return queryRows(
    database,
    `SELECT seasons.id AS season_id, connection_id || ':' || external_team_id AS franchise_key,
       (SELECT summary FROM team_summaries WHERE team_id = teams.id) AS team
     FROM seasons JOIN teams ON teams.season_id = seasons.id
     WHERE league_id = $1
     ORDER BY year, external_team_id`,
    [leagueId],
  );
}

/** The player taken with the pick in `assets`. Several matches, from several drafts in one year, identify nobody. */
const SELECT_DRAFTED_PLAYER_ID = `
  SELECT (array_agg(draft_picks.player_id))[1]
  FROM seasons AS draft_seasons
  JOIN teams ON teams.season_id = draft_seasons.id AND teams.external_team_id = original_teams.external_team_id
  JOIN draft_picks ON draft_picks.season_id = draft_seasons.id AND draft_picks.original_team_id = teams.id
  WHERE draft_seasons.connection_id = seasons.connection_id AND draft_seasons.year = assets.pick_year
    AND draft_picks.round = assets.pick_round
  HAVING count(*) = 1`;

/**
 * The starter points of `subject` in any lineup after the trade. The trade's own week counts unless the sender still had him.
 * Outside dynasty, rosters reset, so only one season counts. DISTINCT is for leagues in which several teams hold one player.
 */
const SELECT_POINTS_SINCE = `
  SELECT coalesce(sum(points), 0) FROM (
    SELECT DISTINCT scores.season_id, scores.week, scores.points
    FROM seasons AS score_seasons
    JOIN weekly_scores AS scores ON scores.season_id = score_seasons.id AND scores.player_id = subject.player_id
    WHERE score_seasons.league_id = $1 AND score_seasons.year >= seasons.year
      AND (seasons.format = 'dynasty' OR score_seasons.year = coalesce(assets.pick_year, seasons.year))
      AND scores.is_starter AND scores.week <= score_seasons.last_final_week
      AND (score_seasons.year > seasons.year OR scores.week > transactions.week
        OR (scores.week = transactions.week AND scores.team_id <> assets.from_team_id))
  ) AS starts`;

/** Returns the league's transfers, oldest first. A player who was dropped to make room is not a transfer. */
export function listTransfers(database: Database, leagueId: string): Promise<Transfer[]> {
  return queryRows(
    database,
    `SELECT transactions.id AS trade_id, seasons.id AS season_id, week, executed_at,
       from_team_id, to_team_id, pick_original_team_id,
       jsonb_build_object('kind', kind, 'player', (SELECT summary FROM player_summaries WHERE player_id = subject.player_id))
         || CASE kind
           WHEN 'pick' THEN jsonb_build_object('year', pick_year, 'round', pick_round, 'originalTeamName', original_teams.name)
           WHEN 'budget' THEN jsonb_build_object('amount', budget_amount)
           ELSE '{}'
         END AS asset,
       (${SELECT_POINTS_SINCE}) AS points_since
     FROM transactions
     JOIN seasons ON seasons.id = transactions.season_id
     JOIN transaction_assets AS assets ON assets.transaction_id = transactions.id
     LEFT JOIN teams AS original_teams ON original_teams.id = assets.pick_original_team_id
     CROSS JOIN LATERAL coalesce(assets.player_id, (${SELECT_DRAFTED_PLAYER_ID})) AS subject (player_id)
     WHERE transactions.league_id = $1 AND type = 'trade' AND from_team_id <> to_team_id
     ORDER BY executed_at, transactions.id, asset_index`,
    [leagueId],
  );
}

export function listRosterPlayers(database: Database, seasonId: string): Promise<RosterPlayer[]> {
  return queryRows(
    database,
    `SELECT team_id, summary AS player FROM roster_players JOIN player_summaries USING (player_id)
     WHERE season_id = $1 ORDER BY player_id`,
    [seasonId],
  );
}

/** Returns the size of the newest recorded draft that had a pick order, as opposed to an auction. */
export function findLastDraftSize(database: Database, leagueId: string): Promise<DraftSize | null> {
  return queryOptionalRow(
    database,
    `SELECT year, max(round) AS round_count FROM seasons JOIN draft_picks ON draft_picks.season_id = seasons.id
     WHERE league_id = $1 AND auction_price IS NULL GROUP BY year ORDER BY year DESC LIMIT 1`,
    [leagueId],
  );
}
