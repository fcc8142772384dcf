import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import type { PowerMetrics } from '@rafters/contracts/rankings';
import { groupBy } from 'es-toolkit';
import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { upsertRows } from '../../database/bulkWrite';
import { acquireTransactionLock } from '../../database/locks';
import { runInTransaction } from '../../database/transaction';
import type { LeagueChange } from '../../feature';
import { listSeasons } from '../leagues/seasonQueries';
import { calculatePowerRankings } from './powerRankings';
import { getWeights, listRegularSeasonScores, updateWeights } from './queries';

async function storePowerRankings(
  transaction: PoolClient,
  leagueId: string,
  seasonIds: string[],
): Promise<void> {
  // Without the lock, a sync could overwrite the result of a simultaneous weight change with the old weights.
  await acquireTransactionLock(transaction, `rankings:${leagueId}`);
  const weights = await getWeights(transaction, leagueId);
  const scores = await listRegularSeasonScores(transaction, seasonIds);
  const rankings = Object.values(groupBy(scores, score => score.seasonId)).flatMap(seasonScores =>
    calculatePowerRankings(seasonScores, weights),
  );
  await upsertRows(transaction, 'power_rankings', ['team_id'], rankings);
}

export function recalculateChangedRankings(
  { pool }: Context,
  { leagueId, changedSeasonIds }: LeagueChange,
): Promise<void> {
  return runInTransaction(pool, transaction => storePowerRankings(transaction, leagueId, changedSeasonIds));
}

/** Stores `weights` and recalculates every season with them. */
export async function saveWeights(
  { pool, realtime }: Context,
  leagueId: string,
  weights: PowerMetrics,
): Promise<void> {
  await runInTransaction(pool, async transaction => {
    await updateWeights(transaction, leagueId, weights);
    const seasons = await listSeasons(transaction, leagueId);
    await storePowerRankings(
      transaction,
      leagueId,
      seasons.map(season => season.id),
    );
  });
  realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
}
