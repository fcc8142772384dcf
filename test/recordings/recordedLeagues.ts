import { groupBy, mapValues, memoize, pickBy, round } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { startSync } from '../../server/src/features/sync/syncJobs';
import type { FakeHttpServer } from '../fakes/fakeHttpServer';
import { scoreStatLine } from '../fakes/generator/nflWorld';
import { linkLeague, waitForSync } from '../support/leagueActions';
import { takeLeagueSnapshot } from '../support/leagueSnapshot';
import { setUpTestServer } from '../support/setUpTestServer';
import type { TestServer } from '../support/testServer';
import { readRecording } from './recordingFiles';
import { startSleeperReplay } from './sleeperReplay';

/** Starts a server whose `baseUrlName` is `replay`, with Sleeper's recorded player catalogue and stats. */
export async function setUpReplayServer(baseUrlName: string, replay: FakeHttpServer) {
  const sleeperReplay = await startSleeperReplay();
  afterAll(() => Promise.all([replay.stop(), sleeperReplay.stop()]));
  return setUpTestServer({ environment: { SLEEPER_BASE_URL: sleeperReplay.url, [baseUrlName]: replay.url } });
}

export function listExpectedSeasons(platform: string, setName: string) {
  const { seasons } = readRecording(platform, setName, 'expected.json');
  return Object.keys(seasons).map(year => ({ year: Number(year), ...seasons[year] }));
}

/** Returns the facts of the teams in `expected.json` by team id, without those that were not recorded. */
export function toExpectedTeams(teams) {
  return Object.fromEntries(
    teams.map(({ team_id, wins, losses, ties, points_for, points_against, final_rank }) => [
      team_id,
      pickBy(
        { wins, losses, ties, points_for, points_against, final_rank: final_rank || null },
        value => typeof value === 'number',
      ),
    ]),
  );
}

export async function importRecordedLeague(server: TestServer, platform: 'espn' | 'mfl', setName: string) {
  const { pool } = server.context;
  const user = await server.createUser();
  const externalLeagueId = String(readRecording(platform, setName, 'index.json').league_id);
  const league = await linkLeague(user, { platform, externalLeagueId });

  return {
    league,
    /** Returns the season's facts with the names and the team ids of `expected.json`. */
    async getSeason(year: number) {
      const { rows } = await pool.query(
        `SELECT coverage,
           (SELECT external_team_id FROM teams WHERE id = champion_team_id) AS champion_team_id,
           (SELECT external_team_id FROM teams WHERE id = runner_up_team_id) AS runner_up_team_id,
           (SELECT count(*) FROM transactions WHERE season_id = seasons.id AND type = 'trade') AS trade_count,
           (SELECT count(*) FROM teams WHERE season_id = seasons.id) AS team_count,
           (SELECT json_object_agg(external_team_id, teams) FROM teams WHERE season_id = seasons.id) AS teams,
           (SELECT json_object_agg(external_team_id, (
              SELECT json_build_object(
                'trade_count', count(DISTINCT transaction_id) FILTER (WHERE type = 'trade'),
                'acquisition_count', count(*) FILTER (WHERE type <> 'trade' AND to_team_id = teams.id))
              FROM transactions JOIN transaction_assets ON transaction_id = transactions.id
              WHERE season_id = seasons.id AND teams.id IN (from_team_id, to_team_id)))
            FROM teams WHERE season_id = seasons.id) AS team_moves
         FROM seasons WHERE league_id = $1 AND year = $2`,
        [league.id, year],
      );
      return rows[0];
    },
    async listUngradedTrades() {
      const { rows } = await pool.query(
        `SELECT external_id FROM transactions
         WHERE league_id = $1 AND type = 'trade' AND (SELECT count(*) FROM trade_sides WHERE trade_id = transactions.id) < 2`,
        [league.id],
      );
      return rows;
    },
    takeSnapshot: () => takeLeagueSnapshot(pool, league.id),
    async syncAllSeasons() {
      // Without its import history, the sync fetches and upserts every season again.
      await pool.query('DELETE FROM season_imports WHERE league_id = $1', [league.id]);
      await startSync(server.context, league.id);
      return waitForSync(user, league.id);
    },
  };
}

/** Defines the tests that hold for every recorded league. `getImported` returns the result of `importRecordedLeague`. */
export function defineImportTests(getImported, expectedSeasons) {
  test('imports every recorded season without an error', () => {
    const { syncError, seasons } = getImported().league;

    expect(syncError).toBeNull();
    expect(seasons.map(({ year }) => year).sort()).toEqual(expectedSeasons.map(({ year }) => year));
  });

  test('grades every trade', async () => {
    expect(await getImported().listUngradedTrades()).toEqual([]);
  });

  test('changes no league data in a second sync', async () => {
    const { takeSnapshot, syncAllSeasons } = getImported();
    const snapshot = await takeSnapshot();

    expect((await syncAllSeasons()).syncState).toBe('idle');
    expect(await takeSnapshot()).toEqual(snapshot);
  });
}

/** Returns the share of a 2025 league's weekly scores, by position, that its stored scoring reproduces from Sleeper's stats. */
export async function measureScoringAgreement(server: TestServer, leagueId: string, tolerance: number) {
  const { rows } = await server.context.pool.query(
    `SELECT week, points, scoring, position, external_id FROM seasons
     JOIN weekly_scores ON season_id = seasons.id AND points <> 0
     JOIN player_external_ids USING (player_id) JOIN players ON players.id = player_id
     WHERE league_id = $1 AND year = 2025 AND platform = 'sleeper'`,
    [leagueId],
  );
  const readStats = memoize((week: number) =>
    readRecording('sleeper', 'nfl', `v1/stats/nfl/regular/2025/${week}.json`),
  );
  const isReproduced = row =>
    Math.abs(scoreStatLine(readStats(row.week)[row.external_id] ?? {}, row.scoring) - row.points) <=
    tolerance;
  return mapValues(
    groupBy(rows, row => row.position),
    scores => round(scores.filter(isReproduced).length / scores.length, 3),
  );
}
