import { getNflWeekCount, NFL_TEAMS } from '@rafters/contracts/football';
import { range } from 'es-toolkit';
import { createRandom } from './random';

export const HOUR_MS = 3_600_000;
const WEEK_MS = 7 * 24 * HOUR_MS;
/** A Thursday night kickoff, 20:15 Eastern. Every other week's is a whole number of weeks away. */
const REFERENCE_KICKOFF_MS = Date.UTC(2026, 10, 20, 1, 15);
const BYE_WEEKS = range(5, 13);
/** Hours after the Thursday kickoff: Thursday, Monday night, Sunday night, three late games. The rest are early on Sunday. */
const KICKOFF_OFFSET_HOURS = [0, 96, 72, 68, 68, 68];
const EARLY_SUNDAY_OFFSET_HOURS = 64.75;
/** From Tuesday morning to the Thursday kickoff. */
const WEEK_BREAK_HOURS = 60;

/** The week about to be played. Earlier weeks of the current season are final. */
export const CURRENT_WEEK = 11;

export interface NflGame {
  id: string;
  year: number;
  week: number;
  kickoffAt: Date;
  homeTeam: string;
  awayTeam: string;
}

/** Returns round `roundIndex` of a round robin between an even number of `entrants`. */
export function pairRoundRobin<Entrant>(
  [fixed, ...others]: Entrant[],
  roundIndex: number,
): [Entrant, Entrant][] {
  const order = [fixed, ...others.map((_, index) => others[(index + roundIndex) % others.length])];
  return range(Math.floor(order.length / 2)).map(index => [order[index], order[order.length - 1 - index]]);
}

/** A calendar in which the next Thursday night after `now` starts `CURRENT_WEEK`, whatever the date. */
export function createNflCalendar(now: Date) {
  const currentKickoffMs =
    REFERENCE_KICKOFF_MS + Math.ceil((now.getTime() - REFERENCE_KICKOFF_MS) / WEEK_MS) * WEEK_MS;
  const currentYear = new Date(currentKickoffMs - (CURRENT_WEEK - 1) * WEEK_MS).getUTCFullYear();

  const getFirstKickoff = (year: number, week: number) =>
    new Date(currentKickoffMs + ((year - currentYear) * 52 + week - CURRENT_WEEK) * WEEK_MS);

  const getByeWeek = (year: number, nflTeam: string) =>
    BYE_WEEKS[(Object.keys(NFL_TEAMS).indexOf(nflTeam) + year) % BYE_WEEKS.length];

  // From Thursday to Tuesday the week before `CURRENT_WEEK` would not be over yet, so played games move a week back.
  const playedGameShiftMs = currentKickoffMs - now.getTime() > WEEK_BREAK_HOURS * HOUR_MS ? WEEK_MS : 0;

  function listWeekGames(year: number, week: number): NflGame[] {
    const firstKickoffMs = getFirstKickoff(year, week).getTime();
    const shiftMs = firstKickoffMs < currentKickoffMs ? playedGameShiftMs : 0;
    const teams = createRandom('schedule', year, week).shuffleItems(
      Object.keys(NFL_TEAMS).filter(team => getByeWeek(year, team) !== week),
    );
    return pairRoundRobin(teams, 0).map(([homeTeam, awayTeam], index) => ({
      id: String(year * 10_000 + week * 100 + index),
      year,
      week,
      homeTeam,
      awayTeam,
      kickoffAt: new Date(
        firstKickoffMs - shiftMs + (KICKOFF_OFFSET_HOURS[index] ?? EARLY_SUNDAY_OFFSET_HOURS) * HOUR_MS,
      ),
    }));
  }

  return {
    currentYear,
    getFirstKickoff,
    getByeWeek,
    listWeekGames,
    /** The last NFL week of `year` that has been played. */
    getLastFinalWeek(year: number) {
      if (year > currentYear) return 0;
      return year === currentYear ? CURRENT_WEEK - 1 : getNflWeekCount(year);
    },
  };
}
