import { pick, uniq } from 'es-toolkit';
import type { PoolClient } from 'pg';
import { insertRows, upsertRows } from '../../database/bulkWrite';
import { executeStatement, queryRow, queryRows } from '../../database/query';
import type { SeasonData, TeamData } from '../../platforms/seasonData';
import { calculateStandings } from '../rankings/standings';
import type { ImportTarget } from './importSeason';
import { applyManagerEdits } from './managers';
import type { SeasonIds } from './seasonIds';

const SETTING_NAMES = [
  'status',
  'format',
  'coverage',
  'scoring',
  'rosterSlots',
  'lastRegularWeek',
  'weeksTotal',
  'lastFinalWeek',
  'playoffTeamCount',
  'hasMedianGames',
  'isBestBall',
] as const;

/** Returns the season's id. */
export async function storeSeasonSettings(
  transaction: PoolClient,
  target: ImportTarget,
  season: SeasonData,
): Promise<string> {
  const { leagueId, connectionId, year, externalSeasonId } = target;
  const row = {
    leagueId,
    connectionId,
    year,
    externalSeasonId,
    needsRecalculation: true,
    ...pick(season, SETTING_NAMES),
  };
  await upsertRows(transaction, 'seasons', ['league_id', 'year'], [row]);
  const { id } = await queryRow<{ id: string }>(
    transaction,
    'SELECT id FROM seasons WHERE league_id = $1 AND year = $2',
    [leagueId, year],
  );
  return id;
}

/** Returns the team id for each external team id. */
export async function storeTeams(
  transaction: PoolClient,
  seasonId: string,
  season: SeasonData,
  managerIds: Map<string, string>,
): Promise<Map<string, string>> {
  const rows = calculateStandings(season).map(({ team, record, standingRank }) => ({
    seasonId,
    externalTeamId: team.id,
    managerId: managerIds.get(team.id),
    platformManagerId: managerIds.get(team.id),
    ownerName: team.owner?.name ?? null,
    standingRank,
    ...pick(team, ['name', 'avatarUrl', 'division']),
    ...record,
  }));
  await upsertRows(transaction, 'teams', ['season_id', 'external_team_id'], rows);
  await applyManagerEdits(transaction, [seasonId]);

  const teams = await queryRows<{ id: string; externalTeamId: string }>(
    transaction,
    'SELECT id, external_team_id FROM teams WHERE season_id = $1',
    [seasonId],
  );
  return new Map(teams.map(team => [team.externalTeamId, team.id]));
}

/** Stores the champion, the runner-up and the final ranks. An unknown one keeps its stored value. */
export async function storeChampion(
  transaction: PoolClient,
  ids: SeasonIds,
  season: SeasonData,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE seasons
     SET champion_team_id = coalesce($2, champion_team_id), runner_up_team_id = coalesce($3, runner_up_team_id)
     WHERE id = $1 AND NOT is_champion_overridden`,
    [ids.seasonId, ids.findTeamId(season.championTeamId), ids.findTeamId(season.runnerUpTeamId)],
  );
  const rankedTeams = season.teams.filter(team => team.finalRank !== null);
  await executeStatement(
    transaction,
    `UPDATE teams SET final_rank = ranks.final_rank
     FROM unnest($1::uuid[], $2::integer[]) AS ranks (team_id, final_rank)
     WHERE teams.id = ranks.team_id`,
    [rankedTeams.map(team => ids.getTeamId(team.id)), rankedTeams.map(team => team.finalRank)],
  );
}

export async function storeRosters(
  transaction: PoolClient,
  ids: SeasonIds,
  teams: TeamData[],
): Promise<void> {
  const { seasonId } = ids;
  const rows = teams.flatMap(team =>
    uniq(team.playerIds.map(ids.getPlayerId)).map(playerId => ({
      seasonId,
      teamId: ids.getTeamId(team.id),
      playerId,
    })),
  );
  if (rows.length === 0) return;
  await executeStatement(transaction, 'DELETE FROM roster_players WHERE season_id = $1', [seasonId]);
  await insertRows(transaction, 'roster_players', rows);
}
