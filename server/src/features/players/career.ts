import type { CareerGame, CareerStint, PlayerCareer, StintRange } from '@rafters/contracts/players';
import { round, sumBy } from 'es-toolkit';
import type { NflWeek } from '../../platforms/nflDataSource';
import { toWeekOrdinal } from '../stints/stints';
import type { WeeklyPoints } from './weeklyPoints';

export type StoredStint = Omit<CareerStint, 'points' | 'pointsPerGame'>;

export interface StoredSeasonPoints {
  year: number;
  weeklyPoints: WeeklyPoints;
}

function containsWeek(stint: StintRange, { year, week }: NflWeek): boolean {
  const ordinal = toWeekOrdinal(year, week);
  return (
    toWeekOrdinal(stint.startYear, stint.startWeek) <= ordinal &&
    ordinal <= toWeekOrdinal(stint.endYear, stint.endWeek)
  );
}

/** A mid-week trade can leave a player on both rosters. That week's game counts once, for the stint that it ends. */
function isCountedInEarlierStint(game: CareerGame, stint: StintRange, previous?: StintRange): boolean {
  return (
    game.year === stint.startYear &&
    game.week === stint.startWeek &&
    game.year === previous?.endYear &&
    game.week === previous.endWeek
  );
}

/** Assigns each played week to its stint, and totals each stint. */
export function summarizeCareer(
  stints: StoredStint[],
  seasons: StoredSeasonPoints[],
): Pick<PlayerCareer, 'stints' | 'games'> {
  const games = seasons.flatMap(({ year, weeklyPoints }) =>
    weeklyPoints.flatMap((points, weekIndex): CareerGame | [] => {
      if (points === null) return [];
      const week = weekIndex + 1;
      const stintIndex = stints.findIndex(stint => containsWeek(stint, { year, week }));
      return { year, week, points, stintIndex: stintIndex === -1 ? null : stintIndex };
    }),
  );

  return {
    games,
    stints: stints.map((stint, index) => {
      const stintGames = games.filter(
        game => containsWeek(stint, game) && !isCountedInEarlierStint(game, stint, stints[index - 1]),
      );
      const points = sumBy(stintGames, game => game.points);
      return {
        ...stint,
        points: round(points, 2),
        pointsPerGame: stintGames.length > 0 ? round(points / stintGames.length, 2) : null,
      };
    }),
  };
}
