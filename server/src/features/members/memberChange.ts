import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import { differenceBy } from 'es-toolkit';
import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { listMembers } from '../leagues/membershipQueries';
import { lockLeague, type LockedLeague } from './queries';

/** Commits `applyChange`, tells the league, and takes everyone who is no longer a member out of its socket room. */
export async function changeMembers(
  { pool, realtime }: Context,
  leagueId: string,
  applyChange: (transaction: PoolClient, league: LockedLeague) => Promise<void>,
): Promise<void> {
  const formerMembers = await runInTransaction(pool, async transaction => {
    const league = await lockLeague(transaction, leagueId);
    const previousMembers = await listMembers(transaction, leagueId);
    await applyChange(transaction, league);
    return differenceBy(previousMembers, await listMembers(transaction, leagueId), member => member.userId);
  });

  realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
  for (const { userId } of formerMembers) realtime.removeUserFromLeagueRoom(userId, leagueId);
}
