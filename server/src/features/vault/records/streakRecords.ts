import type { GameOutcome } from '@rafters/contracts/rivalries';
import type { Career } from '../careers';
import type { TeamGame } from '../games';
import { describeYears, type Candidate, type CandidatesByRecord } from './candidates';

const MIN_STREAK_LENGTH = 2;

interface Streak<Item> {
  first: Item;
  last: Item;
  length: number;
}

/** Returns each maximal run of consecutive `items` that satisfy `predicate`. */
function listStreaks<Item>(items: Item[], predicate: (item: Item) => boolean): Streak<Item>[] {
  const streaks: Streak<Item>[] = [];
  let current: Streak<Item> | null = null;
  for (const item of items) {
    if (!predicate(item)) {
      current = null;
    } else if (current) {
      current.last = item;
      current.length += 1;
    } else {
      current = { first: item, last: item, length: 1 };
      streaks.push(current);
    }
  }
  return streaks.filter(streak => streak.length >= MIN_STREAK_LENGTH);
}

function describeWeeks({ first, last }: Streak<TeamGame>): string {
  return first.year === last.year
    ? `${first.year} Weeks ${first.week}–${last.week}`
    : `${first.year} Wk ${first.week} to ${last.year} Wk ${last.week}`;
}

function listGameStreaks({ manager, games }: Career, outcome: GameOutcome): Candidate[] {
  return listStreaks(games, game => game.outcome === outcome).map(streak => ({
    value: streak.length,
    holder: manager,
    period: describeWeeks(streak),
    year: streak.last.year,
  }));
}

function listPlayoffStreaks({ manager, teamSeasons }: Career, isPlayoffTeam: boolean): Candidate[] {
  return listStreaks(teamSeasons, season => season.isPlayoffTeam === isPlayoffTeam).map(streak => ({
    value: streak.length,
    holder: manager,
    period: describeYears([streak.first, streak.last]),
    year: streak.last.year,
  }));
}

/** Streaks run across seasons. A tie ends a game streak, and a season with unknown playoff teams ends a playoff streak. */
export function listStreakCandidates(careers: Career[]): CandidatesByRecord {
  return {
    longestWinStreak: careers.flatMap(career => listGameStreaks(career, 'win')),
    longestLosingStreak: careers.flatMap(career => listGameStreaks(career, 'loss')),
    longestPlayoffStreak: careers.flatMap(career => listPlayoffStreaks(career, true)),
    longestMissedPlayoffStreak: careers.flatMap(career => listPlayoffStreaks(career, false)),
  };
}
