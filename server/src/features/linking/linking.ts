import type { LeagueSearch, LeagueSearchResult, LinkRequest } from '@rafters/contracts/linking';
import type { Context } from '../../context';
import { acquireTransactionLock } from '../../database/locks';
import { runInTransaction } from '../../database/transaction';
import type { RateLimit } from '../../http/rateLimiter';
import { getAdapter, type PlatformAccess } from '../../platforms/platformAdapter';
import { generateInviteCode } from '../leagues/inviteCode';
import { insertMembership } from '../leagues/membershipQueries';
import { enqueueSync } from '../sync/syncJobs';
import { insertLeague, insertPrimaryConnection, listLinkedLeagues } from './queries';

/** Below the phone's 15 s request timeout, so that the user learns that the platform is slow. */
const LOOKUP_TIMEOUT_MS = 12_000;

const LINK_LIMIT: RateLimit = {
  name: 'link',
  maxCount: 10,
  windowSeconds: 3600,
  reason: "You've linked a lot of leagues.",
};

/** Keeps one user from spending the request budget that all leagues share. */
const SEARCH_LIMIT: RateLimit = {
  name: 'league-search',
  maxCount: 30,
  windowSeconds: 600,
  reason: "That's a lot of searches.",
};

function createLookupAccess(): PlatformAccess {
  return { credentials: null, signal: AbortSignal.timeout(LOOKUP_TIMEOUT_MS) };
}

export async function searchLeagues(
  context: Context,
  userId: string,
  { platform, query }: LeagueSearch,
): Promise<LeagueSearchResult[]> {
  await context.rateLimiter.countAttempt(SEARCH_LIMIT, userId);
  const platformLeagues = await getAdapter(context.adapters, platform).findLeagues(
    createLookupAccess(),
    query,
  );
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
  const { platform, seasonCount } = request;
  await rateLimiter.countAttempt(LINK_LIMIT, userId);
  const platformLeague = await getAdapter(adapters, platform).getLeague(
    createLookupAccess(),
    request.externalLeagueId,
  );

  const leagueId = await runInTransaction(pool, async transaction => {
    await acquireTransactionLock(transaction, `link:${userId}`);
    const linkedLeagues = await listLinkedLeagues(transaction, userId, platform, platformLeague);
    const ownLeague = linkedLeagues.find(
      league => league.role === 'commissioner' || league.role === 'member',
    );
    if (ownLeague) return ownLeague.id;

    const now = clock.getNow();
    const newLeagueId = await insertLeague(transaction, platformLeague, userId, generateInviteCode(), now);
    const firstYear = platformLeague.year - seasonCount + 1;
    await insertPrimaryConnection(
      transaction,
      newLeagueId,
      platform,
      platformLeague.externalLeagueId,
      firstYear,
    );
    await insertMembership(transaction, newLeagueId, userId, now);
    return newLeagueId;
  });

  realtime.addUserToLeagueRoom(userId, leagueId);
  await enqueueSync(context, { leagueId, platform });
  return leagueId;
}
