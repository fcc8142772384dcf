import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { acquireTransactionLock } from '../../database/locks';
import { executeStatement, queryColumn, type Database } from '../../database/query';
import { runInTransaction } from '../../database/transaction';

export async function findDownloadTime(database: Database, downloadName: string): Promise<Date | null> {
  const [downloadedAt] = await queryColumn<string>(
    database,
    'SELECT downloaded_at FROM nfl_downloads WHERE name = $1',
    [downloadName],
  );
  return downloadedAt ? new Date(downloadedAt) : null;
}

/** Runs `download` unless it last succeeded after `staleBefore`. Simultaneous callers, on any instance, share one run. */
export async function downloadIfStale(
  { pool, clock }: Context,
  downloadName: string,
  staleBefore: Date,
  download: (transaction: PoolClient) => Promise<void>,
): Promise<void> {
  async function isFresh(database: Database): Promise<boolean> {
    const downloadedAt = await findDownloadTime(database, downloadName);
    return downloadedAt !== null && downloadedAt > staleBefore;
  }

  if (await isFresh(pool)) return;
  await runInTransaction(pool, async transaction => {
    await acquireTransactionLock(transaction, `download:${downloadName}`);
    if (await isFresh(transaction)) return;
    await download(transaction);
    await executeStatement(
      transaction,
      'INSERT INTO nfl_downloads (name, downloaded_at) VALUES ($1, $2) ON CONFLICT (name) DO UPDATE SET downloaded_at = $2',
      [downloadName, clock.getNow()],
    );
  });
}
