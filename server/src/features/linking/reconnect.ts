import type { ReconnectRequest } from '@rafters/contracts/platformSignIn';
import { CREDENTIALS_EXPIRED } from '@rafters/contracts/sync';
import type { Context } from '../../context';
import { requireFound } from '../../http/apiError';
import { assertCommissioner, type LeagueAccess } from '../leagues/access';
import { getLeagueCard } from '../leagues/leagueQueries';
import { listConnections } from '../sync/connectionQueries';
import { markPartialSeasonsForRefetch } from '../sync/seasonImportQueries';
import { changeConnections } from './connectionChange';
import { attachSignIn } from './credentialQueries';
import { createLookupAccess } from './credentials';
import { SEARCH_LIMIT } from './limits';

/**
 * Replaces a connection's credentials with ones that can read its league, and starts a sync. Any member may replace expired
 * credentials, so that a league does not wait for an absent commissioner.
 */
export async function reconnectLeague(
  context: Context,
  leagueAccess: LeagueAccess,
  { signInId, connectionId }: ReconnectRequest,
): Promise<void> {
  const { pool, adapters, rateLimiter } = context;
  const { leagueId, userId } = leagueAccess;
  const { syncErrorCode } = await getLeagueCard(pool, leagueAccess);
  if (connectionId || syncErrorCode !== CREDENTIALS_EXPIRED) assertCommissioner(leagueAccess);

  const syncedConnections = (await listConnections(pool, leagueId)).filter(({ isComplete }) => !isComplete);
  const { id, platform, externalLeagueId } = requireFound(
    syncedConnections.find(connection =>
      connectionId ? connection.id === connectionId : connection.isPrimary,
    ),
    'connection',
  );
  await rateLimiter.countAttempt(SEARCH_LIMIT, userId);
  const access = await createLookupAccess(context, userId, { platform, signInId });
  await adapters[platform].getLeague(access, externalLeagueId);

  await changeConnections(context, leagueId, async transaction => {
    await attachSignIn(transaction, signInId, id);
    await markPartialSeasonsForRefetch(transaction, id);
  });
}
