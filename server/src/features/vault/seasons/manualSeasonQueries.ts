import type { ManualRecord, ManualSeason } from '@rafters/contracts/vault';
import type { ManualSeasonInput } from '@rafters/contracts/vaultEdits';
import { insertRows } from '../../../database/bulkWrite';
import {
  executeStatement,
  queryColumn,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../../database/query';

/** Returns the SQL for a `Holder`: the manager in `managerIdColumn`, after merges, or else the name in `nameColumn`. */
export function selectHolder(managerIdColumn: string, nameColumn: string): string {
  return `coalesce(
    (SELECT summary FROM manager_summaries
     WHERE manager_summaries.manager_id = resolve_manager_id(${managerIdColumn})),
    json_build_object('managerId', NULL, 'name', ${nameColumn}, 'avatarUrl', NULL))`;
}

export function listManualRecords(database: Database, leagueId: string): Promise<ManualRecord[]> {
  return queryRows(
    database,
    `SELECT record_key, year, value, ${selectHolder('manual_records.manager_id', 'holder_name')} AS holder
     FROM manual_records JOIN visible_manual_seasons USING (league_id, year)
     WHERE league_id = $1 ORDER BY year, record_key`,
    [leagueId],
  );
}

export async function findManualSeason(
  database: Database,
  leagueId: string,
  year: number,
): Promise<ManualSeason | null> {
  const season = await queryOptionalRow<Omit<ManualSeason, 'records'>>(
    database,
    `SELECT true AS is_manual, year, ${selectHolder('champion_manager_id', 'champion_name')} AS champion,
       ${selectHolder('runner_up_manager_id', 'runner_up_name')} AS runner_up
     FROM visible_manual_seasons WHERE league_id = $1 AND year = $2`,
    [leagueId, year],
  );
  if (!season) return null;
  const records = await listManualRecords(database, leagueId);
  return { ...season, records: records.filter(record => record.year === year) };
}

/** Returns the years of the imported and the typed-in seasons. */
export function listSeasonYears(database: Database, leagueId: string): Promise<number[]> {
  return queryColumn(
    database,
    'SELECT year FROM seasons WHERE league_id = $1 UNION SELECT year FROM manual_seasons WHERE league_id = $1',
    [leagueId],
  );
}

export async function insertManualSeason(
  transaction: Database,
  leagueId: string,
  { year, champion, runnerUp, records }: ManualSeasonInput,
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO manual_seasons (league_id, year, champion_manager_id, champion_name, runner_up_manager_id, runner_up_name)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [leagueId, year, champion.managerId, champion.name, runnerUp.managerId, runnerUp.name],
  );
  await insertRows(
    transaction,
    'manual_records',
    records.map(({ holder, ...record }) => ({
      leagueId,
      year,
      managerId: holder.managerId,
      holderName: holder.name,
      ...record,
    })),
  );
}

/** Returns whether the season existed. */
export async function deleteManualSeason(
  database: Database,
  leagueId: string,
  year: number,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM manual_seasons WHERE league_id = $1 AND year = $2',
    [leagueId, year],
  );
  return rowCount > 0;
}
