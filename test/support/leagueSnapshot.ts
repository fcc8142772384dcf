import type { Pool } from 'pg';

const BY_LEAGUE = 'league_id = $1';
const BY_SEASON = 'season_id IN (SELECT id FROM seasons WHERE league_id = $1)';

const FILTERS_BY_TABLE = {
  seasons: BY_LEAGUE,
  managers: BY_LEAGUE,
  transactions: BY_LEAGUE,
  roster_stints: BY_LEAGUE,
  teams: BY_SEASON,
  roster_players: BY_SEASON,
  team_weeks: BY_SEASON,
  weekly_scores: BY_SEASON,
  matchups: BY_SEASON,
  playoff_games: BY_SEASON,
  draft_picks: BY_SEASON,
  power_rankings: `team_id IN (SELECT id FROM teams WHERE ${BY_SEASON})`,
  transaction_assets: 'transaction_id IN (SELECT id FROM transactions WHERE league_id = $1)',
};

/** Returns the row count and a checksum of each table's imported rows for the league, ids included. */
export async function takeLeagueSnapshot(pool: Pool, leagueId: string) {
  const snapshot: Record<string, { row_count: number; checksum: string }> = {};
  for (const [table, filter] of Object.entries(FILTERS_BY_TABLE)) {
    const { rows } = await pool.query(
      `SELECT count(*) AS row_count, md5(string_agg(${table}::text, '' ORDER BY ${table}::text)) AS checksum
       FROM ${table} WHERE ${filter}`,
      [leagueId],
    );
    snapshot[table] = rows[0];
  }
  return snapshot;
}
