import type { Page } from 'playwright-core';
import { generateLeague } from '../../../test/fakes/generator/generateLeague';
import { claimTeam, createSignedInUser, linkLeague } from '../../../test/support/leagueActions';
import { createTradeLeague } from '../../../test/support/tradeLeague';
import { waitForValuation } from '../../../test/support/jobs';
import { openLeagueTab, pressControl, waitForText, type SceneContext } from '../scene';

const LONG_TEAM_NAME = 'The Unbelievably Long Snappers of Ohio 🏈';

async function openTradesTab({ openApp, server, commissioner }: SceneContext, leagueName?: string) {
  await waitForValuation(server.context.pool);
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Trades', leagueName);
  await waitForText(page, / get$/);
  return page;
}

async function openTrade(page: Page, date: RegExp) {
  await pressControl(page, date);
  await waitForText(page, 'At trade');
}

export async function captureTrades(context: SceneContext) {
  const { captureScreen } = context;
  const page = await openTradesTab(context);
  await captureScreen(page, 'list');
  await openTrade(page, /Week \d+/);
  await captureScreen(page, 'detail');
  await pressControl(page, 'Share trade');
  await captureScreen(page, 'share');
  await pressControl(page, 'Close');
  await pressControl(page, 'How trades are graded');
  await captureScreen(page, 'explanation');
  await pressControl(page, 'Close');
  await pressControl(page, 'Back');
  await pressControl(page, 'Season:');
  await pressControl(page, 'Final', 'radio');
  await openTrade(page, /\d(st|nd|rd) \(/);
  await captureScreen(page, 'detail-used-pick');
  await pressControl(page, 'Back');
  await pressControl(page, 'Waivers', 'tab');
  await waitForText(page, 'Dropped');
  await captureScreen(page, 'waivers');
  await pressControl(page, 'Manager:');
  await captureScreen(page, 'manager-filter');
}

export async function captureRedraftTrade(context: SceneContext) {
  const page = await openTradesTab(context, 'The Office League');
  await openTrade(page, /Week \d+/);
  await context.captureScreen(page, 'detail-redraft');
}

export async function captureCalculator(context: SceneContext) {
  const { captureScreen } = context;
  const page = await openTradesTab(context);
  await pressControl(page, 'Calculator');
  await waitForText(page, 'to see both grades');
  await captureScreen(page, 'calculator-empty');
  await pressControl(page, 'Add from Fourth & Long');
  await pressControl(page, /WR/, 'checkbox');
  await pressControl(page, 'Add from Fourth & Long');
  await captureScreen(page, 'calculator-picker');
  await pressControl(page, /2nd round/, 'checkbox');
  await pressControl(page, 'Add from Bench Mob');
  await pressControl(page, /RB/, 'checkbox');
  await captureScreen(page, 'calculator');
  await pressControl(page, 'Share offer');
  await captureScreen(page, 'calculator-share');
}

export async function captureManager(context: SceneContext) {
  const { captureScreen } = context;
  const page = await openTradesTab(context);
  await pressControl(page, 'Best trader');
  await waitForText(page, 'Net value');
  await captureScreen(page, 'ledger');
  await pressControl(page, 'Points since', 'tab');
  await captureScreen(page, 'ledger-points');
  await pressControl(page, 'Seasons', 'tab');
  await captureScreen(page, 'manager-seasons');
  await pressControl(page, 'Roster', 'tab');
  await captureScreen(page, 'manager-roster');
  await pressControl(page, 'Share manager');
  await captureScreen(page, 'manager-share');
}

export async function captureUnusualTrades({ openApp, captureScreen, server }: SceneContext) {
  const user = await createSignedInUser(server, 'trader@rafters.test', 'Alex');
  const teamNames = ['Fourth & Long', LONG_TEAM_NAME, 'Red Zone Royals', 'Bench Mob'];
  await createTradeLeague(server, user, { teamNames });
  const page = await openApp(user);
  await openLeagueTab(page, 'Trades');
  await waitForText(page, / get$/);
  await captureScreen(page, 'list-unusual');
  const weeksByName = { 'three-teams': 6, 'picks-only': 5, budget: 4, 'both-retired': 2 };
  for (const [name, week] of Object.entries(weeksByName)) {
    await openTrade(page, new RegExp(`Week ${week}$`));
    await captureScreen(page, `detail-${name}`);
    await pressControl(page, 'Back');
  }
  await pressControl(page, 'Most generous');
  await waitForText(page, 'Net value');
  await captureScreen(page, 'ledger-long-name');
}

export async function captureEmptyStates({ openApp, captureScreen, server }: SceneContext) {
  const user = await createSignedInUser(server, 'rookie@rafters.test', 'Alex');
  const source = generateLeague(server.platforms.world, { seed: 7001, teamCount: 4, lastFinalWeek: 0 });
  const league = await linkLeague(user, { externalLeagueId: server.platforms.sleeper.addLeague(source) });
  await claimTeam(user, league.id, 'Fourth & Long');
  const page = await openApp(user);
  await openLeagueTab(page, 'Trades');
  await waitForText(page, 'No trades yet');
  await captureScreen(page, 'list-empty');
  await pressControl(page, 'Calculator');
  await pressControl(page, /No grade Fourth & Long/);
  await waitForText(page, 'No trades on record');
  await captureScreen(page, 'ledger-empty');
  await pressControl(page, 'Seasons', 'tab');
  await captureScreen(page, 'manager-seasons-unplayed');
}

export async function captureQueryStates(context: SceneContext) {
  const { captureScreen } = context;
  const page = await openTradesTab(context);
  await page.route('**/managers/*', () => {});
  await pressControl(page, 'Best trader');
  await captureScreen(page, 'manager-loading');
  await pressControl(page, 'Back');
  await page.context().setOffline(true);
  await openTrade(page, /Week \d+/);
  await captureScreen(page, 'detail-offline');
  await pressControl(page, 'Back');
  await pressControl(page, 'Calculator');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'calculator-offline');
}
