import { queryRows, type Database } from '../../database/query';

const IN_SEASONS = 'season_id IN (SELECT id FROM seasons WHERE league_id = $1)';
const IN_TRANSACTIONS = 'transaction_id IN (SELECT id FROM transactions WHERE league_id = $1)';

/** Columns are named, so that a new private column is never exported by accident. Picks are left out, as some are secret. */
const SECTION_QUERIES = {
  leagues: 'SELECT id, name, created_at FROM leagues WHERE id = $1',
  members: `SELECT user_id, display_name, manager_id, role
            FROM league_roles JOIN users ON users.id = user_id WHERE league_id = $1 AND role <> 'guest'`,
  managers: `SELECT id, team_name, owner_name, first_year, last_year, merged_into_id
             FROM managers WHERE league_id = $1`,
  seasons: `SELECT id, year, status, format, coverage, scoring, roster_slots, champion_team_id, runner_up_team_id
            FROM seasons WHERE league_id = $1 ORDER BY year`,
  teams: `SELECT id, season_id, manager_id, name, wins, losses, ties, points_for, points_against, standing_rank, final_rank
          FROM teams WHERE ${IN_SEASONS}`,
  matchups: `SELECT season_id, week, week_count, kind, home_team_id, away_team_id, home_points, away_points, result
             FROM matchups WHERE ${IN_SEASONS} ORDER BY season_id, week`,
  lineups: `SELECT team_id, week,
              json_object_agg(player_id, points) FILTER (WHERE is_starter) AS starters,
              json_object_agg(player_id, points) FILTER (WHERE NOT is_starter) AS bench
            FROM weekly_scores WHERE ${IN_SEASONS} GROUP BY team_id, week`,
  draftPicks: `SELECT season_id, round, pick_number, team_id, player_id, auction_price, is_keeper
               FROM draft_picks WHERE ${IN_SEASONS} ORDER BY season_id, pick_number`,
  transactions: `SELECT id, season_id, type, week, executed_at, waiver_bid
                 FROM transactions WHERE league_id = $1 ORDER BY executed_at`,
  transactionAssets: `SELECT transaction_id, kind, from_team_id, to_team_id, player_id, pick_year, pick_round, budget_amount
                      FROM transaction_assets WHERE ${IN_TRANSACTIONS}`,
  trades: 'SELECT id, summary FROM trades WHERE league_id = $1 ORDER BY executed_at',
  players: `SELECT id, name, position FROM players WHERE id IN (
              SELECT player_id FROM weekly_scores WHERE ${IN_SEASONS}
              UNION SELECT player_id FROM draft_picks WHERE ${IN_SEASONS}
              UNION SELECT player_id FROM transaction_assets WHERE ${IN_TRANSACTIONS})`,
  typedInSeasons: 'SELECT year, champion_name, runner_up_name FROM manual_seasons WHERE league_id = $1',
  typedInRecords: 'SELECT year, record_key, holder_name, value FROM manual_records WHERE league_id = $1',
  pinnedTrades: 'SELECT trade_id, title FROM pinned_trades WHERE league_id = $1',
  moments: 'SELECT year, week, title, body FROM moments WHERE league_id = $1 ORDER BY year, week',
  posts: `SELECT id, author_id, body, poll_options, created_at
          FROM posts WHERE league_id = $1 AND kind = 'user' AND deleted_at IS NULL ORDER BY sequence`,
  comments: `SELECT post_id, trade_id, author_id, body, created_at
             FROM comments WHERE league_id = $1 AND deleted_at IS NULL ORDER BY sequence`,
  messages: `SELECT sender_id, body, sent_at
             FROM messages WHERE league_id = $1 AND deleted_at IS NULL ORDER BY sent_at`,
};

export async function readExportSections(
  database: Database,
  leagueId: string,
): Promise<Record<string, object[]>> {
  const sections: Record<string, object[]> = {};
  for (const [name, sql] of Object.entries(SECTION_QUERIES))
    sections[name] = await queryRows(database, sql, [leagueId]);
  return sections;
}
