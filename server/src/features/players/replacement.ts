import { POSITIONS, type Position, type RosterSlot } from '@rafters/contracts/football';

export interface LineupSettings {
  rosterSlots: RosterSlot[];
  teamCount: number;
}

export interface RatedPlayer {
  position: Position;
  pointsPerGame: number;
}

export function listStartedPositions(rosterSlots: RosterSlot[]): Position[] {
  return POSITIONS.filter(position => rosterSlots.some(slot => slot.positions.includes(position)));
}

/**
 * Fills every team's slots by points per game, narrowest slot first, and returns the best remaining player of each position,
 * or the position's last player if all of them start.
 */
export function findReplacementPlayers<Player extends RatedPlayer>(
  players: Player[],
  { rosterSlots, teamCount }: LineupSettings,
): Map<Position, Player> {
  // A tie for the last flex slot must not depend on the order of `players`.
  const rankedPlayers = players.toSorted(
    (first, second) =>
      second.pointsPerGame - first.pointsPerGame ||
      POSITIONS.indexOf(first.position) - POSITIONS.indexOf(second.position),
  );
  const starters = new Set<Player>();
  for (const slot of rosterSlots.toSorted(
    (first, second) => first.positions.length - second.positions.length,
  )) {
    rankedPlayers
      .filter(player => slot.positions.includes(player.position) && !starters.has(player))
      .slice(0, teamCount)
      .forEach(player => starters.add(player));
  }

  const replacements = new Map<Position, Player>();
  for (const position of listStartedPositions(rosterSlots)) {
    const pool = rankedPlayers.filter(player => player.position === position);
    const replacement = pool.find(player => !starters.has(player)) ?? pool.at(-1);
    if (replacement) replacements.set(position, replacement);
  }
  return replacements;
}

/** Returns the player's points per game over those of his position's replacement player. */
export function calculatePor(player: RatedPlayer, replacements: Map<Position, RatedPlayer>): number {
  return player.pointsPerGame - (replacements.get(player.position) ?? player).pointsPerGame;
}
