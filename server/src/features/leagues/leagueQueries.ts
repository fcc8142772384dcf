import type {
  League,
  LeagueCard,
  LeagueManager,
  ListedLeague,
  SeasonSummary,
} from '@rafters/contracts/leagues';
import { SYNC_COOLDOWN_MINUTES } from '@rafters/contracts/sync';
import type { Context } from '../../context';
import { prepareStatement, queryOptionalRow, queryRows, type Database } from '../../database/query';
import { requireFound } from '../../http/apiError';
import { signAvatar } from '../account/avatars';
import type { LeagueAccess } from './access';
import { listMembers, listSupporterUserIds } from './membershipQueries';

type MembershipKey = Pick<LeagueAccess, 'leagueId' | 'userId'>;

const CARD_COLUMNS = `
    leagues.id, leagues.name, leagues.avatar_url, leagues.sync_state, leagues.sync_error,
    leagues.sync_error_code, leagues.last_synced_at, league_roles.role, league_roles.manager_id, newest_season.year,
    (SELECT platform FROM platform_connections WHERE league_id = leagues.id AND is_primary),
    (SELECT json_build_object(
       'wins', wins, 'losses', losses, 'ties', ties, 'standingRank', standing_rank, 'playoffOdds', playoff_odds,
       'powerRank', (SELECT rank FROM power_rankings WHERE team_id = teams.id))
     FROM teams WHERE season_id = newest_season.id AND manager_id = league_roles.manager_id LIMIT 1) AS own_team`;

const FROM_USER_LEAGUES = `
  FROM league_roles
  JOIN leagues ON leagues.id = league_roles.league_id
  LEFT JOIN LATERAL (
    SELECT id, year FROM seasons WHERE league_id = leagues.id ORDER BY year DESC LIMIT 1
  ) AS newest_season ON true
  WHERE league_roles.user_id = $1`;

export function listLeagueCards(database: Database, userId: string, now: Date): Promise<ListedLeague[]> {
  return queryRows(
    database,
    `SELECT ${CARD_COLUMNS}, CASE WHEN role <> 'guest' THEN get_pending_picks(leagues.id, $1, $2) END AS pending_picks
     ${FROM_USER_LEAGUES}
     ORDER BY newest_season.year DESC, league_roles.joined_at, leagues.id`,
    [userId, now],
  );
}

export async function getLeagueCard(
  database: Database,
  { leagueId, userId }: MembershipKey,
): Promise<LeagueCard> {
  const card = await queryOptionalRow<LeagueCard>(
    database,
    prepareStatement(`SELECT ${CARD_COLUMNS} ${FROM_USER_LEAGUES} AND leagues.id = $2`),
    [userId, leagueId],
  );
  return requireFound(card, 'league');
}

export async function getLeague(context: Context, membership: MembershipKey): Promise<League> {
  const { pool, clock } = context;
  const { leagueId } = membership;
  const [card, memberFields, seasons, managers, members, supporterUserIds] = await Promise.all([
    getLeagueCard(pool, membership),
    getMemberOnlyFields(pool, leagueId),
    listSeasonSummaries(pool, leagueId),
    listManagers(pool, leagueId),
    listMembers(pool, leagueId),
    listSupporterUserIds(pool, leagueId, clock.getNow()),
  ]);
  return {
    ...card,
    ...memberFields,
    seasons,
    managers,
    supporterUserIds,
    members: members.map(member => signAvatar(context, member)),
  };
}

/** Returns the managers who have had a team, current ones first. */
export function listManagers(database: Database, leagueId: string): Promise<LeagueManager[]> {
  return queryRows(
    database,
    `SELECT id AS manager_id, team_name AS name, owner_name, avatar_url, color_index, first_year, last_year
     FROM managers WHERE league_id = $1 AND last_year IS NOT NULL
     ORDER BY last_year DESC, lower(team_name), id`,
    [leagueId],
  );
}

export async function getMemberOnlyFields(
  database: Database,
  leagueId: string,
): Promise<Pick<League, 'inviteCode' | 'syncAvailableAt'>> {
  const fields = await queryOptionalRow<League>(
    database,
    `SELECT invite_code, sync_started_at + make_interval(mins => $2) AS sync_available_at
     FROM leagues WHERE id = $1`,
    [leagueId, SYNC_COOLDOWN_MINUTES],
  );
  return requireFound(fields, 'league');
}

function listSeasonSummaries(database: Database, leagueId: string): Promise<SeasonSummary[]> {
  return queryRows(
    database,
    `SELECT year, status, format, coverage, weeks_total, last_final_week, champion_team_id, runner_up_team_id
     FROM seasons WHERE league_id = $1 ORDER BY year DESC`,
    [leagueId],
  );
}
