import { describe, expect, test } from 'vitest';
import { listCareers } from '../careers';
import { listTeamGames } from '../games';
import { calculateRecords } from './calculateRecords';

const NAMES = ['A', 'B', 'C'];

/** A final regular-season game in 2024 in which A hosts B. */
function createMatchup(week, homePoints, awayPoints, { year = 2024, opponent = 'B', ...overrides } = {}) {
  const result = ['away', 'tie', 'home'][Math.sign(homePoints - awayPoints) + 1];
  const teamIds = { homeTeamId: `A${year}`, awayTeamId: opponent + year };
  return {
    matchupId: `${year}:${week}:${opponent}`,
    year,
    week,
    weekCount: 1,
    kind: 'regular',
    ...teamIds,
    homePoints,
    awayPoints,
    result,
    ...overrides,
  };
}

/** Returns a record's entries as [rank, name, value]. `seasonFields` apply to every team. */
function listEntries(recordKey, matchups, seasonFields = {}) {
  const managers = NAMES.map(name => ({ managerId: name, name }));
  const teamSeasons = [2024, 2025].flatMap(year =>
    managers.map(manager => ({
      team: { ...manager, teamId: manager.name + year },
      year,
      wins: 1,
      losses: 1,
      ties: 0,
      isRegularSeasonOver: true,
      ...seasonFields,
    })),
  );
  const teams = teamSeasons.map(season => season.team);
  const history = { managers, banners: [], teamSeasons, matchups, games: listTeamGames(matchups, teams) };
  return calculateRecords({ history, careers: listCareers(history), playerCandidates: {}, manualRecords: [] })
    .find(record => record.recordKey === recordKey)
    .entries.map(({ rank, holder, value }) => [rank, holder.name, value]);
}

const ORDINARY_GAME = createMatchup(1, 100, 90);

describe('week records', () => {
  test.each([
    ['a two-week final', { kind: 'playoff', weekCount: 2 }],
    ['a consolation game', { kind: 'consolation' }],
    ['an unfinished game', { result: null }],
  ])('exclude %s', (_description, overrides) => {
    expect(listEntries('highestWeek', [ORDINARY_GAME, createMatchup(2, 250, 240, overrides)])[0]).toEqual([
      1,
      'A',
      100,
    ]);
  });

  test('take no low from a score of 0', () => {
    expect(listEntries('lowestWeek', [ORDINARY_GAME, createMatchup(2, 120, 0)])[0]).toEqual([1, 'B', 90]);
  });

  test('take no blowout from a score of 0', () => {
    expect(listEntries('biggestBlowout', [ORDINARY_GAME, createMatchup(2, 120, 0)])).toEqual([[1, 'A', 10]]);
  });

  test('take no low from a score that its official win contradicts', () => {
    expect(
      listEntries('lowestWeek', [ORDINARY_GAME, createMatchup(2, 60, 95, { result: 'home' })])[0],
    ).toEqual([1, 'B', 90]);
  });

  test('are shared by margins that differ only by floating-point error', () => {
    expect(listEntries('closestWin', [createMatchup(1, 100.3, 100.2), createMatchup(2, 80.1, 80.2)])).toEqual(
      [
        [1, 'A', 0.1],
        [1, 'B', 0.1],
      ],
    );
  });
});

describe('a doubleheader', () => {
  const matchups = [ORDINARY_GAME, createMatchup(1, 100, 80, { opponent: 'C' })];

  test.each(['highestWeek', 'mostSeasonPoints', 'mostCareerPoints'])(
    'counts its points once in %s',
    recordKey => {
      expect(listEntries(recordKey, matchups).map(([, , value]) => value)).toEqual([100, 90, 80]);
    },
  );

  test('counts both results in a streak', () => {
    expect(listEntries('longestWinStreak', matchups)).toEqual([[1, 'A', 2]]);
  });
});

describe('season records', () => {
  test('average by weeks when median games double the results', () => {
    const matchups = [ORDINARY_GAME, createMatchup(2, 120, 90)];

    expect(listEntries('highestSeasonAverage', matchups, { wins: 4, losses: 0 })[0]).toEqual([1, 'A', 110]);
  });

  test('leave a missing score out of the average', () => {
    expect(listEntries('lowestSeasonAverage', [ORDINARY_GAME, createMatchup(2, 120, 0)])[0]).toEqual([
      1,
      'B',
      90,
    ]);
  });

  test('wait for the end of the regular season', () => {
    expect(listEntries('bestSeasonRecord', [ORDINARY_GAME], { isRegularSeasonOver: false })).toEqual([]);
  });
});

describe('a win streak', () => {
  test('continues in the next season', () => {
    expect(
      listEntries('longestWinStreak', [ORDINARY_GAME, createMatchup(1, 100, 90, { year: 2025 })]),
    ).toEqual([[1, 'A', 2]]);
  });

  test('ends with a tie', () => {
    expect(
      listEntries('longestWinStreak', [ORDINARY_GAME, createMatchup(2, 90, 90), createMatchup(3, 100, 90)]),
    ).toEqual([]);
  });

  test('survives a week without data', () => {
    expect(
      listEntries('longestWinStreak', [ORDINARY_GAME, createMatchup(2, 0, 0), createMatchup(3, 100, 90)]),
    ).toEqual([[1, 'A', 2]]);
  });
});
