import type { Position, RosterSlot } from '@rafters/contracts/football';
import { memoize, orderBy } from 'es-toolkit';
import type { SeasonData } from '../../../server/src/platforms/seasonData';
import type { NflPlayer } from './nflPlayers';
import { scoreStatLine, type NflWorld } from './nflWorld';
import type { Random } from './random';

export const HALF_PPR_SCORING = {
  pass_yd: 0.04,
  pass_td: 4,
  pass_int: -2,
  rush_yd: 0.1,
  rush_td: 6,
  rec: 0.5,
  rec_yd: 0.1,
  rec_td: 6,
  fum_lost: -2,
  fgm: 3,
  xpm: 1,
  sack: 1,
  int: 2,
  fum_rec: 2,
  def_td: 6,
};

const createFixedSlots = (...positions: Position[]) =>
  positions.map(position => ({ name: position, positions: [position] }));

export const ROSTER_SLOTS: RosterSlot[] = [
  ...createFixedSlots('QB', 'RB', 'RB', 'WR', 'WR', 'TE'),
  { name: 'FLEX', positions: ['RB', 'WR', 'TE'] },
  ...createFixedSlots('K', 'DEF'),
];

/** Roughly what a free agent scores in a game. */
const BASELINE_POINTS: Partial<Record<Position, number>> = {
  QB: 15,
  RB: 4,
  WR: 4.5,
  TE: 4.5,
  K: 8.5,
  DEF: 7.5,
};

export interface TradedPick {
  year: number;
  round: number;
  originalTeamId: string;
  teamId: string;
}

/** The mutable state of one simulated season. */
export interface Simulation {
  world: NflWorld;
  random: Random;
  year: number;
  season: SeasonData;
  rosterSize: number;
  /** By team id. */
  rosters: Record<string, NflPlayer[]>;
  /** Shared by all seasons of the league. */
  tradedPicks: TradedPick[];
  /** What the simulated managers think that a player is worth. */
  getWorth(player: NflPlayer): number;
}

export function createWorthFunction(
  world: NflWorld,
  year: number,
  isDynasty: boolean,
): Simulation['getWorth'] {
  return memoize((player: NflPlayer) => {
    const surplus =
      scoreStatLine(world.getProjection(player, year), HALF_PPR_SCORING) - BASELINE_POINTS[player.position]!;
    const youthFactor =
      isDynasty && surplus > 0 ? Math.max(0.6, 1.35 - (year - player.rookieYear) * 0.09) : 1;
    return surplus * youthFactor;
  });
}

/** Returns the unrostered players, best first. */
export function listFreeAgents({ world, year, rosters, getWorth }: Simulation): NflPlayer[] {
  const rosteredPlayers = new Set(Object.values(rosters).flat());
  return orderBy(
    world.listActivePlayers(year).filter(player => !rosteredPlayers.has(player)),
    [getWorth],
    ['desc'],
  );
}

/** Returns how many more players of `position` the roster has than it has fixed slots for. */
export function countSurplus(roster: NflPlayer[], position: Position): number {
  return (
    roster.filter(player => player.position === position).length -
    ROSTER_SLOTS.filter(slot => slot.name === position).length
  );
}

/** Returns the players that the roster can lose and still fill its lineup, best first. */
export function listSparePlayers(simulation: Simulation, teamId: string): NflPlayer[] {
  const roster = simulation.rosters[teamId];
  return orderBy(
    roster.filter(player => countSurplus(roster, player.position) > 0),
    [simulation.getWorth],
    ['desc'],
  );
}
