import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { ApiError } from '../../http/apiError';
import { applyManagerEdits } from '../importer/managers';
import { listSeasons } from '../leagues/seasonQueries';
import { editLeagueHistory } from '../sync/historyEdit';
import { findClaimWithoutTeams, findDoubledManager } from './queries';

/** Applies a merge or an assignment to every season, and rolls it back with a 409 if the result is inconsistent. */
export function editManagers(
  context: Context,
  leagueId: string,
  storeEdit: (transaction: PoolClient) => Promise<void>,
): Promise<void> {
  return editLeagueHistory(context, leagueId, async transaction => {
    await storeEdit(transaction);
    const seasons = await listSeasons(transaction, leagueId);
    await applyManagerEdits(
      transaction,
      seasons.map(season => season.id),
    );

    const doubled = await findDoubledManager(transaction, leagueId);
    if (doubled)
      throw new ApiError(
        409,
        'manager_has_two_teams',
        `That would give ${doubled.name} two teams in ${doubled.year}.`,
      );
    const claimed = await findClaimWithoutTeams(transaction, leagueId);
    if (claimed)
      throw new ApiError(
        409,
        'manager_is_claimed',
        `A member has claimed ${claimed.name}. Release that claim first.`,
      );
  });
}
