import { describePoll } from './pollText';

const now = new Date('2026-11-18T17:00:00Z');

test.each([
  ['No votes yet', 0, null],
  ['1 vote · Closes in 3 days', 1, '2026-11-21T17:00:00Z'],
  ['9 votes · Final results', 9, '2026-11-18T17:00:00Z'],
])('describes a poll as "%s"', (expectedText, voteCount, closesAt) => {
  expect(describePoll({ options: [], votes: Array(voteCount), closesAt }, now)).toBe(expectedText);
});
