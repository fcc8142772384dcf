import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculatePor, findReplacementPlayers } from './replacement';

const FLEX = ['RB', 'WR', 'TE'];
const SUPERFLEX = ['QB', ...FLEX];

function findReplacements(pointsByPosition, slots, teamCount) {
  const players = Object.entries(pointsByPosition).flatMap(([position, points]) =>
    points.map(pointsPerGame => ({ position, pointsPerGame })),
  );
  return findReplacementPlayers(players, {
    teamCount,
    rosterSlots: slots.map(positions => ({ name: '', positions })),
  });
}

function findReplacementPoints(pointsByPosition, slots, teamCount = 1) {
  const replacements = [...findReplacements(pointsByPosition, slots, teamCount)];
  return Object.fromEntries(replacements.map(([position, player]) => [position, player.pointsPerGame]));
}

test('measures POR from the 25th running back with 12 teams and 2 slots', () => {
  const replacements = findReplacements({ RB: range(32, 0, -1) }, [['RB'], ['RB']], 12);

  expect(calculatePor({ position: 'RB', pointsPerGame: 14.5 }, replacements)).toBe(6.5);
});

test('is the player ranked starters × teams + 1 without flex slots', () => {
  const pointsArbitrary = fc.array(fc.integer({ min: -5, max: 40 }), { minLength: 40, maxLength: 60 });
  fc.assert(
    fc.property(
      pointsArbitrary,
      fc.integer({ min: 1, max: 3 }),
      fc.integer({ min: 1, max: 12 }),
      (points, slotCount, teamCount) => {
        const slots = range(slotCount).map(() => ['WR']);

        expect(findReplacementPoints({ WR: points }, slots, teamCount).WR).toBe(
          points.toSorted((first, second) => second - first)[slotCount * teamCount],
        );
      },
    ),
  );
});

test('gives a flex slot to the best remaining player', () => {
  expect(findReplacementPoints({ RB: [20, 9, 8], WR: [18, 12, 7] }, [FLEX, ['RB'], ['WR']])).toEqual({
    RB: 9,
    WR: 7,
  });
});

test('lowers the quarterback replacement with a superflex slot', () => {
  expect(findReplacementPoints({ QB: [24, 19, 11], RB: [20, 9] }, [['QB'], ['RB'], SUPERFLEX])).toEqual({
    QB: 11,
    RB: 9,
  });
});

test('fills the narrower flex slot first', () => {
  expect(findReplacementPoints({ QB: [15, 3], RB: [20, 10, 5] }, [SUPERFLEX, FLEX])).toEqual({
    QB: 3,
    RB: 10,
  });
});

test('uses the last player of an exhausted pool', () => {
  expect(findReplacementPoints({ K: [9, 7] }, [['K']], 12)).toEqual({ K: 7 });
});

test('fills defensive slots', () => {
  expect(findReplacementPoints({ LB: [14, 12, 10], DB: [11, 8] }, [['LB'], ['DL', 'LB', 'DB']])).toEqual({
    LB: 10,
    DB: 11,
  });
});

test('breaks a tie for a flex slot the same way in any order of players', () => {
  expect(findReplacementPoints({ WR: [10, 4], RB: [10, 6] }, [FLEX])).toEqual(
    findReplacementPoints({ RB: [10, 6], WR: [10, 4] }, [FLEX]),
  );
});
