import type { ServerEvent } from './socketEvents';

export const WEEKLY_PICK_POINTS = 1;
export const PREDICTION_POINTS = 5;

/** The `week` of points from season predictions. */
export const PREDICTIONS_WEEK = 0;

export interface MemberPoints {
  userId: string;
  /** A week is absent until the member scores in it. */
  pointsByWeek: Record<number, number>;
}

export interface Leaderboard {
  year: number;
  members: MemberPoints[];
}

export interface WeekScore {
  userId: string;
  week: number;
  points: number;
}

export interface LeaderboardUpdate {
  leagueId: string;
  year: number;
  /** The new totals of the weeks that changed. Empty if only a kickoff, a live score or survivor changed. */
  scores: WeekScore[];
}

export const LEADERBOARD_UPDATE: ServerEvent<LeaderboardUpdate> = { name: 'leaderboard:update' };

export interface LeaderboardRow {
  userId: string;
  points: number;
  /** Members with equal points share a rank, and the next rank is skipped. */
  rank: number;
  /** Ranks gained through the latest week. Null in a week's table, and while only one week has points. */
  rankChange: number | null;
}

/** Returns the weeks in which someone has scored, in order. `PREDICTIONS_WEEK` is not one of them. */
export function listScoredWeeks(members: MemberPoints[]): number[] {
  const weeks = new Set(members.flatMap(member => Object.keys(member.pointsByWeek).map(Number)));
  weeks.delete(PREDICTIONS_WEEK);
  return [...weeks].sort((first, second) => first - second);
}

function rankMembers(members: MemberPoints[], getPoints: (member: MemberPoints) => number): LeaderboardRow[] {
  const totals = members
    .map(member => ({ userId: member.userId, points: getPoints(member) }))
    .sort((first, second) => second.points - first.points);
  return totals.map(total => ({
    ...total,
    rank: totals.findIndex(other => other.points === total.points) + 1,
    rankChange: null,
  }));
}

function sumPoints({ pointsByWeek }: MemberPoints): number {
  return Object.values(pointsByWeek).reduce((sum, points) => sum + points, 0);
}

export function rankWeek(members: MemberPoints[], week: number): LeaderboardRow[] {
  return rankMembers(members, member => member.pointsByWeek[week] ?? 0);
}

export function rankSeason(members: MemberPoints[]): LeaderboardRow[] {
  const rows = rankMembers(members, sumPoints);
  const weeks = listScoredWeeks(members);
  if (weeks.length < 2) return rows;

  const latestWeek = Math.max(...weeks);
  const previousRows = rankMembers(
    members,
    member => sumPoints(member) - (member.pointsByWeek[latestWeek] ?? 0),
  );
  const previousRanks = new Map(previousRows.map(row => [row.userId, row.rank]));
  return rows.map(row => ({ ...row, rankChange: (previousRanks.get(row.userId) ?? row.rank) - row.rank }));
}
