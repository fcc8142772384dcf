import type { Acquisition } from '@rafters/contracts/players';
import { groupBy } from 'es-toolkit';
import { toWeekOrdinal, type Stint } from './stints';

export interface RosterAddition {
  playerId: string;
  managerId: string;
  year: number;
  /** 0 for a draft. */
  week: number;
  acquisition: Acquisition;
}

export interface AcquiredStint extends Stint {
  acquisition: Acquisition | null;
}

/** A move after a season's last game starts a stint in the next season. An older move belongs to an earlier stint. */
function canStartStint({ managerId, year, week }: RosterAddition, stint: Stint): boolean {
  return (
    managerId === stint.managerId &&
    year >= stint.startYear - 1 &&
    toWeekOrdinal(year, week) <= toWeekOrdinal(stint.startYear, stint.startWeek)
  );
}

/** Gives each stint the manager's last addition of the player up to its first week. `additions` are oldest first. */
export function attachAcquisitions(stints: Stint[], additions: RosterAddition[]): AcquiredStint[] {
  const additionsByPlayer = groupBy(additions, addition => addition.playerId);
  return stints.map(stint => {
    const addition = additionsByPlayer[stint.playerId]?.findLast(candidate =>
      canStartStint(candidate, stint),
    );
    return { ...stint, acquisition: addition?.acquisition ?? null };
  });
}
