import { LEAGUE_FORMATS } from '@rafters/contracts/linking';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROSTER_SLOTS } from '../../../../test/fakes/generator/simulation';
import { calculateMarketValues, getMarket } from './marketValue';

const SETTINGS = { format: 'redraft', teamCount: 1, rosterSlots: ROSTER_SLOTS, lastFinalWeek: 0 };
const RECEIVER = {
  position: 'WR',
  age: 25,
  projectedPoints: 14,
  draftValue: null,
  absentWeekCount: 0,
  premium: 0,
};

/** Values one player beside five receivers who project from 20 down to 8 points. */
function calculateValue(outlook, settings = {}) {
  const others = [20, 17, 12, 10, 8].map(points => ({
    ...RECEIVER,
    playerId: String(points),
    projectedPoints: points,
  }));
  const values = calculateMarketValues([...others, { ...RECEIVER, ...outlook, playerId: 'p' }], {
    ...SETTINGS,
    ...settings,
  });
  return values.get('p')?.value;
}

test('keeps every value an integer from 0 to 10,000', () => {
  const outlookArbitrary = fc.record({
    playerId: fc.uuid(),
    position: fc.constantFrom('QB', 'RB', 'WR', 'TE', 'K', 'DEF'),
    age: fc.option(fc.integer({ min: -5, max: 90 })),
    projectedPoints: fc.option(fc.double({ min: -1000, max: 1000, noNaN: true })),
    draftValue: fc.option(fc.integer({ min: 0, max: 10_000 })),
    absentWeekCount: fc.nat(22),
    premium: fc.double({ min: -0.99, max: 10, noNaN: true }),
  });
  const settingsArbitrary = fc.record({
    format: fc.constantFrom(...LEAGUE_FORMATS),
    teamCount: fc.integer({ min: 1, max: 32 }),
    lastFinalWeek: fc.nat(18),
  });

  fc.assert(
    fc.property(
      fc.array(outlookArbitrary, { maxLength: 60, size: 'max' }),
      settingsArbitrary,
      (outlooks, settings) =>
        [...calculateMarketValues(outlooks, { ...SETTINGS, ...settings }).values()].every(
          ({ value }) => Number.isInteger(value) && value >= 0 && value <= 10_000,
        ),
    ),
  );
});

test('gives the best POR 10,000 when there are no drafts or trades', () => {
  expect(calculateValue({ projectedPoints: 25 })).toBe(10_000);
});

test('still orders players below replacement level', () => {
  expect(calculateValue({ projectedPoints: 7 })).toBeGreaterThan(calculateValue({ projectedPoints: 5 }));
});

test('pays for youth in dynasty', () => {
  const settings = { format: 'dynasty' };

  expect(calculateValue({ age: 22 }, settings)).toBeGreaterThan(calculateValue({ age: 31 }, settings));
});

test('ignores age in redraft', () => {
  expect(calculateValue({ age: 22 })).toBe(calculateValue({ age: 31 }));
});

test('shifts from the draft value to the POR value as the season advances', () => {
  const getExcess = lastFinalWeek =>
    calculateValue({ draftValue: 9000 }, { lastFinalWeek }) - calculateValue({});

  expect(getExcess(10) / getExcess(0)).toBeCloseTo(0.25);
});

test('applies a trade premium to three quarters of the value', () => {
  expect(calculateValue({ premium: 0.2 }) / calculateValue({})).toBeCloseTo(1.15);
});

test('values an unprojected rookie at his draft value', () => {
  expect(calculateValue({ projectedPoints: null, draftValue: 2450 })).toBe(2450);
});

test('has no value without any evidence', () => {
  expect(calculateValue({ projectedPoints: null })).toBeUndefined();
});

test('puts a keeper league with a superflex slot in the redraft superflex market', () => {
  const rosterSlots = [...ROSTER_SLOTS, { name: 'SUPER_FLEX', positions: ['QB', 'RB'] }];

  expect(getMarket({ format: 'keeper', rosterSlots })).toBe('redraft_superflex');
});
