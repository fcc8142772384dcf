import { runInTransaction } from '../../database/transaction';
import type { Feature } from '../../feature';
import { listWeeklyRosters, replaceStints } from './queries';
import { calculateStints } from './stints';

export const stintsFeature: Feature = {
  async recalculateLeague({ pool }, { leagueId, changedSeasonIds }) {
    if (changedSeasonIds.length === 0) return;
    const stints = calculateStints(await listWeeklyRosters(pool, leagueId));
    await runInTransaction(pool, transaction => replaceStints(transaction, leagueId, stints));
  },
};
