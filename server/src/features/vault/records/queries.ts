import type { LeagueRecord, RecordKey } from '@rafters/contracts/records';
import type { Vault } from '@rafters/contracts/vault';
import { queryOptionalRow, type Database } from '../../../database/query';

export interface VaultSummary extends Vault {
  latestWeekKey: number;
}

export function findVaultSummary(database: Database, leagueId: string): Promise<VaultSummary | null> {
  return queryOptionalRow(
    database,
    'SELECT banners, records, latest_week_key FROM vault_summaries WHERE league_id = $1',
    [leagueId],
  );
}

export function findTopTen(
  database: Database,
  leagueId: string,
  recordKey: RecordKey,
): Promise<LeagueRecord | null> {
  return queryOptionalRow(
    database,
    'SELECT record_key, entries FROM record_top_tens WHERE league_id = $1 AND record_key = $2',
    [leagueId, recordKey],
  );
}
