import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';
import type { StoredImport } from './seasonImportQueries';

const STAT_CORRECTION_DAYS = 7;

/** A season is fetched until an import has succeeded after its stat corrections. */
export function needsFetch(stored: StoredImport | undefined): boolean {
  if (!stored?.importedAt || !stored.completedAt || stored.state !== 'imported' || stored.needsRefetch)
    return true;
  // `completedAt` is when Rafters first saw the finished season. Every season's corrections are over by February.
  const nextFebruary = new Date(Date.UTC(stored.year + 1, 1, 1));
  return new Date(stored.importedAt) < min([addDays(stored.completedAt, STAT_CORRECTION_DAYS), nextFebruary]);
}
