import { range } from 'es-toolkit';
import type { NflPlayer } from './nflPlayers';
import { countSurplus, listFreeAgents, listSparePlayers, type Simulation } from './simulation';
import { signFreeAgent } from './simulateTransactions';

export const ROOKIE_ROUND_COUNT = 3;
const MAX_SURPLUS: Record<string, number> = { QB: 1, RB: 5, WR: 5, TE: 1, K: 0, DEF: 0 };

/** Picks one of the best `candidates`, or a missing position once the roster is nearly full. */
function choosePlayer(
  { rosters, rosterSize, random }: Simulation,
  teamId: string,
  candidates: NflPlayer[],
): NflPlayer {
  const roster = rosters[teamId];
  const surpluses = Object.fromEntries(
    Object.keys(MAX_SURPLUS).map(position => [
      position,
      countSurplus(roster, position as NflPlayer['position']),
    ]),
  );
  const neededPlayer = candidates.find(player => surpluses[player.position] < 0);
  if (neededPlayer && roster.length >= rosterSize - 5) return neededPlayer;
  const usefulPlayers = candidates.filter(
    player => surpluses[player.position] < MAX_SURPLUS[player.position],
  );
  return random.drawItem(usefulPlayers.slice(0, 3)) ?? candidates[0];
}

function makePick(simulation: Simulation, round: number, originalTeamId: string, candidates: NflPlayer[]) {
  const { season, year, rosters, tradedPicks } = simulation;
  const tradedPick = tradedPicks.find(
    pick => pick.year === year && pick.round === round && pick.originalTeamId === originalTeamId,
  );
  const teamId = tradedPick?.teamId ?? originalTeamId;
  const player = choosePlayer(simulation, teamId, candidates);
  if (!player) return;

  candidates.splice(candidates.indexOf(player), 1);
  rosters[teamId].push(player);
  season.draftPicks.push({
    draftId: String(year),
    pickNumber: season.draftPicks.length + 1,
    round,
    teamId,
    originalTeamId,
    playerId: player.id,
    auctionPrice: null,
    isKeeper: false,
  });
}

export function simulateSnakeDraft(simulation: Simulation) {
  const order = simulation.random.shuffleItems(Object.keys(simulation.rosters));
  const candidates = listFreeAgents(simulation);
  for (const round of range(1, simulation.rosterSize + 1)) {
    for (const teamId of round % 2 === 1 ? order : order.toReversed())
      makePick(simulation, round, teamId, candidates);
  }
}

/** Drafts rookies in `order`, then brings each roster to its size with every position filled. */
export function simulateRookieDraft(simulation: Simulation, order: string[]) {
  const { rosters, rosterSize, year } = simulation;
  const rookies = listFreeAgents(simulation).filter(
    player => player.rookieYear === year && player.position !== 'K',
  );
  for (const round of range(1, ROOKIE_ROUND_COUNT + 1)) {
    for (const teamId of order) makePick(simulation, round, teamId, rookies);
  }

  for (const teamId of order) {
    const findNeededPlayer = () =>
      listFreeAgents(simulation).find(player => countSurplus(rosters[teamId], player.position) < 0);
    while (findNeededPlayer() || rosters[teamId].length < rosterSize) {
      signFreeAgent(
        simulation,
        teamId,
        1,
        findNeededPlayer() ?? choosePlayer(simulation, teamId, listFreeAgents(simulation)),
      );
    }
    while (rosters[teamId].length > rosterSize) {
      const releasedPlayer = listSparePlayers(simulation, teamId).at(-1);
      rosters[teamId] = rosters[teamId].filter(player => player !== releasedPlayer);
    }
  }
}
