import type { LineupEntry, MatchupDetail } from '@rafters/contracts/matchups';
import { orderBy, partition, zip } from 'es-toolkit';

/** The two teams' players on one line. */
export interface LineupPair {
  slotName: string | null;
  home?: LineupEntry;
  away?: LineupEntry;
}

/** Pairs one week's starters or bench players: by slot where the platform has slots, otherwise by points. */
export function listLineupPairs(matchup: MatchupDetail, week: number, isStarter: boolean): LineupPair[] {
  const entries = matchup.lineupEntries.filter(entry => entry.week === week && entry.isStarter === isStarter);
  const [homeEntries, awayEntries] = partition(
    orderBy(entries, ['points'], ['desc']),
    entry => entry.teamId === matchup.homeTeam.teamId,
  );
  const hasSlots = entries.length > 0 && entries.every(entry => entry.slotIndex !== null);
  if (!hasSlots) return zip(homeEntries, awayEntries).map(([home, away]) => ({ slotName: null, home, away }));

  return matchup.slotNames.map((slotName, slotIndex) => ({
    slotName,
    home: homeEntries.find(entry => entry.slotIndex === slotIndex),
    away: awayEntries.find(entry => entry.slotIndex === slotIndex),
  }));
}
