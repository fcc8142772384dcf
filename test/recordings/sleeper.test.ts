import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { linkLeague, waitForSync } from '../support/leagueActions';
import { takeLeagueSnapshot } from '../support/leagueSnapshot';
import { setUpTestServer } from '../support/setUpTestServer';
import { readRecording } from './recordingFiles';
import { getRecordedLeagueId, SLEEPER_SET_NAMES, startSleeperReplay } from './sleeperReplay';

const recordedSets = SLEEPER_SET_NAMES.map(name => ({
  name,
  expectedSeasons: readRecording('sleeper', name, 'expected.json').seasons,
}));
const replay = await startSleeperReplay();
const server = await setUpTestServer({ environment: { SLEEPER_BASE_URL: replay.url } });
const user = await server.createUser();
afterAll(() => replay.stop());

describe.each(recordedSets)('$name', ({ name, expectedSeasons }) => {
  let league;

  beforeAll(async () => {
    league = await linkLeague(user, { externalLeagueId: getRecordedLeagueId(name) });
  });

  async function getStandings(year) {
    return (await user.get(`/leagues/${league.id}/standings?year=${year}`).expect(200)).body.items;
  }

  test('imports every season without an error', () => {
    expect(league.syncError).toBeNull();
    expect(league.seasons.map(season => String(season.year)).sort()).toEqual(
      expectedSeasons.map(({ season }) => season).sort(),
    );
  });

  describe.each(expectedSeasons)('$season', expected => {
    const year = Number(expected.season);

    test("has Sleeper's teams, records and points for", async () => {
      const standings = await getStandings(year);

      expect(
        Object.fromEntries(
          standings.map(team => [team.externalTeamId, [team.wins, team.losses, team.ties, team.pointsFor]]),
        ),
      ).toEqual(
        Object.fromEntries(
          expected.rosters.map(roster => [
            roster.roster_id,
            [roster.wins, roster.losses, roster.ties, roster.points_for],
          ]),
        ),
      );
    });

    test("has Sleeper's champion and runner-up", async () => {
      const standings = await getStandings(year);
      const { championTeamId, runnerUpTeamId } = league.seasons.find(season => season.year === year);
      const toRosterId = teamId =>
        teamId && Number(standings.find(team => team.teamId === teamId).externalTeamId);

      expect([championTeamId, runnerUpTeamId].map(toRosterId)).toEqual([
        expected.champion_roster_id,
        expected.runner_up_roster_id,
      ]);
    });

    test('has every completed trade', async () => {
      const { body } = await user.get(`/leagues/${league.id}/imports`);

      expect(body.seasons.find(season => season.year === year).tradeCount).toBe(
        expected.completed_trade_count,
      );
    });
  });

  test('has regular-season matchup results that add up to the official wins', async () => {
    const { rows } = await server.context.pool.query(
      `SELECT seasons.year, teams.external_team_id FROM teams JOIN seasons ON seasons.id = teams.season_id
       WHERE seasons.league_id = $1 AND NOT has_median_games AND teams.wins <> (
         SELECT count(*) FROM matchups WHERE season_id = seasons.id AND kind = 'regular'
           AND teams.id = CASE result WHEN 'home' THEN home_team_id WHEN 'away' THEN away_team_id END)`,
      [league.id],
    );

    expect(rows).toEqual([]);
  });

  test('changes no league data in a second sync', async () => {
    const snapshot = await takeLeagueSnapshot(server.context.pool, league.id);
    // Without its import history, the sync fetches and upserts every season again.
    await server.context.pool.query('DELETE FROM season_imports WHERE league_id = $1', [league.id]);
    server.clock.advanceTime({ minutes: 10 });

    await user.post(`/leagues/${league.id}/syncs`).expect(202);

    expect((await waitForSync(user, league.id)).syncState).toBe('idle');
    expect(await takeLeagueSnapshot(server.context.pool, league.id)).toEqual(snapshot);
  });

  test('changes no league data in a sync of only the latest weeks', async () => {
    const snapshot = await takeLeagueSnapshot(server.context.pool, league.id);
    server.clock.advanceTime({ minutes: 20 });

    await user.post(`/leagues/${league.id}/syncs`).expect(202);

    expect((await waitForSync(user, league.id)).syncState).toBe('idle');
    expect(await takeLeagueSnapshot(server.context.pool, league.id)).toEqual(snapshot);
  });
});
