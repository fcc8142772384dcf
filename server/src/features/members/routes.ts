import {
  commissionerTransferSchema,
  isSameLeagueName,
  leagueDeletionSchema,
} from '@rafters/contracts/members';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { ApiError } from '../../http/apiError';
import { requireCommissioner } from '../../http/authorization';
import { parseId, parseInput } from '../../http/input';
import { changeMembers } from './memberChange';
import {
  deleteLeague,
  deleteMembership,
  releaseClaim,
  replaceInviteCode,
  transferCommissionerRole,
  type LockedLeague,
} from './queries';

function assertNotCommissioner(league: LockedLeague, userId: string): void {
  if (league.commissionerUserId !== userId) return;
  throw new ApiError(409, 'commissioner_cannot_leave', 'Hand the league over before you leave it.');
}

export function registerRoutes(routers: Routers, context: Context): void {
  routers.guest.delete('/membership', async (_request, response) => {
    const { leagueId, userId } = response.locals.access;
    await changeMembers(context, leagueId, async (transaction, league) => {
      assertNotCommissioner(league, userId);
      await deleteMembership(transaction, leagueId, userId);
    });
    response.sendStatus(204);
  });

  routers.member.delete('/members/:userId', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    const userId = parseId(request.params.userId, 'member');
    await changeMembers(context, leagueId, async (transaction, league) => {
      assertNotCommissioner(league, userId);
      await deleteMembership(transaction, leagueId, userId);
      await replaceInviteCode(transaction, leagueId);
    });
    response.sendStatus(204);
  });

  routers.member.delete('/members/:userId/claim', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    const userId = parseId(request.params.userId, 'member');
    await changeMembers(context, leagueId, transaction => releaseClaim(transaction, leagueId, userId));
    response.sendStatus(204);
  });

  routers.member.post('/invite-code', requireCommissioner, async (_request, response) => {
    const { leagueId } = response.locals.access;
    await changeMembers(context, leagueId, transaction => replaceInviteCode(transaction, leagueId));
    response.sendStatus(204);
  });

  routers.member.put('/commissioner', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    const { userId } = parseInput(commissionerTransferSchema, request.body);
    await changeMembers(context, leagueId, transaction =>
      transferCommissionerRole(transaction, leagueId, userId),
    );
    response.sendStatus(204);
  });

  routers.member.delete('/', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    const { leagueName } = parseInput(leagueDeletionSchema, request.body);
    await changeMembers(context, leagueId, async (transaction, league) => {
      if (!isSameLeagueName(leagueName, league.name))
        throw new ApiError(400, 'league_name_mismatch', "That isn't the league's name.");
      await deleteLeague(transaction, leagueId);
    });
    response.sendStatus(204);
  });
}
