import { expect, test } from 'vitest';
import { ROSTER_SLOTS } from '../../../../test/fakes/generator/simulation';
import { calculateCurrentValues } from './currentValues';

/** Values the only startable player of a dynasty league, who is worth 10,000 while he plays. */
function calculateValue({ player = {}, weeklyPoints = [], ...evidence }) {
  const season = {
    year: 2026,
    format: 'dynasty',
    scoring: { rec: 1 },
    rosterSlots: ROSTER_SLOTS,
    teamCount: 12,
    lastFinalWeek: weeklyPoints.length,
    findPlayer: playerId =>
      playerId === 'p' ? { playerId, position: 'WR', nflTeam: 'KC', isActive: true, ...player } : null,
  };
  const points = new Map(Object.entries({ p: weeklyPoints, punter: weeklyPoints.map(() => 1) }));
  return calculateCurrentValues({ season, points, ...evidence }, new Map()).get('p')?.value;
}

const previousPoints = new Map([['p', [12, 14]]]);

test('has no value for a retired player', () => {
  expect(calculateValue({ player: { nflTeam: null, isActive: false }, previousPoints })).toBeUndefined();
});

test('treats an active player without a team as retired once the season has started without him', () => {
  expect(calculateValue({ player: { nflTeam: null }, previousPoints, weeklyPoints: [null] })).toBeUndefined();
});

test('keeps the value of a player who is unsigned in the offseason', () => {
  expect(calculateValue({ player: { nflTeam: null }, previousPoints })).toBe(10_000);
});

test('does not discount a bye week', () => {
  expect(calculateValue({ weeklyPoints: [12, 14, null] })).toBe(10_000);
});

test('discounts each further week of an absence', () => {
  expect(calculateValue({ weeklyPoints: [12, null, null, null] })).toBe(9604);
});

test('does not discount weeks for which nobody has a score', () => {
  expect(calculateValue({ weeklyPoints: [null, null, null], points: new Map(), previousPoints })).toBe(
    10_000,
  );
});

test('ends the discount when the player is projected to return', () => {
  expect(calculateValue({ weeklyPoints: [12, null, null, null], weekProjections: { p: { rec: 6 } } })).toBe(
    10_000,
  );
});

test('discounts a player on injured reserve at once', () => {
  expect(calculateValue({ player: { injuryStatus: 'IR' }, weeklyPoints: [12] })).toBe(9224);
});

test('does not price a returning player by his draft round', () => {
  const draftResults = new Map([['p', { round: 4, rank: 40, roundCount: 4 }]]);

  expect(calculateValue({ weeklyPoints: [12], previousPoints, draftResults })).toBe(10_000);
});

test.each([
  { draft: 'rookie', roundCount: 4, expectedValue: 2450 },
  { draft: 'startup', roundCount: 25, expectedValue: 7000 },
])(
  'values the fifth pick of a $draft draft at $expectedValue before his first game',
  ({ roundCount, expectedValue }) => {
    expect(calculateValue({ draftResults: new Map([['p', { round: 1, rank: 5, roundCount }]]) })).toBe(
      expectedValue,
    );
  },
);
