import { expect, test } from 'vitest';
import { calculateSeasonPoints, scoreStatLine } from './weeklyPoints';

/** Returns each receiver's points in a season of one week. */
function calculateWeekPoints(officialPoints, statLines) {
  const seasonPoints = calculateSeasonPoints({
    lastFinalWeek: 1,
    scoring: { rec: 1, rec_yd: 0.1 },
    rosteredPoints: new Map(
      Object.entries(officialPoints).map(([playerId, points]) => [playerId, { 1: points }]),
    ),
    statLines: new Map([[1, statLines]]),
    getPosition: () => 'WR',
  });
  return Object.fromEntries([...seasonPoints].map(([playerId, [points]]) => [playerId, points]));
}

test('ignores stats that the league does not score', () => {
  expect(scoreStatLine({ rec: 5, rec_yd: 63, rec_tgt: 9 }, { rec: 0.5, rec_yd: 0.1 })).toBe(8.8);
});

test('counts a 0 with a stat line as played', () => {
  expect(calculateWeekPoints({ rostered: 0 }, { rostered: {} })).toEqual({ rostered: 0 });
});

test('counts a 0 without a stat line as not played', () => {
  expect(calculateWeekPoints({ rostered: 0 }, {})).toEqual({ rostered: null });
});

test("prefers the platform's points to the stat line", () => {
  expect(calculateWeekPoints({ rostered: 10.5 }, { rostered: { rec: 10 } })).toEqual({ rostered: 10.5 });
});

test("scores a free agent's stat line with the league's scoring", () => {
  expect(calculateWeekPoints({}, { freeAgent: { rec: 3, rec_yd: 40 } })).toEqual({ freeAgent: 7 });
});

test("leaves out free agents at a position whose scoring does not reproduce the platform's points", () => {
  expect(calculateWeekPoints({ rostered: 16 }, { rostered: { rec: 10 }, freeAgent: { rec: 3 } })).toEqual({
    rostered: 16,
  });
});
