import { expect, test } from 'vitest';
import { getResultByPoints } from '../../platforms/matchupResult';
import { calculateStandings } from './standings';

const POINTS = { a: 120, b: 110, c: 90, d: 80 };

function createMatchup(homeTeamId, awayTeamId, overrides = {}) {
  const [homePoints, awayPoints] = [POINTS[homeTeamId], POINTS[awayTeamId]];
  return {
    week: 1,
    kind: 'regular',
    homeTeamId,
    awayTeamId,
    homePoints,
    awayPoints,
    result: getResultByPoints(homePoints, awayPoints),
    ...overrides,
  };
}

function getRecord(teamId, matchups, hasMedianGames = false) {
  const teams = Object.keys(POINTS).map(id => ({ id, record: null }));
  return calculateStandings({ teams, matchups, hasMedianGames }).find(({ team }) => team.id === teamId)
    .record;
}

test('orders by win rate, then points for', () => {
  const createTeam = (id, wins, pointsFor) => ({
    id,
    record: { wins, losses: 2 - wins, ties: 0, pointsFor },
  });

  const standings = calculateStandings({
    teams: [createTeam('a', 1, 100), createTeam('b', 1, 300), createTeam('c', 2, 200)],
  });

  expect(standings.map(({ team }) => team.id)).toEqual(['c', 'b', 'a']);
});

test('counts both results of a doubleheader but its points once', () => {
  expect(getRecord('a', [createMatchup('a', 'b'), createMatchup('a', 'c')])).toMatchObject({
    wins: 2,
    pointsFor: 120,
  });
});

test('adds a result against the median', () => {
  expect(getRecord('b', [createMatchup('a', 'b'), createMatchup('c', 'd')], true)).toMatchObject({
    wins: 1,
    losses: 1,
  });
});

test.each([{ result: null }, { kind: 'playoff' }])('ignores a matchup with %j', overrides => {
  expect(getRecord('a', [createMatchup('a', 'b', overrides)])).toMatchObject({ wins: 0, pointsFor: 0 });
});
