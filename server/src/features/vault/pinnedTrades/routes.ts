import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import { tradePinSchema } from '@rafters/contracts/vaultEdits';
import type { Context } from '../../../context';
import { upsertRows } from '../../../database/bulkWrite';
import type { Routers } from '../../../feature';
import { createNotFoundError } from '../../../http/apiError';
import { requireCommissioner } from '../../../http/authorization';
import { parseId, parseInput } from '../../../http/input';
import { deletePinnedTrade, getVaultTrades, hasTrade } from './queries';

export function registerPinnedTradeRoutes(routers: Routers, { pool, realtime }: Context): void {
  async function requireTradeId(leagueId: string, value: unknown): Promise<string> {
    const tradeId = parseId(value, 'trade');
    if (!(await hasTrade(pool, leagueId, tradeId))) throw createNotFoundError('trade');
    return tradeId;
  }

  routers.member.get('/vault/trades', async (_request, response) => {
    response.json(await getVaultTrades(pool, response.locals.access.leagueId));
  });

  routers.member.put('/vault/trades/:tradeId', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    const tradeId = await requireTradeId(leagueId, request.params.tradeId);
    const { title } = parseInput(tradePinSchema, request.body ?? {});
    await upsertRows(pool, 'pinned_trades', ['trade_id'], [{ tradeId, leagueId, title }]);
    realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
    response.sendStatus(204);
  });

  routers.member.delete('/vault/trades/:tradeId', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    await deletePinnedTrade(pool, leagueId, await requireTradeId(leagueId, request.params.tradeId));
    realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
    response.sendStatus(204);
  });
}
