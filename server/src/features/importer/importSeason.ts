import type { Platform } from '@rafters/contracts/linking';
import type { Pool } from 'pg';
import { runInTransaction } from '../../database/transaction';
import type { SeasonReference } from '../../platforms/platformAdapter';
import type { SeasonData } from '../../platforms/seasonData';
import { listExternalPlayerIds } from '../../platforms/seasonPlayers';
import { resolvePlayers } from '../catalogue/playerResolution';
import { resolveManagers } from './managers';
import { createSeasonIds } from './seasonIds';
import { storeGames } from './storeGames';
import { storeChampion, storeRosters, storeSeasonSettings, storeTeams } from './storeSeason';
import { storeDraftPicks, storeTransactions } from './storeTransactions';

export interface ImportTarget extends SeasonReference {
  leagueId: string;
  connectionId: string;
  platform: Platform;
}

/**
 * Upserts one season in one transaction. Rows keep their ids. Stored rows are replaced only where `season` has rows for the
 * same week, team or transaction, so an empty response deletes nothing.
 */
export async function importSeason(pool: Pool, target: ImportTarget, season: SeasonData): Promise<void> {
  // Seasons import concurrently and share players and managers, so those are resolved in short transactions of their own.
  const [playerIds, managerIds] = await Promise.all([
    resolvePlayers(pool, target.platform, listExternalPlayerIds(season), season.players),
    resolveManagers(pool, target, season.teams),
  ]);

  await runInTransaction(pool, async transaction => {
    const seasonId = await storeSeasonSettings(transaction, target, season);
    const teamIds = await storeTeams(transaction, seasonId, season, managerIds);
    const ids = createSeasonIds(target, seasonId, teamIds, playerIds);
    await storeChampion(transaction, ids, season);
    await storeRosters(transaction, ids, season.teams);
    await storeGames(transaction, ids, season);
    await storeTransactions(transaction, ids, season.transactions);
    await storeDraftPicks(transaction, ids, season.draftPicks);
  });
}
