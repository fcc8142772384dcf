import { subHours } from 'date-fns/subHours';
import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { insertRows } from '../../database/bulkWrite';
import { executeStatement, queryExists } from '../../database/query';
import type { NflWeek } from '../../platforms/nflDataSource';
import { PlatformError } from '../../platforms/platformError';
import { downloadIfStale } from '../catalogue/downloads';
import { getPlayerIdsByExternalId } from '../catalogue/queries';

/** The minimum time between requests for a data set that is missing or failed to download. */
const RETRY_INTERVAL_HOURS = 1;
const CURRENT_WEEK_MAX_AGE_HOURS = 1;

/** A data set that is stored as one row of `table`. */
export interface NflDownload {
  table: string;
  /** The columns that identify the row. */
  key: Record<string, string | number>;
  /** When a stored row is downloaded again; null for never. */
  maxAgeHours: number | null;
  /** Returns the row's other columns, or null if the source lacks the data set. */
  fetchColumns(context: Context, transaction: PoolClient): Promise<object | null>;
}

/** Replaces the source's ids with player ids, and drops the entries that are not players, such as team totals. */
async function translateIds<Value>(
  { nflData }: Context,
  transaction: PoolClient,
  valuesByExternalId: Record<string, Value>,
): Promise<Record<string, Value | undefined>> {
  const ids = await getPlayerIdsByExternalId(transaction, nflData.platform, Object.keys(valuesByExternalId));
  return Object.fromEntries(
    [...ids].map(([externalId, playerId]) => [playerId, valuesByExternalId[externalId]]),
  );
}

export const CURRENT_WEEK_DOWNLOAD: NflDownload = {
  table: 'nfl_state',
  key: {},
  maxAgeHours: CURRENT_WEEK_MAX_AGE_HOURS,
  fetchColumns: ({ nflData, shutdownSignal }) => nflData.fetchCurrentWeek(shutdownSignal),
};

export function createWeekDownload(
  kind: 'stats' | 'projections',
  { year, week }: NflWeek,
  maxAgeHours: number | null,
): NflDownload {
  return {
    table: 'nfl_weekly_lines',
    key: { kind, year, week },
    maxAgeHours,
    async fetchColumns(context, transaction) {
      const { nflData, shutdownSignal } = context;
      const statLines = await (kind === 'stats'
        ? nflData.fetchWeekStats({ year, week }, shutdownSignal)
        : nflData.fetchWeekProjections({ year, week }, shutdownSignal));
      return statLines && { statLines: await translateIds(context, transaction, statLines) };
    },
  };
}

export function createSeasonProjectionsDownload(year: number, maxAgeHours: number | null): NflDownload {
  return {
    table: 'nfl_season_projections',
    key: { year },
    maxAgeHours,
    async fetchColumns(context, transaction) {
      const projections = await context.nflData.fetchSeasonProjections(year, context.shutdownSignal);
      if (!projections) return null;
      return {
        statLines: await translateIds(context, transaction, projections.statLines),
        draftPositions: await translateIds(context, transaction, projections.draftPositions),
        modifiedAt: projections.modifiedAt,
      };
    },
  };
}

type DownloadOutcome = 'stored' | 'unchanged' | 'unreachable';

async function runDownload(context: Context, download: NflDownload): Promise<DownloadOutcome> {
  const { pool, clock, logger, shutdownSignal } = context;
  const { table, key } = download;
  const keyValues = Object.values(key);
  const conditions = Object.keys(key).map((column, index) => `${column} = $${index + 1}`);
  const rowFilter = `FROM ${table} WHERE ${conditions.join(' AND ') || 'true'}`;
  const name = [table, ...keyValues].join('/');

  const isStored = await queryExists(pool, `SELECT ${rowFilter}`, keyValues);
  const maxAgeHours = isStored ? download.maxAgeHours : RETRY_INTERVAL_HOURS;
  let outcome: DownloadOutcome = 'unchanged';
  if (maxAgeHours === null) return outcome;

  await downloadIfStale(context, name, subHours(clock.getNow(), maxAgeHours), async transaction => {
    try {
      const columns = await download.fetchColumns(context, transaction);
      if (!columns) return;
      await executeStatement(transaction, `DELETE ${rowFilter}`, keyValues);
      await insertRows(transaction, table, [{ ...key, ...columns }]);
      outcome = 'stored';
    } catch (error) {
      if (!(error instanceof PlatformError) || shutdownSignal.aborted) throw error;
      // Returning normally records the attempt, so that other leagues do not repeat it.
      logger.warn({ err: error, download: name }, 'Downloading NFL data failed');
      if (error.code !== 'platform_malformed_response') outcome = 'unreachable';
    }
  });
  return outcome;
}

/**
 * Runs the due `downloads` of one endpoint in order, and stops if the endpoint is unreachable. A failure or an empty response
 * keeps the stored row. Returns whether any row was stored.
 */
export async function runDownloads(context: Context, downloads: NflDownload[]): Promise<boolean> {
  let hasNewData = false;
  for (const download of downloads) {
    const outcome = await runDownload(context, download);
    if (outcome === 'unreachable') break;
    hasNewData ||= outcome === 'stored';
  }
  return hasNewData;
}
