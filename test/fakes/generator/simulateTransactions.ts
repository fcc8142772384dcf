import { minBy } from 'es-toolkit';
import type { AssetData, TransactionData } from '../../../server/src/platforms/seasonData';
import { HOUR_MS } from './nflCalendar';
import type { NflPlayer } from './nflPlayers';
import { countSurplus, listFreeAgents, listSparePlayers, type Simulation } from './simulation';

/** What a pick of each round is worth to the simulated managers, on the scale of `getWorth`. */
const PICK_WORTHS = [
  { round: 1, worth: 5 },
  { round: 2, worth: 3 },
  { round: 3, worth: 1.5 },
];

function recordTransaction(
  { season, world, year, random }: Simulation,
  week: number,
  type: TransactionData['type'],
  assets: AssetData[],
) {
  // Between Monday night's game and Thursday's, in order of creation.
  const weekTransactionCount = season.transactions.filter(transaction => transaction.week === week).length;
  const hoursBeforeKickoff = 60 - weekTransactionCount * 0.25;
  season.transactions.push({
    id: String(year * 10_000 + season.transactions.length),
    type,
    week,
    assets,
    executedAt: new Date(world.getFirstKickoff(year, week).getTime() - hoursBeforeKickoff * HOUR_MS),
    waiverBid: type === 'waiver' ? random.drawInteger(0, 24) : null,
  });
}

function movePlayer(
  { rosters }: Simulation,
  player: NflPlayer,
  fromTeamId: string | null,
  toTeamId: string | null,
): AssetData {
  if (fromTeamId) rosters[fromTeamId] = rosters[fromTeamId].filter(other => other !== player);
  if (toTeamId) rosters[toTeamId].push(player);
  return { kind: 'player', playerId: player.id, fromTeamId, toTeamId };
}

export function signFreeAgent(simulation: Simulation, teamId: string, week: number, player: NflPlayer) {
  recordTransaction(simulation, week, 'free_agent', [movePlayer(simulation, player, null, teamId)]);
}

export function simulateWaivers(simulation: Simulation, week: number) {
  const { random, rosters } = simulation;
  for (const teamId of Object.keys(rosters).filter(() => random.drawBoolean(0.25))) {
    const candidates = listFreeAgents(simulation).filter(
      ({ position }) => position === 'RB' || position === 'WR' || countSurplus(rosters[teamId], position) < 1,
    );
    const addedPlayer = random.drawItem(candidates.slice(0, 12));
    const droppedPlayer = listSparePlayers(simulation, teamId).at(-1);
    if (!addedPlayer || !droppedPlayer) continue;
    const assets = [
      movePlayer(simulation, addedPlayer, null, teamId),
      movePlayer(simulation, droppedPlayer, teamId, null),
    ];
    recordTransaction(simulation, week, random.drawBoolean(0.6) ? 'waiver' : 'free_agent', assets);
  }
}

/** Returns a pick or waiver budget from `fromTeamId` that is worth about `worthGap`. */
function createCompensation(
  { season, year, tradedPicks }: Simulation,
  fromTeamId: string,
  toTeamId: string,
  worthGap: number,
): AssetData[] {
  const pick = PICK_WORTHS.find(
    ({ round, worth }) =>
      worth <= worthGap &&
      !tradedPicks.some(
        traded => traded.year === year + 1 && traded.round === round && traded.originalTeamId === fromTeamId,
      ),
  );
  if (season.format === 'dynasty' && pick) {
    const identity = { year: year + 1, round: pick.round, originalTeamId: fromTeamId };
    tradedPicks.push({ ...identity, teamId: toTeamId });
    return [{ kind: 'pick', ...identity, fromTeamId, toTeamId }];
  }
  return worthGap > 0.6
    ? [{ kind: 'budget', amount: 5 * Math.ceil(worthGap * 2), fromTeamId, toTeamId }]
    : [];
}

export function simulateTrade(simulation: Simulation, week: number) {
  const { random, rosters, getWorth, season } = simulation;
  const [sellerId, buyerId] = random.shuffleItems(Object.keys(rosters));
  const soldPlayer = random.drawItem(listSparePlayers(simulation, sellerId).slice(0, 6));
  if (!soldPlayer) return;
  const targetWorth = getWorth(soldPlayer) * random.drawFloat(season.format === 'dynasty' ? 0.5 : 0.85, 1);
  const returnedPlayer = minBy(listSparePlayers(simulation, buyerId), player =>
    Math.abs(getWorth(player) - targetWorth),
  );
  if (!returnedPlayer) return;

  recordTransaction(simulation, week, 'trade', [
    movePlayer(simulation, soldPlayer, sellerId, buyerId),
    movePlayer(simulation, returnedPlayer, buyerId, sellerId),
    ...createCompensation(simulation, buyerId, sellerId, getWorth(soldPlayer) - getWorth(returnedPlayer)),
  ]);
}
