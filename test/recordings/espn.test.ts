import { beforeAll, describe, expect, test } from 'vitest';
import { ESPN_SET_NAMES, startEspnReplay } from './espnReplay';
import {
  defineImportTests,
  importRecordedLeague,
  listExpectedSeasons,
  measureScoringAgreement,
  setUpReplayServer,
  toExpectedTeams,
} from './recordedLeagues';

const server = await setUpReplayServer('ESPN_BASE_URL', await startEspnReplay());

console.info(
  [
    'Not compared with ESPN:',
    '- trade_count outside eleven-seasons-trimmed 2018-2025, whose transactions are missing or lack their players',
    '- acquisition_count outside transactions-2025, the only set with every add',
    '- playoff_seed, which Rafters does not store',
  ].join('\n'),
);

describe.each(ESPN_SET_NAMES)('%s', setName => {
  const expectedSeasons = listExpectedSeasons('espn', setName);
  let imported;

  beforeAll(async () => {
    imported = await importRecordedLeague(server, 'espn', setName);
  });

  defineImportTests(() => imported, expectedSeasons);

  describe.each(expectedSeasons)('$year', expected => {
    let season;

    beforeAll(async () => {
      season = await imported.getSeason(expected.year);
    });

    test("has ESPN's teams, records, points and final ranks", () => {
      expect(season).toMatchObject({
        team_count: expected.team_count,
        teams: toExpectedTeams(expected.teams),
      });
    });

    test("has ESPN's champion and runner-up", () => {
      expect([season.champion_team_id, season.runner_up_team_id]).toEqual(
        [expected.champion_team_id, expected.runner_up_team_id].map(id => id && String(id)),
      );
    });

    // No set has both the box scores and the transactions of a season.
    test('says what is missing', () => {
      expect(season.coverage).toBe(expected.year < 2018 ? 'scores_only' : 'partial');
    });

    if (setName === 'eleven-seasons-trimmed' && expected.year >= 2018) {
      test('has every trade of every team', () => {
        expect(season.trade_count).toBe(expected.trade_count);
        expect(season.team_moves).toMatchObject(
          Object.fromEntries(expected.teams.map(({ team_id, trade_count }) => [team_id, { trade_count }])),
        );
      });
    }

    if (setName === 'transactions-2025') {
      test("has each team's adds, which ESPN's counter can understate by 3", () => {
        for (const team of expected.teams)
          expect([0, 1, 2, 3]).toContain(
            season.team_moves[team.team_id].acquisition_count - team.acquisition_count,
          );
      });
    }
  });

  if (setName === 'full-season-2025') {
    test("reproduces ESPN's points from Sleeper's stats with the mapped scoring", async () => {
      const agreement = await measureScoringAgreement(server, imported.league.id, 0.011);

      console.info('Share of ESPN scores reproduced:', agreement);
      expect(Math.min(agreement.QB, agreement.RB, agreement.WR, agreement.TE, agreement.K)).toBeGreaterThan(
        0.97,
      );
    });
  }
});
