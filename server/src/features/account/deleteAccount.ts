import type { User } from '@rafters/contracts/auth';
import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { executeStatement } from '../../database/query';
import { runInTransaction } from '../../database/transaction';
import { listMemberLeagueIds } from '../leagues/access';
import { listMembers } from '../leagues/membershipQueries';
import { deleteLeague, lockLeague, transferCommissionerRole } from '../members/queries';
import { revokeSocialAuthorizations } from '../socialLogin/identities';

/** If the user is the league's commissioner, passes the role to its earliest member, or deletes a league without one. */
async function resignFromLeague(transaction: PoolClient, leagueId: string, userId: string): Promise<void> {
  const { commissionerUserId } = await lockLeague(transaction, leagueId);
  if (commissionerUserId !== userId) return;
  const successor = (await listMembers(transaction, leagueId)).find(member => member.userId !== userId);
  if (successor) await transferCommissionerRole(transaction, leagueId, successor.userId);
  else await deleteLeague(transaction, leagueId);
}

/** Deletes the user at once. Foreign keys remove their content. */
export async function deleteAccount(context: Context, user: User): Promise<void> {
  const { pool, realtime } = context;
  await revokeSocialAuthorizations(context, user.id);
  const leagueIds = await listMemberLeagueIds(pool, user.id);
  await runInTransaction(pool, async transaction => {
    // A fixed lock order prevents a deadlock between two deletions.
    for (const leagueId of leagueIds.toSorted()) await resignFromLeague(transaction, leagueId, user.id);
    await executeStatement(transaction, 'DELETE FROM sign_in_codes WHERE email = $1', [user.email]);
    await executeStatement(transaction, 'DELETE FROM rate_limits WHERE strpos(key, $1) > 0', [user.id]);
    await executeStatement(transaction, 'DELETE FROM users WHERE id = $1', [user.id]);
  });

  realtime.disconnectUser(user.id);
  for (const leagueId of leagueIds) realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId }, [user.id]);
}
