import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import type { ManualSeasonInput } from '@rafters/contracts/vaultEdits';
import { compact, uniq } from 'es-toolkit';
import type { PoolClient } from 'pg';
import type { Context } from '../../../context';
import { runInTransaction } from '../../../database/transaction';
import { ApiError, createNotFoundError } from '../../../http/apiError';
import { loadLeagueHistory } from '../history';
import { acquireVaultLock, storeVault } from '../recalculation';
import { listManagers } from '../rivalries/queries';
import { deleteManualSeason, insertManualSeason, listSeasonYears } from './manualSeasonQueries';

async function assertAddable(
  transaction: PoolClient,
  leagueId: string,
  { year, champion, runnerUp, records }: ManualSeasonInput,
  now: Date,
): Promise<void> {
  if ((await listSeasonYears(transaction, leagueId)).includes(year))
    throw new ApiError(409, 'season_exists', `The Vault already has the ${year} season.`);
  if (year > now.getUTCFullYear())
    throw new ApiError(400, 'invalid_input', `${year} hasn't been played yet.`);

  const holders = [champion, runnerUp, ...records.map(record => record.holder)];
  const managerIds = uniq(compact(holders.map(holder => holder.managerId)));
  const managers = await listManagers(transaction, leagueId, managerIds);
  if (managers.length < managerIds.length) throw createNotFoundError('manager');
}

/** Removes the typed-in season of `removedYear`, adds `addedSeason`, or replaces the one with the other. */
export async function editManualSeasons(
  { pool, clock, realtime }: Context,
  leagueId: string,
  { removedYear, addedSeason }: { removedYear?: number; addedSeason?: ManualSeasonInput },
): Promise<void> {
  await runInTransaction(pool, async transaction => {
    await acquireVaultLock(transaction, leagueId);
    if (removedYear && !(await deleteManualSeason(transaction, leagueId, removedYear)))
      throw createNotFoundError('season');
    if (addedSeason) {
      await assertAddable(transaction, leagueId, addedSeason, clock.getNow());
      await insertManualSeason(transaction, leagueId, addedSeason);
    }
    await storeVault(transaction, leagueId, await loadLeagueHistory(transaction, leagueId));
  });
  realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
}
