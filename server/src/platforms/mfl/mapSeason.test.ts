import { describe, expect, test } from 'vitest';
import { toWireFormat } from '../../../../test/fakes/mfl/exportResponses';
import { mapSeason } from './mapSeason';
import * as schemas from './responses';

const [A, B, C, D] = ['0001', '0002', '0003', '0004'];
const WEEK_5_TIMESTAMP = Date.parse('2025-10-01') / 1000;

const parseExport = (schema, body) => schema.parse(JSON.parse(JSON.stringify(toWireFormat(body))));

/** Maps a season of four teams, whose playoffs start in week 3. */
function mapResponses({
  league,
  weeks,
  schedule,
  standings,
  transactions,
  rosters,
  draftUnit,
  brackets = [],
  completedWeek = 22,
}) {
  const franchise = [A, B, C, D].map(id => ({ id, name: `Club ${id}` }));
  return mapSeason({
    year: 2025,
    completedWeek,
    league: parseExport(schemas.leagueSchema, {
      league: {
        name: 'League',
        lastRegularSeasonWeek: 2,
        endWeek: 6,
        starters: {},
        franchises: { franchise },
        ...league,
      },
    }),
    rules: [],
    results: parseExport(schemas.weeklyResultsSchema, { allWeeklyResults: { weeklyResults: weeks } }),
    schedule: parseExport(schemas.scheduleSchema, { schedule: { weeklySchedule: schedule } }),
    standings: parseExport(schemas.standingsSchema, { leagueStandings: { franchise: standings } }),
    transactions: parseExport(schemas.transactionsSchema, { transactions: { transaction: transactions } }),
    rosters: parseExport(schemas.rostersSchema, { rosters: { franchise: rosters } }),
    draftUnits: parseExport(schemas.draftUnitsSchema, { draftResults: { draftUnit } }),
    brackets: brackets.map(({ name, playoffRound }, index) => ({
      id: String(index + 1),
      name,
      games: parseExport(schemas.bracketGamesSchema, { playoffBracket: { playoffRound } }),
    })),
  });
}

describe('games', () => {
  const WINNER = { id: A, score: 100, result: 'W', player: [{ id: '0531', status: 'starter', score: '' }] };
  const createWin = opponentId => ({ franchise: [WINNER, { id: opponentId, score: 80, result: 'L' }] });

  test('counts both results of a doubleheader and its points once', () => {
    const season = mapResponses({ weeks: [{ week: 1, matchup: [createWin(B), createWin(C)] }] });

    expect(season.matchups).toMatchObject([{ result: 'home' }, { result: 'home' }]);
    expect(season.teamWeeks.map(({ teamId }) => teamId)).toEqual([A, B, C]);
  });

  test('keeps the lineup of a team without an opponent, with 0 for a blank score', () => {
    expect(mapResponses({ weeks: [{ week: 1, franchise: [WINNER] }] }).teamWeeks).toMatchObject([
      { teamId: A, lineup: [{ playerId: '0531', points: 0, isStarter: true }] },
    ]);
  });

  test('stores no matchup against the league average', () => {
    expect(mapResponses({ weeks: [{ week: 1, matchup: [createWin('AVG')] }] })).toMatchObject({
      matchups: [],
      teamWeeks: [{ teamId: A }],
      hasMedianGames: true,
    });
  });

  test('does not read an unplayed matchup as a tie', () => {
    const schedule = [{ week: 2, matchup: [{ franchise: [A, B].map(id => ({ id, result: 'T' })) }] }];

    expect(mapResponses({ schedule, completedWeek: 1 }).matchups).toMatchObject([{ week: 2, result: null }]);
  });

  test('keeps an adjusted official record, and derives the points against that it lacks', () => {
    const season = mapResponses({
      weeks: [{ week: 1, matchup: [createWin(B)] }],
      standings: [{ id: A, h2hw: 2, h2hl: 0, pf: 250 }],
    });

    expect(season.teams[0].record).toEqual({
      wins: 2,
      losses: 0,
      ties: 0,
      pointsFor: 250,
      pointsAgainst: 80,
    });
  });
});

describe('the champion', () => {
  const createBracket = (name, week, home, away) => ({
    name,
    playoffRound: [{ week, playoffGame: [{ home, away }] }],
  });
  const createSide = (teamId, points, fields = {}) => ({ franchise_id: teamId, points, ...fields });
  const FINAL = createBracket('Playoffs', 4, createSide(A, 90), createSide(B, 95));

  test('comes from the bracket that the conference brackets lead to', () => {
    const brackets = [
      createBracket('East', 3, createSide(A, 90), createSide(B, 80)),
      createBracket('West', 3, createSide(C, 90), createSide(D, 80)),
      createBracket(
        'Bowl',
        4,
        createSide(A, 70, { bracket: 1, winner_of_game: 1 }),
        createSide(C, 75, { bracket: 2, winner_of_game: 1 }),
      ),
    ];

    expect(mapResponses({ brackets })).toMatchObject({
      championTeamId: C,
      runnerUpTeamId: A,
      playoffTeamCount: 4,
    });
  });

  test('does not come from a later bracket that is named "Championship"', () => {
    const brackets = [FINAL, createBracket('NIT Championship', 5, createSide(C, 90), createSide(D, 80))];

    expect(mapResponses({ brackets }).championTeamId).toBe(B);
  });

  test('ends the season before endWeek', () => {
    expect(mapResponses({ brackets: [FINAL], completedWeek: 4 })).toMatchObject({
      status: 'complete',
      weeksTotal: 4,
    });
  });

  test.each([
    ['no bracket', []],
    ['seeds only', [createBracket('Playoffs', 4, { seed: 1 }, { seed: 2 })]],
    ['placeholders', [createBracket('Playoffs', 4, createSide('SEED1', 90), createSide('SEED2', 80))]],
    ['a tied final', [createBracket('Playoffs', 4, createSide(A, 90), createSide(B, 90))]],
    ['only a conference bracket', [{ ...FINAL, name: 'AFC Playoffs' }]],
  ])('is unknown with %s', (_description, brackets) => {
    expect(mapResponses({ brackets }).championTeamId).toBeNull();
  });
});

describe('transactions', () => {
  const createRow = fields => ({ franchise: A, timestamp: WEEK_5_TIMESTAMP, ...fields });
  const mapRow = fields => mapResponses({ transactions: [createRow(fields)] }).transactions;
  const ADD = { playerId: '11', fromTeamId: null, toTeamId: A };
  const DROP = { playerId: '12', fromTeamId: A, toTeamId: null };

  test.each([
    [
      { type: 'FREE_AGENT', transaction: '11,|12,' },
      { type: 'free_agent', week: 5, assets: [ADD, DROP] },
    ],
    [
      { type: 'BBID_WAIVER', transaction: '11,|7|12,' },
      { type: 'waiver', waiverBid: 7, assets: [ADD, DROP] },
    ],
    [{ type: 'BBID_WAIVER', transaction: '11|7|0000' }, { assets: [ADD] }],
    [
      { type: 'WAIVER', added: '11,', dropped: '12,' },
      { type: 'waiver', assets: [ADD, DROP] },
    ],
    [
      { type: 'LOAD_ROSTERS', transaction: '|12,' },
      { type: 'commissioner', assets: [DROP] },
    ],
  ])('maps %j', (fields, expected) => {
    expect(mapRow(fields)).toMatchObject([expected]);
  });

  test.each(['IR', 'TRADE_PROPOSAL', 'SOMETHING_NEW'])('ignores the type %s', type => {
    expect(mapRow({ type, transaction: '11,|' })).toEqual([]);
  });

  test('maps every kind of traded asset', () => {
    const [trade] = mapRow({
      type: 'TRADE',
      franchise2: B,
      franchise1_gave_up: '0531,BB_10,',
      franchise2_gave_up: 'FP_0003_2027_2,DP_2_5,',
    });

    expect(trade.assets).toMatchObject([
      { playerId: '0531', toTeamId: B },
      { amount: 10, toTeamId: B },
      { year: 2027, round: 2, originalTeamId: C, toTeamId: A },
      { year: 2025, round: 3, toTeamId: A },
    ]);
  });

  test('reads an auction price in exponent notation', () => {
    const transactions = [createRow({ type: 'AUCTION_WON', transaction: '11|2.025e+06' })];

    expect(mapResponses({ transactions }).draftPicks).toMatchObject([
      { teamId: A, playerId: '11', auctionPrice: 2_025_000 },
    ]);
  });

  test('removes a dropped player from a roster that still lists him', () => {
    const rosters = [{ id: A, player: [{ id: '11' }, { id: '12' }] }];
    const transactions = [createRow({ type: 'FREE_AGENT', transaction: '|12,' })];

    expect(mapResponses({ rosters, transactions }).teams[0].playerIds).toEqual(['11']);
  });
});

test('lets each conference draft the same player', () => {
  const draftUnit = [A, C].map(franchise => ({
    unit: `CONFERENCE${franchise}`,
    draftPick: [{ round: '01', pick: '01', franchise, player: '11' }],
  }));

  expect(mapResponses({ draftUnit }).draftPicks).toMatchObject([
    { draftId: 'CONFERENCE0001' },
    { draftId: 'CONFERENCE0003' },
  ]);
});

test("finds a traded pick's original team in its comment", () => {
  const comments = `[Pick traded from Club ${B}.\nPick traded from Club ${C}.]`;
  const draftUnit = [{ draftPick: [{ round: '01', pick: '01', franchise: A, player: '11', comments }] }];

  expect(mapResponses({ draftUnit }).draftPicks[0].originalTeamId).toBe(B);
});

test('removes HTML and spaces from a name', () => {
  const name = ' <font color="red"><b>Fourth</b> &amp; Long</font><img src="a.png">';

  expect(mapResponses({ league: { name } }).leagueName).toBe('Fourth & Long');
});

test('derives slots from the starter limits', () => {
  const position = Object.entries({ QB: '1-2', 'RB+WR': '2-4', PK: '1' }).map(([name, limit]) => ({
    name,
    limit,
  }));

  const { rosterSlots } = mapResponses({ league: { starters: { count: 6, position } } });

  expect(rosterSlots.map(slot => slot.positions.join())).toEqual([
    'QB',
    'RB,WR',
    'RB,WR',
    'K',
    'QB,RB,WR',
    'RB,WR',
  ]);
});
