import { beforeAll, describe, expect, test } from 'vitest';
import { linkLeague } from '../../../test/support/leagueActions';
import { takeLeagueSnapshot } from '../../../test/support/leagueSnapshot';
import { linkFakeLeague } from '../../../test/support/platformLeagues';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

// One generated league is served in each platform's format, and must be stored as it is from Sleeper.

const LEAGUE_OPTIONS = { seed: 7, seasonCount: 3 };
const TEAMS = 'seasons JOIN teams ON teams.season_id = seasons.id';

const QUERIES = {
  'season settings':
    'SELECT year, status, format, coverage, scoring, last_regular_week, last_final_week, weeks_total FROM seasons',
  standings: `SELECT year, name, wins, losses, ties, points_for, points_against FROM ${TEAMS}`,
  champions: `SELECT year, name FROM ${TEAMS} AND teams.id = champion_team_id`,
  rosters: `SELECT year, name, player_id FROM ${TEAMS} JOIN roster_players ON team_id = teams.id`,
  lineups: `SELECT year, week, name, player_id, points, is_starter FROM ${TEAMS} JOIN weekly_scores ON team_id = teams.id`,
  matchups: `SELECT year, week, name, kind, home_points, away_points, result FROM ${TEAMS} JOIN matchups ON home_team_id = teams.id`,
  drafts: `SELECT year, pick_number, round, name, player_id FROM ${TEAMS} JOIN draft_picks ON team_id = teams.id`,
  'player moves': `SELECT year, week, type, name, player_id FROM ${TEAMS}
    JOIN transaction_assets ON to_team_id = teams.id AND kind = 'player' JOIN transactions ON transactions.id = transaction_id`,
};

const server = await setUpTestServer();
const sleeperLeague = await linkLeague(await server.createUser(), {
  externalLeagueId: server.addSleeperLeague(LEAGUE_OPTIONS).externalLeagueId,
});

async function queryLeague(sql, leagueId) {
  const { rows } = await server.context.pool.query(
    `SELECT * FROM (${sql} WHERE seasons.league_id = $1) AS stored_row ORDER BY stored_row`,
    [leagueId],
  );
  return rows;
}

describe.each(['espn', 'mfl'] as const)('%s', platform => {
  let linked;

  beforeAll(async () => {
    linked = await linkFakeLeague(server, platform, LEAGUE_OPTIONS);
  });

  test.each(Object.entries(QUERIES))('stores the same %s as Sleeper', async (_name, sql) => {
    const expectedRows = await queryLeague(sql, sleeperLeague.id);

    expect(expectedRows).not.toEqual([]);
    expect(await queryLeague(sql, linked.league.id)).toMatchObject(expectedRows);
  });

  test('changes nothing in a second sync', async () => {
    const snapshot = await takeLeagueSnapshot(server.context.pool, linked.league.id);

    await linked.syncLeague();

    expect(await takeLeagueSnapshot(server.context.pool, linked.league.id)).toEqual(snapshot);
  });

  test('finds a renewed season', async () => {
    server.clock.setTime('2026-01-20');
    const { league, syncLeague } = await linkFakeLeague(server, platform, { seasonCount: 3 });
    server.clock.setTime('2026-02-02');

    expect([league.year, (await syncLeague()).year]).toEqual([2025, 2026]);
  });
});
