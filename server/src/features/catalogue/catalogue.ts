import { subHours } from 'date-fns/subHours';
import type { Context } from '../../context';
import { PlatformError } from '../../platforms/platformError';
import { downloadIfStale, findDownloadTime } from './downloads';
import { upsertPlayers } from './queries';

const DOWNLOAD_NAME = 'players';
/** The response is 15 MB, and Sleeper asks for at most one request a day. */
const REFRESH_INTERVAL_HOURS = 24;

/** Refreshes the player catalogue if it is stale. A platform failure is tolerated once any catalogue is stored. */
export async function refreshCatalogue(context: Context): Promise<void> {
  const { pool, clock, nflData, logger, shutdownSignal } = context;
  try {
    await downloadIfStale(
      context,
      DOWNLOAD_NAME,
      subHours(clock.getNow(), REFRESH_INTERVAL_HOURS),
      async transaction => {
        await upsertPlayers(transaction, nflData.platform, await nflData.fetchPlayers(shutdownSignal));
      },
    );
  } catch (error) {
    if (!(error instanceof PlatformError) || !(await findDownloadTime(pool, DOWNLOAD_NAME))) throw error;
    logger.warn({ err: error }, 'Refreshing the player catalogue failed');
  }
}
