import type { Position } from '@rafters/contracts/football';
import { groupBy, isNotNil, range, round, sumBy } from 'es-toolkit';
import type { StatLine, StatLines } from '../../platforms/nflDataSource';

/** The largest error of `scoreStatLine`, as a fraction of a position's official points, at which it is still used. */
const MAX_SCORING_ERROR = 0.1;

/** One element for each finalised week from week 1; null for a week that the player did not play. */
export type WeeklyPoints = (number | null)[];

/** By player id. */
export type SeasonPoints = Map<string, WeeklyPoints>;

/** The platform's points for each week that a player was on a roster, by player id and then by week. */
export type RosteredPoints = Map<string, Record<number, number>>;

export interface ScoringSources {
  lastFinalWeek: number;
  scoring: Record<string, number>;
  rosteredPoints: RosteredPoints;
  /** By week. */
  statLines: Map<number, StatLines>;
  getPosition(playerId: string): Position | null;
}

export function scoreStatLine(statLine: StatLine, scoring: Record<string, number>): number {
  return round(
    sumBy(Object.entries(statLine), ([name, amount]) => amount * (scoring[name] ?? 0)),
    2,
  );
}

export function listPlayedPoints(weeklyPoints: WeeklyPoints): number[] {
  return weeklyPoints.filter(isNotNil);
}

/** Returns 0 if there is none. */
export function getLastPlayedWeek(weeklyPoints: WeeklyPoints): number {
  return weeklyPoints.findLastIndex(isNotNil) + 1;
}

/** Some ESPN and MyFantasyLeague rules have no matching stat, so `scoring` can misstate a whole position. */
function listMisscoredPositions({
  scoring,
  rosteredPoints,
  statLines,
  getPosition,
}: ScoringSources): string[] {
  const games = [...rosteredPoints].flatMap(([playerId, pointsByWeek]) =>
    Object.entries(pointsByWeek).flatMap(([week, points]) => {
      const statLine = statLines.get(Number(week))?.[playerId];
      return statLine ? { playerId, points, error: scoreStatLine(statLine, scoring) - points } : [];
    }),
  );
  return Object.entries(groupBy(games, game => String(getPosition(game.playerId))))
    .filter(
      ([, positionGames]) =>
        sumBy(positionGames, game => Math.abs(game.error)) >
        sumBy(positionGames, game => Math.abs(game.points)) * MAX_SCORING_ERROR,
    )
    .map(([position]) => position);
}

/** Without a stat line, exactly 0 cannot be told from a bye or an inactive week, and counts as not played. */
export function calculateRosteredSeasonPoints(
  rosteredPoints: RosteredPoints,
  weekCount: number,
): SeasonPoints {
  const weeks = range(1, weekCount + 1);
  return new Map(
    [...rosteredPoints].map(([playerId, pointsByWeek]) => [
      playerId,
      weeks.map(week => pointsByWeek[week] || null),
    ]),
  );
}

/** Starts from the platform's points, and adds from the stat lines each real 0 and each week as a free agent. */
export function calculateSeasonPoints(sources: ScoringSources): SeasonPoints {
  const { lastFinalWeek, scoring, rosteredPoints, statLines, getPosition } = sources;
  const seasonPoints = calculateRosteredSeasonPoints(rosteredPoints, lastFinalWeek);
  if (statLines.size === 0) return seasonPoints;
  const misscoredPositions = listMisscoredPositions(sources);

  for (const week of range(1, lastFinalWeek + 1)) {
    for (const [playerId, statLine] of Object.entries(statLines.get(week) ?? {})) {
      const position = getPosition(playerId);
      const isScorable = position !== null && !misscoredPositions.includes(position);
      const officialPoints = rosteredPoints.get(playerId)?.[week];
      if (officialPoints === undefined && !isScorable) continue;

      const weeklyPoints = seasonPoints.get(playerId) ?? Array<number | null>(lastFinalWeek).fill(null);
      weeklyPoints[week - 1] = officialPoints ?? scoreStatLine(statLine, scoring);
      seasonPoints.set(playerId, weeklyPoints);
    }
  }
  return seasonPoints;
}
