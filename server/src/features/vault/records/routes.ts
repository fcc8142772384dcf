import { RECORD_KEYS, type LeagueRecord } from '@rafters/contracts/records';
import type { Vault } from '@rafters/contracts/vault';
import type { Context } from '../../../context';
import type { Routers } from '../../../feature';
import { requireFound } from '../../../http/apiError';
import { findTopTen, findVaultSummary } from './queries';

/** Both routes answer with empty lists until the first import has ended. */
export function registerRecordRoutes(routers: Routers, { pool }: Context): void {
  routers.member.get('/vault', async (_request, response) => {
    const summary = await findVaultSummary(pool, response.locals.access.leagueId);
    response.json({ banners: summary?.banners ?? [], records: summary?.records ?? [] } satisfies Vault);
  });

  routers.member.get('/vault/records/:recordKey', async (request, response) => {
    const recordKey = requireFound(
      RECORD_KEYS.find(key => key === request.params.recordKey),
      'record',
    );
    const record = await findTopTen(pool, response.locals.access.leagueId, recordKey);
    response.json(record ?? ({ recordKey, entries: [] } satisfies LeagueRecord));
  });
}
