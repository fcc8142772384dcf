import type { Page } from 'playwright-core';
import { generateLeague, type GeneratedLeague } from '../../../test/fakes/generator/generateLeague';
import { TEAM_NAMES } from '../../../test/fakes/generator/names';
import { claimTeam, createSignedInUser, linkLeague } from '../../../test/support/leagueActions';
import { waitForValuation } from '../../../test/support/jobs';
import { openLeagueTab, pressControl, waitForText, type SceneContext } from '../scene';

const LONG_TEAM_NAME = 'The Unnecessarily Rough Roughriders 🏈🔥🏆';

/** Opens the Stats tab as the only member of `source`, so that the demo users' leagues stay as they are. */
async function openNewLeague({ server, openApp }: SceneContext, source: GeneratedLeague) {
  const user = await createSignedInUser(server, `stats${source.seed}@rafters.test`, 'Alex');
  const league = await linkLeague(user, { externalLeagueId: server.platforms.sleeper.addLeague(source) });
  await claimTeam(user, league.id);
  await waitForValuation(server.context.pool);
  const page = await openApp(user);
  await openLeagueTab(page, 'Stats');
  return { page, league };
}

async function searchPlayers(page: Page, text: string) {
  await pressControl(page, 'Search players');
  await page.getByLabel('Player name').fill(text);
}

/** Opens the rostered player whose stints have the largest `aggregate`, which is an SQL expression. */
async function openTopPlayer({ server }: SceneContext, page: Page, leagueId: string, aggregate: string) {
  const { rows } = await server.context.pool.query(
    `SELECT name FROM roster_stints JOIN players ON players.id = player_id WHERE league_id = $1
     GROUP BY players.id HAVING max(end_year) = $2 ORDER BY ${aggregate} DESC, name LIMIT 1`,
    [leagueId, server.platforms.world.currentYear],
  );
  await searchPlayers(page, rows[0].name);
  await pressControl(page, rows[0].name);
  await waitForText(page, 'Best game');
}

export async function captureStats({ openApp, captureScreen, commissioner, server }: SceneContext) {
  await waitForValuation(server.context.pool);
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Stats');
  await waitForText(page, 'How it works');
  await captureScreen(page, 'stats');
  await pressControl(page, 'How it works');
  await captureScreen(page, 'explanation');
  await pressControl(page, 'Close');
  await pressControl(page, /^RB$/);
  await pressControl(page, 'Sort by Form');
  await pressControl(page, 'Show:');
  await pressControl(page, 'My team', 'radio');
  await captureScreen(page, 'filtered');
  await searchPlayers(page, 'zzz');
  await captureScreen(page, 'no-match');
}

export async function captureCareer(context: SceneContext) {
  const { openApp, captureScreen, commissioner, dynasty } = context;
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Stats');
  await openTopPlayer(context, page, dynasty.league.id, 'least(count(*), 4) * sum(week_count)');
  await captureScreen(page, 'career');
  await pressControl(page, 'Season: All seasons');
  await pressControl(page, /^\d{4}/, 'radio');
  await pressControl(page, 'Weekly points', 'slider');
  await captureScreen(page, 'career-season');
  await page.getByText(/ get$/).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'career-trades');
  await pressControl(page, 'Share player');
  await captureScreen(page, 'career-share');
}

export async function captureFreeAgent(context: SceneContext) {
  const { page } = await openNewLeague(
    context,
    generateLeague(context.server.platforms.world, { seed: 301, teamCount: 4 }),
  );
  await pressControl(page, /^TE$/);
  await pressControl(page, 'Sorted by Value');
  await pressControl(page, 'Free agent,');
  await waitForText(page, 'No rosters yet');
  await context.captureScreen(page, 'career-free-agent');
}

export async function captureLongCareer(context: SceneContext) {
  const source = generateLeague(context.server.platforms.world, {
    seed: 302,
    teamCount: 8,
    seasonCount: 20,
    teamNames: TEAM_NAMES.with(1, LONG_TEAM_NAME),
    format: 'redraft',
  });
  const { page, league } = await openNewLeague(context, source);
  await openTopPlayer(context, page, league.id, 'sum(week_count)');
  await context.captureScreen(page, 'career-long');
}

export async function capturePreseason(context: SceneContext) {
  const source = generateLeague(context.server.platforms.world, {
    seed: 303,
    lastFinalWeek: 0,
    teamNames: TEAM_NAMES.with(1, LONG_TEAM_NAME),
  });
  const { page } = await openNewLeague(context, source);
  await waitForText(page, 'No games yet');
  await context.captureScreen(page, 'preseason');
}

export async function captureQueryStates({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await openLeagueTab(page, 'Stats');
  await page.route('**/players/*', () => {});
  await pressControl(page, ', value');
  await captureScreen(page, 'career-loading');
  await pressControl(page, 'Back');
  await page.context().setOffline(true);
  await waitForText(page, "You're offline");
  await captureScreen(page, 'offline');
  await pressControl(page, 'Season:');
  await pressControl(page, 'Final', 'radio');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'offline-not-cached');
}
