import { runInTransaction } from '../../database/transaction';
import type { Feature } from '../../feature';
import { attachAcquisitions } from './acquisitions';
import { listRosterAdditions, listWeeklyRosters, replaceStints } from './queries';
import { calculateStints } from './stints';

export const stintsFeature: Feature = {
  async recalculateLeague({ pool }, { leagueId, changedSeasonIds }) {
    if (changedSeasonIds.length === 0) return;
    const [rosters, additions] = await Promise.all([
      listWeeklyRosters(pool, leagueId),
      listRosterAdditions(pool, leagueId),
    ]);
    const stints = attachAcquisitions(calculateStints(rosters), additions);
    await runInTransaction(pool, transaction => replaceStints(transaction, leagueId, stints));
  },
};
