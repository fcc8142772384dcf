import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculatePowerRankings, calculateZScore } from './powerRankings';

const DEFAULT_WEIGHTS = { pointsFor: 40, allPlay: 40, form: 20 };
const FORM_ONLY = { pointsFor: 0, allPlay: 0, form: 100 };

function rankTeams(weeklyPointsByTeam, weights = DEFAULT_WEIGHTS) {
  const scores = Object.entries(weeklyPointsByTeam).flatMap(([teamId, weeklyPoints]) =>
    weeklyPoints.map((points, index) => ({ teamId, week: index + 1, points })),
  );
  return calculatePowerRankings(scores, weights);
}

const pointsArbitrary = fc.integer({ min: 0, max: 20_000 }).map(hundredths => hundredths / 100);
const seasonArbitrary = fc.array(fc.array(pointsArbitrary, { minLength: 5, maxLength: 5 }), {
  minLength: 2,
  maxLength: 12,
});

test('uses the population deviation', () => {
  expect(calculateZScore(9, [2, 4, 4, 4, 5, 5, 7, 9])).toBe(2);
});

test('gives a z-score of 0 when all values are equal', () => {
  expect(calculateZScore(0.1, [0.1, 0.1, 0.1])).toBe(0);
});

test('records an equal score as an all-play tie', () => {
  expect(rankTeams({ a: [100], b: [100], c: [90] })[0].allPlayRecord).toEqual({
    wins: 1,
    losses: 0,
    ties: 1,
  });
});

test('measures form over the last three weeks only', () => {
  expect(rankTeams({ early: [500, 90, 90, 90], late: [10, 91, 91, 91] }, FORM_ONLY)[0].teamId).toBe('late');
});

test('breaks a tie by points for', () => {
  expect(rankTeams({ a: [10, 90, 90, 90], b: [20, 90, 90, 90] }, FORM_ONLY)[0].teamId).toBe('b');
});

test('reports the ranks gained since the previous week', () => {
  expect(rankTeams({ a: [100, 50], b: [90, 60], c: [80, 200] })[0]).toMatchObject({
    teamId: 'c',
    rankChange: 2,
  });
});

test('has no rank change after the first week', () => {
  expect(rankTeams({ a: [100], b: [90] })[0].rankChange).toBeNull();
});

test('assigns each rank once', () => {
  fc.assert(
    fc.property(seasonArbitrary, season => {
      expect(rankTeams(season).map(team => team.rank)).toEqual(range(1, season.length + 1));
    }),
  );
});

test('gives scores that sum to 0', () => {
  fc.assert(
    fc.property(seasonArbitrary, season => {
      expect(sumBy(rankTeams(season), team => team.score)).toBeCloseTo(0);
    }),
  );
});
