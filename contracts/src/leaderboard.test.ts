import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PREDICTIONS_WEEK, rankSeason, rankWeek } from './leaderboard';

const createMembers = (...points) =>
  points.map((pointsByWeek, index) => ({ userId: String(index), pointsByWeek }));

test('tied members share a rank, and the next rank is skipped', () => {
  const rows = rankWeek(createMembers({ 1: 9 }, { 1: 7 }, { 1: 7 }, {}), 1);

  expect(rows.map(row => row.rank)).toEqual([1, 2, 2, 4]);
});

test('the season total includes predictions', () => {
  expect(rankSeason(createMembers({ 1: 9, 2: 8, [PREDICTIONS_WEEK]: 10 }))[0].points).toBe(27);
});

test('rank change compares with the standings before the latest week', () => {
  expect(rankSeason(createMembers({ 9: 9, 10: 1 }, { 9: 8, 10: 8 }))).toMatchObject([
    { userId: '1', rankChange: 1 },
    { userId: '0', rankChange: -1 },
  ]);
});

test('a rank is one more than the number of members with more points', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5)), totals => {
      const rows = rankSeason(createMembers(...totals.map(points => ({ 1: points }))));
      for (const row of rows) expect(row.rank).toBe(totals.filter(points => points > row.points).length + 1);
    }),
  );
});
