import { expect, test } from 'vitest';
import { orderByFinish } from './finalStandings';

/** Orders the teams A to D, which are in that order in the standings. */
function getOrder(fieldsByTeam, finalistIds = [null, null]) {
  const teamSeasons = ['A', 'B', 'C', 'D'].map((teamId, index) => ({
    team: { teamId },
    standingRank: index + 1,
    finalRank: null,
    ...fieldsByTeam[teamId],
  }));
  return orderByFinish(teamSeasons, finalistIds)
    .map(({ team }) => team.teamId)
    .join('');
}

test('fills the ranks that the platform left open by standing', () => {
  expect(getOrder({ C: { finalRank: 1 }, A: { finalRank: 4 } })).toBe('CBDA');
});

test('puts a playoff team ahead of a better record that missed the playoffs', () => {
  expect(getOrder({ A: { isPlayoffTeam: true }, C: { isPlayoffTeam: true } })).toBe('ACBD');
});

test("puts overridden finalists ahead of the platform's", () => {
  expect(getOrder({ A: { finalRank: 1 }, B: { finalRank: 2 } }, ['D', 'A'])).toBe('DABC');
});
