import type { SeasonData, TeamWeekData } from './seasonData';

export type SeasonCalendar = Pick<SeasonData, 'status' | 'lastRegularWeek' | 'lastFinalWeek' | 'weeksTotal'>;

/** Returns the last week with lineups: the one in progress, or else the last final one. */
export function getLastStartedWeek({ status, lastFinalWeek }: SeasonCalendar): number {
  return status === 'in_season' ? lastFinalWeek + 1 : lastFinalWeek;
}

/** Leaves out future weeks, and final weeks in which nobody scored, as before a late draft. */
export function selectPlayedWeeks(teamWeeks: TeamWeekData[], calendar: SeasonCalendar): TeamWeekData[] {
  const scoredWeeks = new Set(teamWeeks.filter(({ points }) => points !== 0).map(({ week }) => week));
  return teamWeeks.filter(({ week }) =>
    week <= calendar.lastFinalWeek ? scoredWeeks.has(week) : week === getLastStartedWeek(calendar),
  );
}
