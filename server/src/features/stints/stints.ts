import type { StintRange } from '@rafters/contracts/players';
import { groupBy, sortBy } from 'es-toolkit';

export interface WeeklyRoster {
  managerId: string;
  teamId: string;
  year: number;
  week: number;
  playerIds: string[];
}

export interface Stint extends StintRange {
  playerId: string;
  managerId: string;
  lastTeamId: string;
  weekCount: number;
}

/** Returns a number that orders weeks across seasons. */
export function toWeekOrdinal(year: number, week: number): number {
  return year * 100 + week;
}

function calculateManagerStints(rosters: WeeklyRoster[]): Stint[] {
  const stints: Stint[] = [];
  let previousStintsByPlayer = new Map<string, Stint>();

  for (const { managerId, teamId, year, week, playerIds } of sortBy(rosters, ['year', 'week'])) {
    const stintsByPlayer = new Map<string, Stint>();
    for (const playerId of playerIds) {
      let stint = previousStintsByPlayer.get(playerId);
      if (!stint || year - stint.endYear > 1) {
        stint = {
          playerId,
          managerId,
          lastTeamId: teamId,
          startYear: year,
          startWeek: week,
          endYear: year,
          endWeek: week,
          weekCount: 0,
        };
        stints.push(stint);
      }
      stint.lastTeamId = teamId;
      stint.endYear = year;
      stint.endWeek = week;
      stint.weekCount += 1;
      stintsByPlayer.set(playerId, stint);
    }
    previousStintsByPlayer = stintsByPlayer;
  }
  return stints;
}

/**
 * Returns each unbroken run of weeks that a player spent with one manager. A run continues into the next season, and across
 * weeks in which the manager has no recorded roster, such as after a playoff elimination.
 */
export function calculateStints(rosters: WeeklyRoster[]): Stint[] {
  return Object.values(groupBy(rosters, roster => roster.managerId)).flatMap(calculateManagerStints);
}
