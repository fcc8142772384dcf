import { TRADE_GRADES } from '@rafters/contracts/tradeGrade';
import { countBy, median, sumBy } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { linkLeague } from '../support/leagueActions';
import { listAllItems } from '../support/pagination';
import { startTestServer } from '../support/testServer';
import { waitForValuation } from '../support/jobs';
import { hasRecording, readRecording } from './recordingFiles';
import { getRecordedLeagueId, SLEEPER_SET_NAMES, startSleeperReplay } from './sleeperReplay';
import { startTruncatedReplay } from './truncatedReplay';

const CUTOFF = { year: 2025, lastFinalWeek: 8 };

/** Imports each league of `externalIdsBySet` into a new server whose clock shows `time`. */
async function importTrades(replay, time, externalIdsBySet) {
  const server = await startTestServer({ environment: { SLEEPER_BASE_URL: replay.url } });
  afterAll(() => server.stop().then(replay.stop));
  server.clock.setTime(time);
  const user = await server.createUser();
  const tradesBySet = {};
  for (const [setName, externalLeagueId] of externalIdsBySet) {
    const league = await linkLeague(user, { externalLeagueId });
    await waitForValuation(server.context.pool);
    tradesBySet[setName] = await listAllItems(user, `/leagues/${league.id}/trades`);
  }
  return { tradesBySet, pool: server.context.pool };
}

function findCutoffLeagueId(setName, leagueId = getRecordedLeagueId(setName)) {
  const league = readRecording('sleeper', setName, `v1/league/${leagueId}.json`);
  return Number(league.season) === CUTOFF.year
    ? leagueId
    : findCutoffLeagueId(setName, league.previous_league_id);
}

const readSeasons = setName => readRecording('sleeper', setName, 'expected.json').seasons;
const listAssets = trade => trade.sides.flatMap(side => side.assets);

const fullReplay = await startSleeperReplay();
const { tradesBySet, pool } = await importTrades(
  fullReplay,
  '2026-12-30T17:00:00Z',
  SLEEPER_SET_NAMES.map(name => [name, getRecordedLeagueId(name)]),
);
const { tradesBySet: truncatedTradesBySet } = await importTrades(
  await startTruncatedReplay(fullReplay.url, CUTOFF),
  '2025-10-30T17:00:00Z',
  SLEEPER_SET_NAMES.map(name => [name, findCutoffLeagueId(name)]),
);

/** Ids differ between servers, so an asset is identified by its trade's time and its name. */
function listValuesAtTrade(trades) {
  const describeAsset = asset =>
    asset.kind === 'player' ? asset.player.name : `${asset.kind} ${asset.year} ${asset.round}`;
  return trades
    .filter(
      ({ year, week }) => year < CUTOFF.year || (year === CUTOFF.year && week <= CUTOFF.lastFinalWeek + 1),
    )
    .flatMap(trade =>
      listAssets(trade).map(asset => `${trade.executedAt} ${describeAsset(asset)}: ${asset.valueAtTrade}`),
    )
    .sort();
}

describe.each(SLEEPER_SET_NAMES)('%s', setName => {
  const trades = tradesBySet[setName];

  test('has a grade for each side of every completed trade', () => {
    const gradedTrades = trades.filter(
      ({ sides }) => sides.length >= 2 && sides.every(side => TRADE_GRADES.includes(side.grade)),
    );

    expect(gradedTrades).toHaveLength(sumBy(readSeasons(setName), season => season.completed_trade_count));
  });

  test('has deltas that sum to 0 in every trade', () => {
    expect(trades.filter(({ sides }) => sumBy(sides, side => side.results.valueNow.net) !== 0)).toEqual([]);
  });

  test('has the same values at the trade when later weeks are removed', () => {
    expect(listValuesAtTrade(truncatedTradesBySet[setName])).toEqual(listValuesAtTrade(trades));
  });
});

test('identifies the player of every used pick where each draft is recorded', () => {
  const usedPicks = tradesBySet['dynasty-superflex']
    .flatMap(listAssets)
    .filter(asset => asset.kind === 'pick' && asset.year <= 2026);

  expect(Object.keys(countBy(usedPicks, pick => (pick.player ? 'identified' : 'unidentified')))).toEqual([
    'identified',
  ]);
});

test('does not grade nearly all in-season trades A+ or F at the time', () => {
  const sides = Object.values(tradesBySet)
    .flat()
    .filter(trade => trade.week > 1)
    .flatMap(trade => trade.sides);
  const sideCounts = countBy(sides, side => side.results.valueAtTrade?.grade ?? 'none');
  console.log(`Grades at the time of ${sides.length} in-season sides:`, sideCounts);

  expect((sideCounts['A+'] + sideCounts.F) / sides.length).toBeLessThan(2 / 3);
});

test("has best lineups close to Sleeper's own maximum points", async () => {
  const { rows } = await pool.query(
    `SELECT external_season_id, external_team_id, best_lineup_points
     FROM team_performances JOIN teams ON teams.id = team_id JOIN seasons ON seasons.id = season_id`,
  );
  const relativeErrors = rows.map(row => {
    const fileName = `v1/league/${row.external_season_id}/rosters.json`;
    const setName = SLEEPER_SET_NAMES.find(name => hasRecording('sleeper', name, fileName));
    const { settings } = readRecording('sleeper', setName, fileName).find(
      roster => String(roster.roster_id) === row.external_team_id,
    );
    return Math.abs(row.best_lineup_points / (settings.ppts + settings.ppts_decimal / 100) - 1);
  });
  const countWithin = limit => relativeErrors.filter(error => error <= limit).length;
  console.log(
    `Best lineups of ${rows.length} team seasons: ${countWithin(1e-6)} equal Sleeper's, ${countWithin(0.01)} within 1%, ${countWithin(0.05)} within 5%`,
  );

  expect(median(relativeErrors)).toBeLessThan(0.01);
});
