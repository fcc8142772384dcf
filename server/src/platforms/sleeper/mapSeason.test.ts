import { expect, test } from 'vitest';
import { mapSeason } from './mapSeason';
import {
  bracketGameSchema,
  leagueSchema,
  matchupEntrySchema,
  rosterSchema,
  transactionSchema,
} from './responses';

const LEAGUE = {
  league_id: '2',
  name: 'League',
  season: '2025',
  sport: 'nfl',
  status: 'complete',
  total_rosters: 4,
  roster_positions: ['QB', 'FLEX', 'BN'],
  scoring_settings: { pass_yd: 0.03999999910593033, rec: 0 },
};

/** Maps a season from wire-format fragments. Each of `entries` is `[week, roster_id, points, otherFields]`. */
function mapFragments({
  settings,
  rosters = [{}, {}],
  entries = [],
  winners = [],
  losers = [],
  transactions = [],
}) {
  return mapSeason({
    league: leagueSchema.parse({
      ...LEAGUE,
      settings: { playoff_week_start: 2, playoff_teams: 2, last_scored_leg: 3, ...settings },
    }),
    users: [],
    drafts: [],
    rosters: rosters.map((roster, index) =>
      rosterSchema.parse({ roster_id: index + 1, settings: {}, ...roster }),
    ),
    matchupEntries: entries.map(([week, roster_id, points, fields]) => ({
      week,
      ...matchupEntrySchema.parse({ roster_id, points, matchup_id: 1, ...fields }),
    })),
    winnersBracket: winners.map(game => bracketGameSchema.parse(game)),
    losersBracket: losers.map(game => bracketGameSchema.parse(game)),
    transactions: transactions.map(fields =>
      transactionSchema.parse({
        transaction_id: '1',
        type: 'trade',
        status: 'complete',
        leg: 1,
        created: 0,
        ...fields,
      }),
    ),
  });
}

const FINAL = { m: 1, r: 1, p: 1, t1: 1, t2: 2, w: 1, l: 2 };

test('reads a previous league id of "0" as the end of the chain', () => {
  expect(
    leagueSchema.parse({ ...LEAGUE, settings: {}, previous_league_id: '0' }).previous_league_id,
  ).toBeNull();
});

test('removes float32 error from scoring weights', () => {
  expect(mapFragments({}).scoring).toEqual({ pass_yd: 0.04 });
});

test('reads a decimal field of 6 as .06', () => {
  expect(
    mapFragments({ rosters: [{ settings: { fpts: 1500, fpts_decimal: 6 } }] }).teams[0].record.pointsFor,
  ).toBe(1500.06);
});

test('names a team without an owner by its roster', () => {
  expect(mapFragments({ rosters: [{ owner_id: null, players: null }] }).teams[0]).toMatchObject({
    name: 'Team 1',
    owner: null,
  });
});

test('pairs no teams on a null matchup id', () => {
  expect(
    mapFragments({
      entries: [
        [1, 1, 90, { matchup_id: null }],
        [1, 2, 80, { matchup_id: null }],
      ],
    }).matchups,
  ).toEqual([]);
});

test("applies a commissioner's points override", () => {
  const { matchups } = mapFragments({
    entries: [
      [1, 1, 90],
      [1, 2, 80, { custom_points: 95 }],
    ],
  });

  expect(matchups).toMatchObject([{ awayPoints: 95, result: 'away' }]);
});

test('prefers the official result to the points', () => {
  const { matchups } = mapFragments({
    rosters: [{ metadata: { record: 'L' } }, { metadata: { record: 'W' } }],
    entries: [
      [1, 1, 90],
      [1, 2, 80],
    ],
  });

  expect(matchups[0].result).toBe('away');
});

test('keeps slot indexes after an empty slot', () => {
  const { teamWeeks } = mapFragments({
    entries: [[1, 1, 9, { starters: ['0', '44'], players: null, players_points: { 44: 9 } }]],
  });

  expect(teamWeeks[0].lineup).toEqual([{ playerId: '44', points: 9, isStarter: true, slotIndex: 1 }]);
});

test('ignores points after the last scored week', () => {
  const { teamWeeks } = mapFragments({
    settings: { last_scored_leg: 1 },
    entries: [
      [1, 1, 90],
      [2, 1, 80],
    ],
  });

  expect(teamWeeks.map(({ week }) => week)).toEqual([1]);
});

test('adds both weeks of a two-week final', () => {
  const { matchups } = mapFragments({
    settings: { playoff_round_type: 1 },
    winners: [FINAL],
    entries: [
      [2, 1, 90],
      [2, 2, 100],
      [3, 1, 120],
      [3, 2, 70],
    ],
  });

  expect(matchups).toMatchObject([{ kind: 'playoff', weekCount: 2, homePoints: 210, awayPoints: 170 }]);
});

test.each([
  ['a toilet bowl', 0, 4],
  ['a consolation bracket', 1, 3],
])('ranks the winner of %s', (_description, playoff_type, expectedRank) => {
  expect(mapFragments({ settings: { playoff_type }, losers: [FINAL] }).teams[0].finalRank).toBe(expectedRank);
});

test('drops a failed waiver claim', () => {
  expect(
    mapFragments({ transactions: [{ type: 'waiver', status: 'failed', adds: { 44: 1 } }] }).transactions,
  ).toEqual([]);
});

test('gives each asset of a three-team trade its own direction', () => {
  const trade = {
    adds: { 44: 2 },
    drops: { 44: 1 },
    draft_picks: [{ season: '2026', round: 1, roster_id: 3, previous_owner_id: 2, owner_id: 3 }],
    waiver_budget: [{ sender: 3, receiver: 1, amount: 20 }],
  };

  expect(mapFragments({ transactions: [trade] }).transactions[0].assets).toEqual([
    { kind: 'player', playerId: '44', fromTeamId: '1', toTeamId: '2' },
    { kind: 'pick', year: 2026, round: 1, originalTeamId: '3', fromTeamId: '2', toTeamId: '3' },
    { kind: 'budget', amount: 20, fromTeamId: '3', toTeamId: '1' },
  ]);
});
