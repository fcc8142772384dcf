import type { LeagueRole } from '@rafters/contracts/leagues';
import { prepareStatement, queryColumn, queryOptionalRow, type Database } from '../../database/query';
import { ApiError, requireFound } from '../../http/apiError';

/** A user's role in one league. Routes and socket events are authorized by it. */
export interface LeagueAccess {
  leagueId: string;
  userId: string;
  role: LeagueRole;
  /** Null for guests, and for a commissioner who has not claimed a team. */
  managerId: string | null;
}

/** Throws a 404 for a user outside the league, so that the league's existence stays private. */
export async function getLeagueAccess(
  database: Database,
  leagueId: string,
  userId: string,
): Promise<LeagueAccess> {
  const access = await queryOptionalRow<LeagueAccess>(
    database,
    prepareStatement(
      'SELECT league_id, user_id, role, manager_id FROM league_roles WHERE league_id = $1 AND user_id = $2',
    ),
    [leagueId, userId],
  );
  return requireFound(access, 'league');
}

export function listMemberLeagueIds(database: Database, userId: string): Promise<string[]> {
  return queryColumn(database, "SELECT league_id FROM league_roles WHERE user_id = $1 AND role <> 'guest'", [
    userId,
  ]);
}

export function assertMember(access: LeagueAccess): void {
  if (access.role === 'guest')
    throw new ApiError(403, 'team_not_claimed', 'Claim your team to see this league.');
}

export function assertCommissioner(access: LeagueAccess): void {
  if (access.role !== 'commissioner')
    throw new ApiError(403, 'commissioner_only', 'Only the commissioner can do that.');
}
