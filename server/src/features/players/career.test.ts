import { expect, test } from 'vitest';
import { summarizeCareer } from './career';

const STINT = { startYear: 2025, startWeek: 2, endYear: 2026, endWeek: 1 };
const SEASONS = [
  { year: 2025, weeklyPoints: [30, 10, null, 0] },
  { year: 2026, weeklyPoints: [20, 5] },
];

test('totals the played weeks of a stint across seasons', () => {
  expect(summarizeCareer([STINT], SEASONS).stints).toMatchObject([{ points: 30, pointsPerGame: 10 }]);
});

test('assigns no stint to a game as a free agent', () => {
  expect(summarizeCareer([STINT], SEASONS).games.map(game => game.stintIndex)).toEqual([null, 0, 0, 0, null]);
});

test('has no points per game for a stint without a game', () => {
  expect(summarizeCareer([STINT], []).stints).toMatchObject([{ points: 0, pointsPerGame: null }]);
});

test('counts the game of a week on two rosters once', () => {
  const nextStint = { startYear: 2026, startWeek: 1, endYear: 2026, endWeek: 2 };

  expect(summarizeCareer([STINT, nextStint], SEASONS).stints).toMatchObject([{ points: 30 }, { points: 5 }]);
});
