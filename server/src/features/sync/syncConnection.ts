import type { Context } from '../../context';
import { decryptCredentials } from '../linking/credentials';
import { markConnectionComplete, type Connection } from './connectionQueries';
import { needsFetch } from './refetchPolicy';
import { listStoredImports, markImportWaiting } from './seasonImportQueries';
import { describeFailure, type ConnectionResult, type SeasonResult } from './syncOutcome';
import { syncSeason } from './syncSeason';

/** Syncs a connection's seasons concurrently, starting each one as soon as the platform lists it. */
async function syncSeasons(context: Context, connection: Connection): Promise<ConnectionResult> {
  const { leagueId, platform } = connection;
  const storedImports = await listStoredImports(context.pool, connection.id);
  const seasonResults: (SeasonResult | Promise<SeasonResult>)[] = [];
  let listingFailure: ConnectionResult['listingFailure'] = null;

  try {
    const adapter = context.adapters[platform];
    const access = {
      credentials: decryptCredentials(context, connection.encryptedCredentials),
      signal: context.shutdownSignal,
      now: context.clock.getNow(),
      isInteractive: false,
    };
    for await (const season of adapter.listSeasons(access, connection.externalLeagueId, storedImports)) {
      const { year, externalSeasonId } = season;
      const stored = storedImports.find(storedImport => storedImport.year === year);
      const isInRange = year >= connection.firstYear && year <= (connection.lastYear ?? year);
      if (isInRange && needsFetch(stored)) {
        const target = { leagueId, connectionId: connection.id, platform, year, externalSeasonId };
        const isCurrentSeason = connection.isPrimary && seasonResults.length === 0;
        // Awaiting this here makes the downloads start in order, newest first.
        await markImportWaiting(context.pool, target);
        seasonResults.push(syncSeason(context, { target, season, stored, isCurrentSeason }));
      } else if (isInRange) {
        seasonResults.push({ year, failure: null });
      }
      if (year <= connection.firstYear) break;
    }
  } catch (error) {
    listingFailure = describeFailure(context, error);
  }

  return { connection, listingFailure, seasons: await Promise.all(seasonResults) };
}

/** A connection for earlier seasons is synced until all its seasons are final, and then never again. */
export async function syncConnection(context: Context, connection: Connection): Promise<ConnectionResult> {
  if (connection.isComplete) return { connection, listingFailure: null, seasons: [] };

  const result = await syncSeasons(context, connection);
  if (!connection.isPrimary && result.listingFailure === null) {
    const storedImports = await listStoredImports(context.pool, connection.id);
    if (!storedImports.some(needsFetch)) await markConnectionComplete(context.pool, connection.id);
  }
  return result;
}
