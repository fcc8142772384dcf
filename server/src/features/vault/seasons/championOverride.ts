import type { ChampionOverride } from '@rafters/contracts/vaultEdits';
import { compact } from 'es-toolkit';
import type { PoolClient } from 'pg';
import { executeStatement, queryColumn } from '../../../database/query';
import { ApiError, createNotFoundError } from '../../../http/apiError';
import { getSeason } from '../../leagues/seasonQueries';

export async function overrideChampion(
  transaction: PoolClient,
  leagueId: string,
  year: number,
  { championTeamId, runnerUpTeamId }: ChampionOverride,
): Promise<void> {
  const season = await getSeason(transaction, leagueId, year);
  const finalistIds = compact([championTeamId, runnerUpTeamId]);
  const foundIds = await queryColumn(
    transaction,
    'SELECT id FROM teams WHERE season_id = $1 AND id = ANY($2)',
    [season.id, finalistIds],
  );
  if (foundIds.length < finalistIds.length) throw createNotFoundError('team');
  if (season.status !== 'complete')
    throw new ApiError(409, 'season_not_complete', `The ${year} season isn't over yet.`);

  // A second override keeps the finalists that the first one saved.
  await executeStatement(
    transaction,
    `INSERT INTO overridden_finalists (season_id, champion_team_id, runner_up_team_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [season.id, season.championTeamId, season.runnerUpTeamId],
  );
  await executeStatement(
    transaction,
    'UPDATE seasons SET champion_team_id = $2, runner_up_team_id = $3, is_champion_overridden = true WHERE id = $1',
    [season.id, championTeamId, runnerUpTeamId],
  );
}

/** Does nothing if the season has no override. */
export async function restoreChampion(
  transaction: PoolClient,
  leagueId: string,
  year: number,
): Promise<void> {
  const season = await getSeason(transaction, leagueId, year);
  await executeStatement(
    transaction,
    `WITH saved AS (DELETE FROM overridden_finalists WHERE season_id = $1 RETURNING *)
     UPDATE seasons
     SET champion_team_id = saved.champion_team_id, runner_up_team_id = saved.runner_up_team_id,
       is_champion_overridden = false
     FROM saved WHERE seasons.id = saved.season_id`,
    [season.id],
  );
}
