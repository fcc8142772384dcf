import { hash } from 'node:crypto';
import { noop, throttle } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../../context';
import type { PlatformSeason } from '../../platforms/platformAdapter';
import { createPlatformError } from '../../platforms/platformError';
import { seasonDataSchema, type SeasonData } from '../../platforms/seasonData';
import { importSeason, type ImportTarget } from '../importer/importSeason';
import { updateCurrentSeasonDetails } from './connectionQueries';
import {
  markImported,
  markImportFailed,
  updateImportProgress,
  type StoredImport,
} from './seasonImportQueries';
import { describeFailure, type SeasonResult } from './syncOutcome';

const PROGRESS_INTERVAL_MS = 400;

interface SeasonSync {
  target: ImportTarget;
  season: PlatformSeason;
  stored: StoredImport | undefined;
  /** The newest season of the primary connection, which gives the league its name. */
  isCurrentSeason: boolean;
}

async function fetchSeasonData(
  { pool }: Context,
  { target, season, stored }: SeasonSync,
): Promise<SeasonData> {
  const fetchedData = await season.fetchData({
    storedState: stored && !stored.needsRefetch ? stored.seasonState : null,
    // Progress is only for display, so a failed write is ignored.
    reportProgress: throttle(
      (progress: number) => void updateImportProgress(pool, target, progress).catch(noop),
      PROGRESS_INTERVAL_MS,
      { edges: ['leading'] },
    ),
  });
  const result = seasonDataSchema.safeParse(fetchedData);
  if (result.success) return result.data;
  throw createPlatformError(target.platform, 'platform_malformed_response', z.prettifyError(result.error));
}

/** Fetches and imports one waiting season, and records the outcome in `season_imports`. It never rejects. */
export async function syncSeason(context: Context, seasonSync: SeasonSync): Promise<SeasonResult> {
  const { pool, clock } = context;
  const { target, stored } = seasonSync;
  const { year } = target;

  try {
    const seasonData = await fetchSeasonData(context, seasonSync);
    const contentHash = hash('sha256', JSON.stringify(seasonData));
    if (contentHash !== stored?.contentHash) await importSeason(pool, target, seasonData);
    if (seasonSync.isCurrentSeason) await updateCurrentSeasonDetails(pool, target, seasonData);
    await markImported(pool, target, seasonData, contentHash, clock.getNow());
    return { year, failure: null };
  } catch (error) {
    const failure = describeFailure(context, error);
    // If this write fails too, the row stays unfinished, and the next sync fetches the season again.
    await markImportFailed(pool, target, failure).catch(noop);
    return { year, failure };
  }
}
