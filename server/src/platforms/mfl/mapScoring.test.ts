import { expect, test } from 'vitest';
import { mapScoring } from './mapScoring';

/** Each rule is "positions event range points". */
function mapRules(rules) {
  return mapScoring(
    rules.map(text => {
      const [positions, event, range, points] = text.split(' ');
      return { positions, rule: [{ event, range, points }] };
    }),
  );
}

test.each([
  ['a range that starts below 0', ['QB PY -50-999 *.04'], { pass_yd: 0.04 }],
  ['points for several units', ['RB RY 0-999 1/10'], { rush_yd: 0.1 }],
  ['a flat bonus', ['QB PY 300-399 3'], { bonus_pass_yd_300: 3 }],
  ['a sum of events', ['WR UY+KY 1-999 *.03'], { kr_yd: 0.03, pr_yd: 0.03 }],
  [
    'overlapping position groups',
    ['RB|WR|TE CC 0-99 *.5', 'TE CC 0-99 *.5'],
    { rec: 0.5, bonus_rec_te: 0.5 },
  ],
  ['the length of a touchdown', ['QB PS 0-100 4'], { pass_td: 4 }],
  ['the length of a field goal', ['PK FG 40-49 4', 'PK FG 50-99 *.1'], { fgm_40_49: 4, fgm_50p: 5.4 }],
])('maps %s', (_description, rules, expectedScoring) => {
  expect(mapRules(rules)).toEqual(expectedScoring);
});
