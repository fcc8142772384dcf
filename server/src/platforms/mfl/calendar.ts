import { getNflWeekCount } from '@rafters/contracts/football';
import type { SeasonStatus } from '@rafters/contracts/leagues';
import { millisecondsInWeek } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import type { SeasonCalendar } from '../seasonCalendar';
import { listChampionshipGames } from './mapPlayoffs';
import type { MflSeason } from './responses';

const MONDAY = 1;
const MARCH = 2;
const SEPTEMBER = 8;
/** Monday night's game is over by then. */
const WEEK_START_HOUR_UTC = 8;

/** Week 1 starts on the Tuesday after the first Monday of September. */
export function getSeasonStart(year: number): Date {
  const firstWeekday = new Date(Date.UTC(year, SEPTEMBER, 1)).getUTCDay();
  const firstMonday = 1 + ((MONDAY - firstWeekday + 7) % 7);
  return new Date(Date.UTC(year, SEPTEMBER, firstMonday + 1, WEEK_START_HOUR_UTC));
}

/** Transactions have no week. Those before the season count as week 1, and those after it as its last week. */
export function getWeekAt(year: number, time: Date): number {
  const week = Math.floor((time.getTime() - getSeasonStart(year).getTime()) / millisecondsInWeek) + 1;
  return clamp(week, 1, getNflWeekCount(year));
}

/** The NFL's next league year starts in the middle of March. */
export function isPastSeason(year: number, now: Date): boolean {
  return now.getTime() >= Date.UTC(year + 1, MARCH, 15);
}

/** `endWeek` can be later than the final. */
function getWeeksTotal({ league, brackets, results, completedWeek }: MflSeason): number {
  const finalWeek = listChampionshipGames(brackets).at(-1)?.week;
  const matchupWeeks = results.filter(({ matchup }) => matchup.length > 0).map(({ week }) => week);
  const hasAllMatchups = completedWeek >= league.endWeek && matchupWeeks.length > 0;
  return finalWeek ?? (hasAllMatchups ? Math.max(...matchupWeeks) : league.endWeek);
}

function getStatus({ completedWeek, hasStarted }: MflSeason, weeksTotal: number): SeasonStatus {
  if (completedWeek >= weeksTotal) return 'complete';
  return completedWeek > 0 || hasStarted ? 'in_season' : 'preseason';
}

export function getSeasonCalendar(season: MflSeason): SeasonCalendar {
  const weeksTotal = getWeeksTotal(season);
  // A league that only totals points leaves `lastRegularSeasonWeek` at 1.
  const { lastRegularSeasonWeek } = season.league;
  return {
    status: getStatus(season, weeksTotal),
    weeksTotal,
    lastRegularWeek: lastRegularSeasonWeek > 1 ? Math.min(lastRegularSeasonWeek, weeksTotal) : weeksTotal,
    lastFinalWeek: Math.min(season.completedWeek, weeksTotal),
  };
}
