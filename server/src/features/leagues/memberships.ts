import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../database/query';
import { ApiError, requireFound } from '../../http/apiError';
import type { RateLimit } from '../../http/rateLimiter';
import type { LeagueAccess } from './access';
import {
  bindManager,
  findLeagueIdByInviteCode,
  insertMembership,
  listClaimableTeams,
} from './membershipQueries';

const FAILED_INVITE_LIMIT: RateLimit = {
  name: 'failed-invite-code',
  maxCount: 10,
  windowSeconds: 3600,
  reason: 'Too many wrong invite codes.',
};

/** Makes the user a guest of the league with `inviteCode`, unless they already belong to it. Returns the league's id. */
export async function joinLeague(
  { pool, clock, rateLimiter }: Context,
  userId: string,
  inviteCode: string,
): Promise<string> {
  await rateLimiter.countAttempt(FAILED_INVITE_LIMIT, userId);
  const leagueId = await findLeagueIdByInviteCode(pool, inviteCode);
  if (!leagueId) {
    throw new ApiError(
      404,
      'invite_code_not_found',
      'No league has that invite code. Ask your commissioner for the current one.',
    );
  }
  await rateLimiter.refundAttempt(FAILED_INVITE_LIMIT, userId);
  await insertMembership(pool, leagueId, userId, clock.getNow());
  return leagueId;
}

/** Binds the user to the manager of `teamId`. Repeating a successful claim succeeds. */
export async function claimTeam(
  { pool, realtime }: Context,
  { leagueId, userId }: LeagueAccess,
  teamId: string,
): Promise<void> {
  const teams = await listClaimableTeams(pool, leagueId);
  const { managerId } = requireFound(
    teams.find(team => team.id === teamId),
    'team',
  );

  const isBound = await bindManager(pool, leagueId, userId, managerId).catch(error => {
    if (!isConstraintViolation(error, 'memberships_one_user_per_manager')) throw error;
    throw new ApiError(409, 'team_already_claimed', 'Team already claimed');
  });
  if (!isBound) {
    throw new ApiError(
      409,
      'other_team_claimed',
      'You already have a team in this league. The commissioner can release it.',
    );
  }

  realtime.addUserToLeagueRoom(userId, leagueId);
  realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
}
