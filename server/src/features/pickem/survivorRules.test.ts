import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateSurvivorEntries } from './survivorRules';

const RESULTS_BY_LETTER = { W: 'won', L: 'lost', V: 'void', P: 'pending' };
const WEEK_COUNT = 3;

/** Each run has a letter for each week; any other character is a missed week. Returns the statuses in the same order. */
function listStatuses(runs: string[], closedWeekCount: number) {
  const weeks = range(1, WEEK_COUNT + 1).map(week => ({ week, isClosed: week <= closedWeekCount }));
  const members = runs.map((run, memberIndex) => ({
    userId: String(memberIndex),
    picks: [...run]
      .map((letter, index) => ({
        week: index + 1,
        choice: 'KC',
        result: RESULTS_BY_LETTER[letter],
        isLocked: true,
      }))
      .filter(pick => pick.result),
  }));
  const entries = calculateSurvivorEntries(members, weeks);
  return members.map(({ userId }) => entries.find(entry => entry.userId === userId).status);
}

test('the last member left wins', () => {
  expect(listStatuses(['WW', 'WL', 'L'], 2)).toEqual(['winner', 'eliminated', 'eliminated']);
});

test('the last member left has not won while their own game is pending', () => {
  expect(listStatuses(['WP', 'WL'], 2)).toEqual(['alive', 'eliminated']);
});

test('members who all lose together share the win', () => {
  expect(listStatuses(['WL', 'WL', 'L'], 2)).toEqual(['winner', 'winner', 'eliminated']);
});

test('a missed week shares the win like a loss', () => {
  expect(listStatuses(['WL', 'W-'], 2)).toEqual(['winner', 'winner']);
});

test('a member who never entered does not share the win', () => {
  expect(listStatuses(['L', 'L', '-W'], 2)).toEqual(['winner', 'winner', 'not_entered']);
});

test('members who survive the last week share the win', () => {
  expect(listStatuses(['WWW', 'WVW', 'WWL'], 3)).toEqual(['winner', 'winner', 'eliminated']);
});

test('a loss after the win changes nothing', () => {
  expect(listStatuses(['WL', 'LW'], 2)).toEqual(['winner', 'eliminated']);
});

test('a sole entrant plays on', () => {
  expect(listStatuses(['W', '-'], 1)).toEqual(['alive', 'not_entered']);
});

test('a finished season with an entrant has a winner and nobody alive', () => {
  const runs = fc.array(fc.stringMatching(/^[WLV][WLVx]{2}$/), { minLength: 1, maxLength: 12 });

  fc.assert(
    fc.property(runs, generatedRuns => {
      const statuses = listStatuses(generatedRuns, WEEK_COUNT);
      expect(statuses).toContain('winner');
      expect(statuses).not.toContain('alive');
    }),
  );
});
