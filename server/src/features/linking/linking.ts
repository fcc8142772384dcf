import type { LeagueSearch, LeagueSearchResult, LinkRequest } from '@rafters/contracts/linking';
import type { Context } from '../../context';
import { acquireTransactionLock } from '../../database/locks';
import { runInTransaction } from '../../database/transaction';
import { generateInviteCode } from '../leagues/inviteCode';
import { insertMembership } from '../leagues/membershipQueries';
import { enqueueSync } from '../sync/syncJobs';
import { attachSignIn } from './credentialQueries';
import { createLookupAccess } from './credentials';
import { LINK_LIMIT, SEARCH_LIMIT } from './limits';
import { insertConnection, insertLeague, listLinkedLeagues } from './queries';

export async function searchLeagues(
  context: Context,
  userId: string,
  search: LeagueSearch,
): Promise<LeagueSearchResult[]> {
  const { platform, query } = search;
  await context.rateLimiter.countAttempt(SEARCH_LIMIT, userId);
  const access = await createLookupAccess(context, userId, search);
  const platformLeagues = await context.adapters[platform].findLeagues(access, query);
  return Promise.all(
    platformLeagues.map(async platformLeague => {
      const linkedLeagues = await listLinkedLeagues(context.pool, userId, platform, platformLeague);
      const joinedLeague = linkedLeagues.find(league => league.role !== null);
      return {
        ...platformLeague,
        joinedLeagueId: joinedLeague?.id ?? null,
        isOnRafters: linkedLeagues.length > 0,
      };
    }),
  );
}

/**
 * Creates a league with the user as commissioner, starts its import, and returns its id. If the user is already a member
 * of a league for the same platform league, returns that id. Platform ids are public, so it never joins another user's league.
 */
export async function linkLeague(context: Context, userId: string, request: LinkRequest): Promise<string> {
  const { pool, clock, adapters, rateLimiter, realtime } = context;
  const { platform, seasonCount, signInId } = request;
  await rateLimiter.countAttempt(LINK_LIMIT, userId);
  const access = await createLookupAccess(context, userId, request);
  const platformLeague = await adapters[platform].getLeague(access, request.externalLeagueId);

  const leagueId = await runInTransaction(pool, async transaction => {
    await acquireTransactionLock(transaction, `link:${userId}`);
    const linkedLeagues = await listLinkedLeagues(transaction, userId, platform, platformLeague);
    const ownLeague = linkedLeagues.find(
      league => league.role === 'commissioner' || league.role === 'member',
    );
    if (ownLeague) return ownLeague.id;

    const now = clock.getNow();
    const newLeagueId = await insertLeague(transaction, platformLeague, userId, generateInviteCode(), now);
    const connectionId = await insertConnection(transaction, {
      leagueId: newLeagueId,
      platform,
      externalLeagueId: platformLeague.externalLeagueId,
      isPrimary: true,
      firstYear: platformLeague.year - seasonCount + 1,
      lastYear: null,
    });
    await insertMembership(transaction, newLeagueId, userId, now);
    if (signInId) await attachSignIn(transaction, signInId, connectionId);
    return newLeagueId;
  });

  realtime.addUserToLeagueRoom(userId, leagueId);
  await enqueueSync(context, { leagueId, platform });
  return leagueId;
}
