import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findBestLineup } from './bestLineup';

const createSlots = (...names) => names.map(name => ({ name, positions: name.split('/') }));
const createPlayer = (positions, points) => ({ positions: positions.split('/'), points });
const canFillSlot = (player, slot) => player.positions.some(position => slot.positions.includes(position));

function searchExhaustively([slot, ...otherSlots], players) {
  if (!slot) return 0;
  const totals = players
    .filter(player => canFillSlot(player, slot))
    .map(
      player =>
        player.points +
        searchExhaustively(
          otherSlots,
          players.filter(other => other !== player),
        ),
    );
  return Math.max(searchExhaustively(otherSlots, players), ...totals);
}

const createPositionsArbitrary = maxLength =>
  fc.subarray(['QB', 'RB', 'WR', 'TE', 'LB'], { minLength: 1, maxLength });
const slotsArbitrary = fc.array(fc.record({ positions: createPositionsArbitrary(4) }), { maxLength: 5 });
const playersArbitrary = fc.array(
  fc.record({
    positions: createPositionsArbitrary(2),
    points: fc.integer({ min: -500, max: 4000 }).map(hundredths => hundredths / 100),
  }),
  { maxLength: 8 },
);

test('equals an exhaustive search on small rosters', () => {
  fc.assert(
    fc.property(slotsArbitrary, playersArbitrary, (slots, players) => {
      expect(findBestLineup(slots, players).points).toBeCloseTo(searchExhaustively(slots, players), 6);
    }),
    { numRuns: 1000 },
  );
});

test('starts each player only in a slot that he can fill', () => {
  fc.assert(
    fc.property(slotsArbitrary, playersArbitrary, (slots, players) => {
      const { starters } = findBestLineup(slots, players);

      expect(starters.filter((starter, index) => starter && !canFillSlot(starter, slots[index]))).toEqual([]);
    }),
  );
});

test('keeps the only running back out of a flex slot that comes first', () => {
  const players = [createPlayer('RB', 20), createPlayer('WR', 10)];

  expect(findBestLineup(createSlots('RB/WR/TE', 'RB'), players).points).toBe(30);
});

test('starts a second quarterback in the superflex slot', () => {
  const players = [createPlayer('QB', 25), createPlayer('QB', 18), createPlayer('RB', 12)];

  expect(findBestLineup(createSlots('QB', 'QB/RB/WR/TE'), players).points).toBe(43);
});

test('moves a multi-position player to the position with the weaker alternative', () => {
  const players = [createPlayer('QB/TE', 22), createPlayer('QB', 20), createPlayer('TE', 5)];

  expect(findBestLineup(createSlots('QB', 'TE'), players).points).toBe(42);
});

test('leaves a slot empty rather than start a negative score', () => {
  expect(findBestLineup(createSlots('DEF'), [createPlayer('DEF', -3)])).toEqual({
    starters: [null],
    points: 0,
  });
});
