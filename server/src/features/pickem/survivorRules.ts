import type { SurvivorEntry, SurvivorPick, SurvivorStatus } from '@rafters/contracts/picks';
import { orderBy } from 'es-toolkit';

const STATUS_ORDER: SurvivorStatus[] = ['winner', 'alive', 'eliminated', 'not_entered'];

export interface SurvivorWeek {
  week: number;
  /** True from the week's last kickoff. */
  isClosed: boolean;
}

export interface SurvivorMember {
  userId: string;
  /** In week order. */
  picks: SurvivorPick[];
}

interface ContestEnd {
  week: number;
  winners: SurvivorMember[];
}

function getOutcome(
  { picks }: SurvivorMember,
  { week, isClosed }: SurvivorWeek,
): 'pending' | 'survived' | 'lost' {
  const result = picks.find(pick => pick.week === week)?.result;
  if (result === undefined) return isClosed ? 'lost' : 'pending';
  // A pick that is void before its kickoff can still be changed.
  if (result === 'void') return isClosed ? 'survived' : 'pending';
  return result === 'won' ? 'survived' : result;
}

/** The contest ends when one of several entrants is left, when all who are left lose together, or with the season. */
function findContestEnd(entrants: SurvivorMember[], weeks: SurvivorWeek[]): ContestEnd | null {
  let contenders = entrants;
  for (const week of weeks) {
    if (contenders.some(member => getOutcome(member, week) === 'pending')) return null;
    const survivors = contenders.filter(member => getOutcome(member, week) === 'survived');
    if (survivors.length === 0) return { week: week.week, winners: contenders };
    const hasSoleSurvivor = survivors.length === 1 && entrants.length > 1;
    if (hasSoleSurvivor || week === weeks.at(-1)) return { week: week.week, winners: survivors };
    contenders = survivors;
  }
  return null;
}

/** Returns an entry for each of `members`, longest run first. `weeks` are the contest's weeks, in order. */
export function calculateSurvivorEntries(members: SurvivorMember[], weeks: SurvivorWeek[]): SurvivorEntry[] {
  const [firstWeek] = weeks;
  const entrants = members.filter(
    ({ picks }) => !firstWeek?.isClosed || picks.some(pick => pick.week === firstWeek.week),
  );
  const end = findContestEnd(entrants, weeks);

  function getStanding(member: SurvivorMember): Pick<SurvivorEntry, 'status' | 'lastWeek'> {
    if (end?.winners.includes(member)) return { status: 'winner', lastWeek: end.week };
    const lostWeek = weeks.find(week => getOutcome(member, week) === 'lost');
    return lostWeek ? { status: 'eliminated', lastWeek: lostWeek.week } : { status: 'alive', lastWeek: null };
  }

  const entries = members.map((member): SurvivorEntry => {
    if (!entrants.includes(member)) return { ...member, status: 'not_entered', lastWeek: null, picks: [] };
    const { status, lastWeek } = getStanding(member);
    return {
      ...member,
      status,
      lastWeek,
      picks: member.picks.filter(pick => pick.week <= (lastWeek ?? Infinity)),
    };
  });
  return orderBy(entries, [entry => STATUS_ORDER.indexOf(entry.status), 'lastWeek'], ['asc', 'desc']);
}
