import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gradeSides } from './tradeSides';

const TEAM_IDS = ['a', 'b', 'c', 'd'];

function gradeAssets(...assets) {
  return gradeSides(
    TEAM_IDS.map(teamId => ({ teamId })),
    assets.map(asset => ({ valueAtTrade: 0, valueNow: 0, pointsSince: 0, ...asset })),
  );
}

function gradeOwnSide(receivedAssets, givenAssets) {
  return gradeAssets(
    ...receivedAssets.map(asset => ({ ...asset, fromTeamId: 'b', toTeamId: 'a' })),
    ...givenAssets.map(asset => ({ ...asset, fromTeamId: 'a', toTeamId: 'b' })),
  ).find(side => side.teamId === 'a');
}

const assetsArbitrary = fc.array(
  fc
    .record({
      teamIds: fc.shuffledSubarray(TEAM_IDS, { minLength: 2, maxLength: 2 }),
      valueAtTrade: fc.nat(10_000),
      valueNow: fc.nat(10_000),
      pointsSince: fc.integer({ min: -500, max: 200_000 }).map(hundredths => hundredths / 100),
    })
    .map(({ teamIds: [fromTeamId, toTeamId], ...measures }) => ({ fromTeamId, toTeamId, ...measures })),
  { minLength: 1 },
);

test.each(['valueNow', 'valueAtTrade', 'pointsSince'])("a trade's deltas in %s sum to 0", basis => {
  fc.assert(
    fc.property(assetsArbitrary, assets => {
      expect(sumBy(gradeAssets(...assets), side => side.results[basis].net)).toBeCloseTo(0, 6);
    }),
  );
});

test('grades by value now, whatever the value at the time', () => {
  const side = gradeOwnSide(
    [{ valueAtTrade: 100, valueNow: 4000 }],
    [{ valueAtTrade: 9000, valueNow: 3000 }],
  );

  expect(side).toMatchObject({ grade: 'A', isGradedAtTrade: false });
});

test('falls back to the grade at the time when both totals are 0 now', () => {
  const side = gradeOwnSide([{ valueAtTrade: 1000 }], [{ valueAtTrade: 850 }]);

  expect(side).toMatchObject({ grade: 'B', isGradedAtTrade: true });
});

test('grades C when both totals were always 0', () => {
  expect(gradeOwnSide([{}], [{}]).grade).toBe('C');
});

test('grades C when both totals are 0 now and one was unknown', () => {
  const side = gradeOwnSide([{ valueAtTrade: null }], [{ valueAtTrade: 850 }]);

  expect(side).toMatchObject({ grade: 'C', isGradedAtTrade: false });
});

test('has no value at the time for a side that received only unknown players', () => {
  const side = gradeOwnSide([{ valueAtTrade: null, valueNow: 500 }], [{ valueAtTrade: 850 }]);

  expect(side).toMatchObject({ valueAtTrade: null, results: { valueAtTrade: null } });
});

test('counts an unknown player as 0 beside a known asset', () => {
  expect(gradeOwnSide([{ valueAtTrade: null }, { valueAtTrade: 900 }], [{}]).valueAtTrade).toBe(900);
});

test('grades a team that received nothing', () => {
  expect(gradeOwnSide([], [{ valueNow: 500 }])).toMatchObject({ assets: [], grade: 'F' });
});

test('lists only the teams in the trade, the winner first', () => {
  const sides = gradeAssets({ fromTeamId: 'a', toTeamId: 'c', valueNow: 500 });

  expect(sides.map(side => side.teamId)).toEqual(['c', 'a']);
});
