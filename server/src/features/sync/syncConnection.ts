import type { Context } from '../../context';
import { getAdapter } from '../../platforms/platformAdapter';
import type { Connection } from './connectionQueries';
import { needsFetch } from './refetchPolicy';
import { listStoredImports } from './seasonImportQueries';
import { describeFailure, type ConnectionResult, type SeasonResult } from './syncOutcome';
import { syncSeason } from './syncSeason';

/** Syncs a connection's seasons concurrently, starting each one as soon as the platform lists it. */
export async function syncConnection(context: Context, connection: Connection): Promise<ConnectionResult> {
  const storedImports = await listStoredImports(context.pool, connection.id);
  const seasonResults: (SeasonResult | Promise<SeasonResult>)[] = [];
  let listingFailure: ConnectionResult['listingFailure'] = null;

  try {
    const adapter = getAdapter(context.adapters, connection.platform);
    const access = { credentials: null, signal: context.shutdownSignal };
    for await (const season of adapter.listSeasons(access, connection.externalLeagueId, storedImports)) {
      const { year } = season;
      if (year >= connection.firstYear && year <= (connection.lastYear ?? year)) {
        const stored = storedImports.find(storedImport => storedImport.year === year);
        const isCurrentSeason = connection.isPrimary && seasonResults.length === 0;
        seasonResults.push(
          needsFetch(stored)
            ? syncSeason(context, { connection, season, stored, isCurrentSeason })
            : { year, failure: null },
        );
      }
      if (year <= connection.firstYear) break;
    }
  } catch (error) {
    listingFailure = describeFailure(context, error);
  }

  return { isPrimary: connection.isPrimary, listingFailure, seasons: await Promise.all(seasonResults) };
}
