import type { Page } from '@rafters/contracts/http';
import { transactionListQuerySchema, type TradePage } from '@rafters/contracts/trades';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { requireFound } from '../../http/apiError';
import { parseId, parseInput } from '../../http/input';
import { countComments } from '../feed/commentQueries';
import {
  listRosterMoves,
  listSerializedRosters,
  listTraderTotals,
  listTrades,
  listTradesByIds,
} from './queries';

export const PAGE_SIZE = 12;

/** `rows` has one row more than a page if another page follows. */
function toPage<Row extends { id: string }>(rows: Row[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}

export function registerRoutes(routers: Routers, { pool }: Context): void {
  routers.member.get('/trades', async (request, response) => {
    const { leagueId } = response.locals.access;
    const query = parseInput(transactionListQuerySchema, request.query);
    const [trades, traderTotals] = await Promise.all([
      listTrades(pool, leagueId, query, PAGE_SIZE + 1),
      query.cursor ? [] : listTraderTotals(pool, leagueId, query.year),
    ]);
    const commentCounts = await countComments(
      pool,
      trades.map(trade => trade.id),
    );
    const rows = trades.map(trade => ({ ...trade, commentCount: commentCounts.get(trade.id) ?? 0 }));
    response.json({ ...toPage(rows), traderTotals } satisfies TradePage);
  });

  routers.member.get('/trades/:tradeId', async (request, response) => {
    const tradeId = parseId(request.params.tradeId, 'trade');
    const [trade] = await listTradesByIds(pool, response.locals.access.leagueId, [tradeId]);
    response.json(requireFound(trade, 'trade'));
  });

  routers.member.get('/moves', async (request, response) => {
    const query = parseInput(transactionListQuerySchema, request.query);
    response.json(toPage(await listRosterMoves(pool, response.locals.access.leagueId, query, PAGE_SIZE + 1)));
  });

  routers.member.get('/rosters', async (_request, response) => {
    const rosters = await listSerializedRosters(pool, response.locals.access.leagueId);
    response.type('json').send(`{"items":[${rosters.join()}]}`);
  });
}
