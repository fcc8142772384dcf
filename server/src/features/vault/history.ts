import type { ManagerSummary, TeamSummary, WinLossRecord } from '@rafters/contracts/leagues';
import type { SeasonBanner } from '@rafters/contracts/vault';
import { queryColumn, queryRows, type Database } from '../../database/query';
import { listTeamGames, type StoredMatchup, type TeamGame } from './games';
import { selectHolder } from './seasons/manualSeasonQueries';

export interface TeamSeason extends WinLossRecord {
  team: TeamSummary;
  seasonId: string;
  year: number;
  pointsFor: number;
  standingRank: number;
  finalRank: number | null;
  isRegularSeasonOver: boolean;
  /** Null while the season's playoff teams are unknown. */
  isPlayoffTeam: boolean | null;
  tradeCount: number;
}

/** Everything that the records, the all-time table and the rivalries are derived from. */
export interface LeagueHistory {
  managers: ManagerSummary[];
  /** Newest first. */
  banners: SeasonBanner[];
  /** Oldest first. */
  teamSeasons: TeamSeason[];
  matchups: StoredMatchup[];
  /** Oldest first. */
  games: TeamGame[];
}

export const MATCHUP_COLUMNS = `matchups.id AS matchup_id, year, week, week_count, kind,
  home_team_id, away_team_id, home_points, away_points, result`;

function listBanners(database: Database, leagueId: string): Promise<SeasonBanner[]> {
  return queryRows(
    database,
    `SELECT year, status = 'complete' AS is_complete,
       (SELECT summary FROM team_summaries WHERE team_id = champion_team_id) AS champion,
       (SELECT summary FROM team_summaries WHERE team_id = runner_up_team_id) AS runner_up
     FROM seasons WHERE league_id = $1
     UNION ALL
     SELECT year, true,
       ${selectHolder('champion_manager_id', 'champion_name')}, ${selectHolder('runner_up_manager_id', 'runner_up_name')}
     FROM visible_manual_seasons WHERE league_id = $1
     ORDER BY year DESC`,
    [leagueId],
  );
}

function listTeamSeasons(database: Database, leagueId: string): Promise<TeamSeason[]> {
  return queryRows(
    database,
    `WITH league_seasons AS MATERIALIZED (
       SELECT id, year, status = 'complete' OR last_final_week >= last_regular_week AS is_regular_season_over,
         ARRAY(
           SELECT unnest(ARRAY[home_team_id, away_team_id]) FROM matchups WHERE season_id = seasons.id AND kind = 'playoff'
           UNION SELECT unnest(ARRAY[home_team_id, away_team_id]) FROM playoff_games WHERE season_id = seasons.id
           EXCEPT SELECT NULL
         ) AS playoff_team_ids,
         ARRAY(
           SELECT unnest(ARRAY(
             SELECT DISTINCT unnest(ARRAY[from_team_id, to_team_id]) FROM transaction_assets WHERE transaction_id = transactions.id))
           FROM transactions WHERE season_id = seasons.id AND type = 'trade'
         ) AS trading_team_ids
       FROM seasons WHERE league_id = $1
     )
     SELECT (SELECT summary FROM team_summaries WHERE team_id = teams.id) AS team, season_id, year,
       wins, losses, ties, points_for, standing_rank, final_rank, is_regular_season_over,
       CASE WHEN is_regular_season_over AND playoff_team_ids <> '{}' THEN teams.id = ANY(playoff_team_ids) END AS is_playoff_team,
       cardinality(array_positions(trading_team_ids, teams.id)) AS trade_count
     FROM league_seasons JOIN teams ON teams.season_id = league_seasons.id
     ORDER BY year, standing_rank`,
    [leagueId],
  );
}

function listMatchups(database: Database, leagueId: string): Promise<StoredMatchup[]> {
  return queryRows(
    database,
    `SELECT ${MATCHUP_COLUMNS} FROM seasons JOIN matchups ON matchups.season_id = seasons.id
     WHERE league_id = $1 ORDER BY year, week, matchups.id`,
    [leagueId],
  );
}

export async function loadLeagueHistory(database: Database, leagueId: string): Promise<LeagueHistory> {
  const managers = await queryColumn<ManagerSummary>(
    database,
    'SELECT summary FROM manager_summaries WHERE league_id = $1 ORDER BY manager_id',
    [leagueId],
  );
  const banners = await listBanners(database, leagueId);
  const teamSeasons = await listTeamSeasons(database, leagueId);
  const matchups = await listMatchups(database, leagueId);
  const teams = teamSeasons.map(({ team }) => team);
  return { managers, banners, teamSeasons, matchups, games: listTeamGames(matchups, teams) };
}
