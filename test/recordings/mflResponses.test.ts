import { expect, test } from 'vitest';
import { mapScoring } from '../../server/src/platforms/mfl/mapScoring';
import { mapPlayer } from '../../server/src/platforms/mfl/players';
import * as schemas from '../../server/src/platforms/mfl/responses';
import { readRecording } from './recordingFiles';

const parseRecording = (name, schema) =>
  schema.parse(readRecording('mfl', 'single-responses', `${name}.json`));

test.each([
  ['draftResults-one-pick', schemas.draftUnitsSchema],
  ['leagueStandings-older-shape', schemas.standingsSchema],
  ['myleagues-one-league', schemas.accountLeaguesSchema],
  ['playoffBracket-seeds-only', schemas.bracketGamesSchema],
  ['schedule', schemas.scheduleSchema],
  ['schedule-no-matchups', schemas.scheduleSchema],
  ['transactions-one-trade', schemas.transactionsSchema],
  ['transactions-trades-with-budget', schemas.transactionsSchema],
])('reads the items of %s', (name, schema) => {
  expect(parseRecording(name, schema).length).toBeGreaterThan(0);
});

test("discards the owners' details of a signed-in response", () => {
  expect(JSON.stringify(parseRecording('league-with-owners', schemas.leagueSchema))).not.toMatch(
    /owner|user|@/i,
  );
});

test.each([
  ['rules-idp', { rec: 0.5, bonus_rec_te: 0.25, idp_sack: 6, bonus_pass_yd_400: 3 }],
  ['rules-overlapping-positions', { rec: 0.5, bonus_rec_te: 0.5, pass_int: -4 }],
  ['rules-single-rule-groups', { rec: 0.5, bonus_rec_te: 1, bonus_rec_rb: -0.5, rush_fd: 1 }],
])('maps the scoring of %s', (name, expectedScoring) => {
  expect(mapScoring(parseRecording(name, schemas.rulesSchema))).toMatchObject(expectedScoring);
});

test("reads birth dates as Sleeper's catalogue has them", () => {
  const catalogue = Object.values(readRecording('sleeper', 'nfl', 'v1/players/nfl.json'));
  const players = parseRecording('players-details-sample', schemas.playersSchema).map(player =>
    mapPlayer(player, 2025),
  );

  const agreements = players.flatMap(({ name, birthDate }) =>
    catalogue
      .filter(entry => entry.full_name === name && birthDate)
      .map(entry => entry.birth_date === birthDate),
  );

  expect(agreements.filter(Boolean).length / agreements.length).toBeGreaterThan(0.9);
});
