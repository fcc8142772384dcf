import { beforeAll, describe, expect, test } from 'vitest';
import { MFL_SET_NAMES, startMflReplay } from './mflReplay';
import {
  defineImportTests,
  importRecordedLeague,
  listExpectedSeasons,
  measureScoringAgreement,
  setUpReplayServer,
  toExpectedTeams,
} from './recordedLeagues';

const server = await setUpReplayServer('MFL_BASE_URL', await startMflReplay());

describe.each(MFL_SET_NAMES)('%s', setName => {
  const expectedSeasons = listExpectedSeasons('mfl', setName);
  let imported;

  beforeAll(async () => {
    imported = await importRecordedLeague(server, 'mfl', setName);
    for (const field of ['teams', 'trade_count', 'champion_team_id']) {
      const years = expectedSeasons.filter(season => season[field] === null).map(({ year }) => year);
      if (years.length > 0)
        console.info(`Not compared, because it was not recorded: ${field} of ${years.join(', ')}`);
    }
  });

  defineImportTests(() => imported, expectedSeasons);

  describe.each(expectedSeasons)('$year', expected => {
    let season;

    beforeAll(async () => {
      season = await imported.getSeason(expected.year);
    });

    test("has MFL's teams, records and points for", () => {
      expect(season).toMatchObject({
        team_count: expected.team_count,
        teams: toExpectedTeams(expected.teams ?? []),
      });
    });

    test("has the bracket's champion and runner-up, or none without a bracket", () => {
      expect([season.champion_team_id, season.runner_up_team_id]).toEqual([
        expected.champion_team_id,
        expected.runner_up_team_id,
      ]);
    });

    test('is partial exactly if a response is missing', () => {
      const hasEveryResponse = setName === 'nineteen-seasons' && expected.year >= 2020;

      expect(season.coverage).toBe(hasEveryResponse ? 'full' : 'partial');
    });

    if (expected.trade_count !== null) {
      test('has every trade', () => {
        expect(season.trade_count).toBe(expected.trade_count);
      });
    }
  });

  test("matches the 2025 starters with Sleeper's players", async () => {
    const { rows: starters } = await server.context.pool.query(
      `SELECT name, EXISTS (SELECT FROM player_external_ids WHERE player_id = players.id AND platform = 'sleeper') AS is_matched
       FROM players WHERE id IN (
         SELECT player_id FROM weekly_scores JOIN seasons ON seasons.id = season_id
         WHERE league_id = $1 AND year = 2025 AND is_starter)`,
      [imported.league.id],
    );
    const unmatchedNames = starters.filter(starter => !starter.is_matched).map(starter => starter.name);

    console.info(
      `Matched ${starters.length - unmatchedNames.length} of ${starters.length} starters. Unmatched:`,
      unmatchedNames,
    );
    expect(unmatchedNames.length / starters.length).toBeLessThan(0.02);
  });

  if (setName === 'nineteen-seasons') {
    test("reproduces MFL's points from Sleeper's stats with the mapped scoring", async () => {
      const agreement = await measureScoringAgreement(server, imported.league.id, 0.011);

      console.info('Share of MFL scores reproduced:', agreement);
      expect(Math.min(agreement.QB, agreement.RB, agreement.WR, agreement.TE)).toBeGreaterThan(0.95);
    });
  }
});
