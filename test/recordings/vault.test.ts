import { RECORD_KEYS } from '@rafters/contracts/records';
import { meanBy, uniqBy } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { linkLeague } from '../support/leagueActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { ESPN_SET_NAMES, startEspnReplay } from './espnReplay';
import { MFL_SET_NAMES, startMflReplay } from './mflReplay';
import { replayOdds } from './oddsReplay';
import { readRecording } from './recordingFiles';
import { getRecordedLeagueId, SLEEPER_SET_NAMES, startSleeperReplay } from './sleeperReplay';
import { calculateExpectedAllTimeTable, calculateExpectedRanking } from './vaultReference';

const [sleeper, espn, mfl] = await Promise.all([startSleeperReplay(), startEspnReplay(), startMflReplay()]);
afterAll(() => Promise.all([sleeper.stop(), espn.stop(), mfl.stop()]));
const server = await setUpTestServer({
  environment: { SLEEPER_BASE_URL: sleeper.url, ESPN_BASE_URL: espn.url, MFL_BASE_URL: mfl.url },
});
const { pool } = server.context;

const leagues = [];
for (const [platform, setNames] of Object.entries({
  sleeper: SLEEPER_SET_NAMES,
  espn: ESPN_SET_NAMES,
  mfl: MFL_SET_NAMES,
})) {
  for (const setName of setNames) {
    const user = await server.createUser();
    const externalLeagueId =
      platform === 'sleeper'
        ? getRecordedLeagueId(setName)
        : String(readRecording(platform, setName, 'index.json').league_id);
    const { id, syncError } = await linkLeague(user, { platform, externalLeagueId });
    if (syncError) throw new Error(`Importing ${platform}/${setName} failed: ${syncError}`);
    leagues.push({ platform, setName, user, id });
  }
}

describe.each(leagues)('$platform $setName', ({ user, id }) => {
  test.each(RECORD_KEYS)('has the top ten of %s that SQL calculates', async recordKey => {
    const ranking = await calculateExpectedRanking(pool, id, recordKey);
    const expectedValues = ranking
      .filter(({ rank }, index) => index < 10 || rank === 1)
      .map(({ value }) => value);

    const { entries } = (await user.get(`/leagues/${id}/vault/records/${recordKey}`).expect(200)).body;

    expect(entries.map(({ value }) => value)).toEqual(expectedValues);
    // Either calculation may list any of the marks that tie for tenth.
    expect(ranking.filter(({ rank }) => rank <= 10)).toEqual(
      expect.arrayContaining(
        entries.map(({ rank, value, holder }) => ({ rank, value, managerId: holder.managerId })),
      ),
    );
  });

  test('has the all-time table that SQL calculates', async () => {
    const expectedRows = await calculateExpectedAllTimeTable(pool, id);

    const { allTimeTable } = (await user.get(`/leagues/${id}/vault/rivalries`).expect(200)).body;

    expect(allTimeTable).toMatchObject(
      expectedRows.map(row => ({
        ...row,
        pointsPerGame: row.pointsPerGame && expect.closeTo(row.pointsPerGame, 6),
      })),
    );
  });
});

test('playoff odds after week 8 have a better Brier score than "the current top seeds qualify"', async () => {
  const forecasts = (await Promise.all(leagues.map(({ id }) => replayOdds(pool, id, 8)))).flat();
  const oddsScore = meanBy(forecasts, ({ odds, outcome }) => (odds - outcome) ** 2);
  const baselineScore = meanBy(forecasts, ({ baseline, outcome }) => (baseline - outcome) ** 2);

  const seasonCount = uniqBy(forecasts, ({ seasonId }) => seasonId).length;
  console.info(
    `Brier score of ${forecasts.length} teams in ${seasonCount} seasons: odds ${oddsScore.toFixed(3)}, top seeds ${baselineScore.toFixed(3)}`,
  );
  expect(oddsScore).toBeLessThan(baselineScore);
});
