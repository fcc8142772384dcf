import type { TradeSummary } from '@rafters/contracts/trades';
import { subDays } from 'date-fns';
import { insertRows } from '../../server/src/database/bulkWrite';
import { gradeLeagueTrades } from '../../server/src/features/trades/grading';
import type { AssetData } from '../../server/src/platforms/seasonData';
import { generateLeague, type LeagueOptions } from '../fakes/generator/generateLeague';
import { claimTeam, linkLeague, type TestUser } from './leagueActions';
import type { TestServer } from './testServer';
import { waitForValuation } from './jobs';

/** A null value stands for a missing row: no evidence at the trade, or retired now. */
const sendPlayer = (fromTeamId, toTeamId, valueAtTrade, valueNow) => ({
  kind: 'player',
  fromTeamId,
  toTeamId,
  valueAtTrade,
  valueNow,
});
const sendPick = (fromTeamId, toTeamId, round) => ({ kind: 'pick', fromTeamId, toTeamId, round });
const sendBudget = (fromTeamId, toTeamId, amount) => ({ kind: 'budget', fromTeamId, toTeamId, amount });

/** One trade a week from week 2. Teams 1 to 4 are Fourth & Long, Waiver Wolves, Red Zone Royals and Bench Mob. */
const TRADES = {
  bothRetired: [sendPlayer('3', '4', 2000, null), sendPlayer('4', '3', 1000, null)],
  retiredPlayer: [sendPlayer('3', '1', 2600, null), sendPlayer('1', '3', 1500, 1800)],
  unknownPlayer: [sendPlayer('2', '4', null, 350), sendBudget('4', '2', 20), sendPlayer('4', null, 90, 90)],
  picksOnly: [sendPick('1', '4', 1), sendPick('4', '1', 2), sendPick('4', '1', 3)],
  threeTeams: [
    sendPlayer('2', '3', 6100, 7250),
    sendPlayer('3', '4', 5900, 5400),
    sendPlayer('4', '2', 3300, 3100),
    sendPick('4', '2', 1),
    sendBudget('3', '2', 15),
  ],
  oneForOne: [sendPlayer('2', '1', 3550, 4000), sendPlayer('1', '2', 3480, 3000)],
};

/** Imports a dynasty league whose only trades are `TRADES`, at their stated values. `user` claims team 1. */
export async function createTradeLeague(
  { context, platforms }: Pick<TestServer, 'context' | 'platforms'>,
  user: TestUser,
  options: Partial<LeagueOptions> = {},
) {
  const { pool } = context;
  const source = generateLeague(platforms.world, { seed: 7000, teamCount: 4, ...options });
  const season = source.seasons[0];
  const unusedPlayerIds = new Map(season.teams.map(team => [team.id, [...team.playerIds]]));
  const trades = Object.entries(TRADES).map(([name, assets], index) => ({
    name,
    id: String(index + 1),
    type: 'trade' as const,
    week: index + 2,
    executedAt: subDays(platforms.world.getFirstKickoff(season.year, index + 2), 1),
    waiverBid: null,
    assets: assets.map(asset => ({
      playerId: unusedPlayerIds.get(asset.toTeamId ?? asset.fromTeamId)!.shift(),
      year: season.year + 1,
      originalTeamId: asset.fromTeamId,
      ...asset,
    })) as AssetData[],
  }));
  season.transactions = [...season.transactions.filter(({ type }) => type !== 'trade'), ...trades];

  const league = await linkLeague(user, { externalLeagueId: platforms.sleeper.addLeague(source) });
  const ownTeam = await claimTeam(user, league.id, season.teams[0].name);
  await waitForValuation(pool);

  const tradeIds: Record<string, string> = {};
  for (const { id, name, assets } of trades) {
    const { rows } = await pool.query(
      'SELECT id FROM transactions WHERE league_id = $1 AND external_id = $2',
      [league.id, id],
    );
    tradeIds[name] = rows[0].id;
    for (const asset of assets.filter(({ kind }) => kind === 'player'))
      await overwriteValues(pool, league.id, rows[0].id, asset);
  }
  await gradeLeagueTrades(context, league.id);

  const leaguePath = `/leagues/${league.id}`;
  return {
    league,
    leaguePath,
    ownTeam,
    getTrade: async (name: keyof typeof TRADES): Promise<TradeSummary> =>
      (await user.get(`${leaguePath}/trades/${tradeIds[name]}`).expect(200)).body,
  };
}

async function overwriteValues(pool, leagueId, tradeId, asset) {
  const { rows } = await pool.query(
    `SELECT player_id FROM player_external_ids WHERE platform = 'sleeper' AND external_id = $1`,
    [asset.playerId],
  );
  const playerId = rows[0].player_id;
  await pool.query('DELETE FROM player_values WHERE league_id = $1 AND player_id = $2', [leagueId, playerId]);
  await pool.query('DELETE FROM traded_player_values WHERE transaction_id = $1 AND player_id = $2', [
    tradeId,
    playerId,
  ]);
  if (asset.valueNow !== null)
    await insertRows(pool, 'player_values', [{ leagueId, playerId, value: asset.valueNow }]);
  if (asset.valueAtTrade !== null)
    await insertRows(pool, 'traded_player_values', [
      { transactionId: tradeId, playerId, value: asset.valueAtTrade, isEstimate: false },
    ]);
}
