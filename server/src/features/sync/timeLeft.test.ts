import { expect, test } from 'vitest';
import { estimateSecondsLeft } from './timeLeft';

const ADAPTERS = {
  sleeper: { secondsPerSeason: 1 },
  espn: { secondsPerSeason: 10 },
  mfl: { secondsPerSeason: 30 },
};
const OWN_BACKLOG = { leagueId: 'own', platform: 'mfl', seasonCount: 4.5 };

test.each([
  ['no other import', [], 135],
  ['an import from another platform', [{ leagueId: 'other', platform: 'espn', seasonCount: 9 }], 135],
  ['a shorter import from the same platform', [{ leagueId: 'other', platform: 'mfl', seasonCount: 1 }], 165],
  ['a longer import from the same platform', [{ leagueId: 'other', platform: 'mfl', seasonCount: 20 }], 270],
])('estimates the time left beside %s', (_description, otherBacklogs, expectedSeconds) => {
  expect(estimateSecondsLeft([OWN_BACKLOG, ...otherBacklogs], 'own', ADAPTERS)).toBe(expectedSeconds);
});

test('has no estimate for a league without a backlog', () => {
  expect(estimateSecondsLeft([OWN_BACKLOG], 'other', ADAPTERS)).toBeNull();
});
