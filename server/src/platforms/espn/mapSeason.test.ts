import { describe, expect, test } from 'vitest';
import { mapScoring } from './mapScoring';
import { mapSeason } from './mapSeason';
import { leagueSchema, transactionsSchema } from './responses';

const createTeam = (id, fields = {}) => ({
  id,
  name: `Team ${id}`,
  playoffSeed: 3 - id,
  record: { overall: {} },
  ...fields,
});

/** Maps a finished season of two teams, whose playoffs start in matchup period 2. */
function mapResponses({
  matchupPeriods = { 1: [1], 2: [2], 3: [3] },
  transactions = [],
  lineups = [],
  year = 2025,
  ...league
}) {
  const settings = {
    name: 'League',
    size: 2,
    draftSettings: {},
    rosterSettings: { lineupSlotCounts: { 2: 2, 20: 5, 23: 1 } },
    scheduleSettings: { matchupPeriodCount: 1, matchupPeriods },
    scoringSettings: { scoringItems: [] },
  };
  return mapSeason({
    year,
    lineups,
    league: leagueSchema.parse({
      settings,
      status: { latestScoringPeriod: 19 },
      teams: [createTeam(1), createTeam(2)],
      ...league,
    }),
    transactions: transactionsSchema.parse({ transactions }).transactions,
    draftPicks: [],
    players: [],
    hasAllWeeks: true,
  });
}

function createMatchup(matchupPeriodId, winner, home, away) {
  return {
    matchupPeriodId,
    winner,
    playoffTierType: 'WINNERS_BRACKET',
    home: { teamId: 1, ...home },
    away: away && { teamId: 2, ...away },
  };
}

describe('games', () => {
  test('splits a two-week matchup into weekly points', () => {
    const home = { totalPoints: 190, pointsByScoringPeriod: { 2: 100, 3: 90 } };
    const season = mapResponses({
      matchupPeriods: { 1: [1], 2: [3, 2] },
      schedule: [createMatchup(2, 'HOME', home, {})],
    });

    expect(season.matchups).toMatchObject([{ week: 2, weekCount: 2, homePoints: 190 }]);
    expect(season.teamWeeks.filter(({ teamId }) => teamId === '1')).toMatchObject([
      { points: 100 },
      { points: 90 },
    ]);
  });

  test('joins two legs in consecutive periods into one matchup', () => {
    const createSide = (totalPoints, week, points) => ({
      totalPoints,
      pointsByScoringPeriod: { [week]: points },
    });
    const schedule = [
      createMatchup(2, 'HOME', createSide(0, 2, 100), createSide(0, 2, 90)),
      createMatchup(3, 'AWAY', createSide(180, 3, 80), createSide(200, 3, 110)),
    ];

    const season = mapResponses({ schedule });

    expect(season.matchups).toMatchObject([{ week: 2, weekCount: 2, awayPoints: 200, result: 'away' }]);
    expect(season.teamWeeks.map(({ points }) => points)).toEqual([100, 90, 80, 110]);
  });

  test('gives a bye without weekly points or a roster its total, and no matchup', () => {
    const season = mapResponses({ schedule: [createMatchup(2, 'UNDECIDED', { totalPoints: 113 })] });

    expect(season).toMatchObject({ matchups: [], teamWeeks: [{ week: 2, points: 113, lineup: [] }] });
  });

  test('has live points for the week in progress', () => {
    const schedule = [
      createMatchup(1, 'UNDECIDED', { totalPoints: 0, pointsByScoringPeriod: { 1: 41.5 } }, {}),
    ];

    expect(mapResponses({ schedule, status: { latestScoringPeriod: 1 } }).matchups).toMatchObject([
      { homePoints: 41.5, result: null },
    ]);
  });

  test('gives a tied final to the better seed', () => {
    const schedule = [createMatchup(3, 'TIE', { totalPoints: 99 }, { totalPoints: 99 })];

    expect(mapResponses({ schedule })).toMatchObject({ championTeamId: '2', runnerUpTeamId: '1' });
  });

  test('gives each starter a slot, and none to the bench or injured reserve', () => {
    const entries = [23, 2, 20, 2, 21].map((lineupSlotId, index) => ({
      lineupSlotId,
      playerId: String(index),
      playerPoolEntry: { appliedStatTotal: 1 },
    }));

    const { teamWeeks } = mapResponses({
      schedule: [createMatchup(1, 'HOME', { totalPoints: 3 })],
      lineups: [{ week: 1, teamId: '1', entries }],
    });

    expect(teamWeeks[0].lineup.map(entry => entry.isStarter && entry.slotIndex)).toEqual([
      2,
      0,
      false,
      1,
      false,
    ]);
  });

  test('is in the preseason until the draft', () => {
    expect(
      mapResponses({ draftDetail: { drafted: false }, status: { latestScoringPeriod: 1 } }),
    ).toMatchObject({ status: 'preseason', lastFinalWeek: 0 });
  });
});

describe('transactions', () => {
  const TRADED = { type: 'TRADE', playerId: 10, fromTeamId: 1, toTeamId: 2 };
  const ADDED = { type: 'ADD', playerId: 11, fromTeamId: 0, toTeamId: 1 };
  const DROPPED = { type: 'DROP', playerId: 12, fromTeamId: 2, toTeamId: 0 };
  const createRow = (type, items, fields = {}) => ({
    id: 'row',
    relatedTransactionId: 'proposal',
    status: 'EXECUTED',
    type,
    items,
    ...fields,
  });
  const mapRows = (...transactions) => mapResponses({ transactions }).transactions;

  test('stores one trade for all the rows of a proposal', () => {
    const rows = [
      createRow('TRADE_ACCEPT', [DROPPED], { id: 'incomplete', status: undefined }),
      createRow('TRADE_UPHOLD', [], { id: 'vote' }),
      createRow('TRADE_ACCEPT', [TRADED], { id: 'first-card', isPending: true }),
      createRow('TRADE_ACCEPT', [TRADED], { id: 'second-card' }),
    ];

    expect(mapRows(...rows)).toMatchObject([{ id: 'proposal', type: 'trade', assets: [{ playerId: '10' }] }]);
  });

  test('separates a drop from its trade', () => {
    expect(mapRows(createRow('TRADE_ACCEPT', [TRADED, DROPPED]))).toMatchObject([
      { type: 'trade', assets: [{ playerId: '10' }] },
      { type: 'free_agent', assets: [{ playerId: '12' }] },
    ]);
  });

  test.each(['PENDING', 'CANCELED', 'FAILED_ROSTERLIMIT'])('ignores a %s claim', status => {
    expect(mapRows(createRow('WAIVER', [ADDED], { status }))).toEqual([]);
  });

  test.each([0, -1])('reads team %d of an automated waiver as free agency', fromTeamId => {
    const row = createRow('WAIVER', [{ ...ADDED, fromTeamId }], {
      teamId: -2147483648,
      memberId: 'NightlyProcess',
    });

    expect(mapRows(row)).toMatchObject([{ type: 'waiver', assets: [{ fromTeamId: null, toTeamId: '1' }] }]);
  });

  test('keeps a standalone drop, without its lineup moves', () => {
    expect(mapRows(createRow('ROSTER', [DROPPED, { type: 'LINEUP', playerId: 13 }]))).toMatchObject([
      { assets: [{ playerId: '12', toTeamId: null }] },
    ]);
  });

  test("is partial if the teams' counters show more trades", () => {
    const teams = [1, 2].map(id => createTeam(id, { transactionCounter: { trades: 1 } }));

    expect(mapResponses({ teams }).coverage).toBe('partial');
  });

  test('is complete although the counters show fewer adds', () => {
    const teams = [createTeam(1, { transactionCounter: { acquisitions: 0 } })];

    expect(mapResponses({ teams, transactions: [createRow('FREEAGENT', [ADDED])] }).coverage).toBe('full');
  });
});

describe('teams', () => {
  const mapTeam = (fields, members = []) =>
    mapResponses({ teams: [createTeam(1, fields)], members }).teams[0];

  test('names an old team by location and nickname', () => {
    expect(mapTeam({ name: undefined, location: 'Bench ', nickname: 'Mob' }).name).toBe('Bench Mob');
  });

  test('identifies a co-owned team by its primary owner', () => {
    expect(mapTeam({ owners: ['{AA}', '{BB}'], primaryOwner: '{BB}' }).owner).toEqual(
      mapTeam({ owners: ['bb'] }).owner,
    );
  });

  test('prefers a real name to a generated display name', () => {
    const member = { id: '{AA}', displayName: 'ESPNfan123', firstName: 'Dana', lastName: 'Cole' };

    expect(mapTeam({ primaryOwner: '{AA}' }, [member]).owner.name).toBe('Dana Cole');
  });

  test('ignores a logo on another host', () => {
    expect(mapTeam({ logo: 'https://logos.test/a.espncdn.com/logo.png' }).avatarUrl).toBeNull();
  });
});

test.each([
  ["a team defence's override", { statId: 99, points: 0, pointsOverrides: { 16: 1 } }, { sack: 1 }],
  ['a point for every 25 yards', { statId: 8, points: 1 }, { pass_yd: 0.04 }],
  [
    'a tight end premium',
    { statId: 53, points: 1, pointsOverrides: { 4: 1.5 } },
    { rec: 1, bonus_rec_te: 0.5 },
  ],
])('maps the scoring of %s', (_description, scoringItem, expectedScoring) => {
  expect(mapScoring([scoringItem])).toEqual(expectedScoring);
});
