import type { Position, RosterSlot } from '@rafters/contracts/football';
import { round, sumBy } from 'es-toolkit';

export interface LineupCandidate {
  points: number;
  /** Every position at which the player is eligible. */
  positions: Position[];
}

export interface Lineup<Candidate> {
  /** One entry for each slot; null for a slot that stays empty. */
  starters: (Candidate | null)[];
  points: number;
}

/**
 * Returns the legal lineup with the most points. A slot stays empty rather than take a negative score.
 *
 * Candidates are added from the highest score down, each along an augmenting path that may move earlier starters to other
 * slots. The sets of players who can start together form a matroid, so this greedy order is optimal for any overlap of slots.
 */
export function findBestLineup<Candidate extends LineupCandidate>(
  slots: RosterSlot[],
  candidates: Candidate[],
): Lineup<Candidate> {
  const starters: (Candidate | null)[] = slots.map(() => null);

  function assignSlot(candidate: Candidate, visitedIndexes: Set<number>): boolean {
    for (const [index, slot] of slots.entries()) {
      if (visitedIndexes.has(index)) continue;
      if (!candidate.positions.some(position => slot.positions.includes(position))) continue;
      visitedIndexes.add(index);
      const currentStarter = starters[index];
      if (!currentStarter || assignSlot(currentStarter, visitedIndexes)) {
        starters[index] = candidate;
        return true;
      }
    }
    return false;
  }

  const rankedCandidates = candidates.filter(({ points }) => points >= 0).sort((a, b) => b.points - a.points);
  for (const candidate of rankedCandidates) {
    if (starters.includes(null)) assignSlot(candidate, new Set());
  }
  const points = sumBy(starters, starter => starter?.points ?? 0);
  return { starters, points: round(points, 2) };
}
