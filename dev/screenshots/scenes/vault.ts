import type { Page } from 'playwright-core';
import { generateLeague, type LeagueOptions } from '../../../test/fakes/generator/generateLeague';
import { TEAM_NAMES } from '../../../test/fakes/generator/names';
import { claimTeam, createSignedInUser, linkLeague } from '../../../test/support/leagueActions';
import { openLeagueTab, pressControl, waitForText, type SceneContext } from '../scene';

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

/** Opens the Vault of a league that is generated for one scene, as its commissioner. */
async function openGeneratedVault({ server, openApp }: SceneContext, options: LeagueOptions) {
  const user = await createSignedInUser(server, `vault${options.seed}@rafters.test`, 'Alex');
  const externalLeagueId = server.platforms.sleeper.addLeague(
    generateLeague(server.platforms.world, options),
  );
  const league = await linkLeague(user, { externalLeagueId });
  await claimTeam(user, league.id);
  const page = await openApp(user);
  await openLeagueTab(page, 'Vault', league.name);
  return page;
}

export async function captureRecords({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await openLeagueTab(page, 'Vault');
  await waitForText(page, 'Highest week ever');
  await captureScreen(page, 'records');
  await pressControl(page, 'Highest week ever');
  await waitForText(page, 'Top ten');
  await captureScreen(page, 'top-ten');
  await pressControl(page, 'Back');
  await pressControl(page, 'Best season by a starter');
  await pressControl(page, 'Share record');
  await captureScreen(page, 'share-record');
}

export async function captureSeason({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Vault');
  await pressControl(page, 'Runner-up');
  await waitForText(page, 'Last place');
  await captureScreen(page, 'season');
  await scrollToText(page, 'Final standings');
  await captureScreen(page, 'bracket');
  await scrollToText(page, 'Best trade');
  await captureScreen(page, 'best-trade');
  await pressControl(page, 'Share banner');
  await captureScreen(page, 'share-banner');
  await pressControl(page, /^Close$/);
  await pressControl(page, 'Change champion');
  await captureScreen(page, 'champion-editor');
}

export async function captureOffseason({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Feed', 'The Office League');
  await waitForText(page, 'in the final');
  await captureScreen(page, 'offseason-champion');
  await pressControl(page, 'in the final');
  await pressControl(page, 'Draft board');
  await waitForText(page, '1.01');
  await captureScreen(page, 'draft-board');
}

export async function captureMomentsAndTrades({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Vault');
  await waitForText(page, 'Highest week ever');
  await page.getByRole('tab', { name: 'Trades' }).last().click();
  await scrollToText(page, 'Biggest trades');
  await captureScreen(page, 'trades');
  await pressControl(page, 'Edit pin');
  await captureScreen(page, 'pin-trade');
  await pressControl(page, 'Close');
  await pressControl(page, 'Moments', 'tab');
  await scrollToText(page, 'Last place means');
  await captureScreen(page, 'moments');
  await pressControl(page, 'Edit Nine waffles');
  await captureScreen(page, 'moment-editor');
}

export async function captureRivalries({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await openLeagueTab(page, 'Vault');
  await pressControl(page, 'Rivalries', 'tab');
  await scrollToText(page, 'Head to head');
  await captureScreen(page, 'rivalries');
  await pressControl(page, /^vs /);
  await waitForText(page, 'Every meeting');
  await captureScreen(page, 'rivalry');
  await pressControl(page, 'Back');
  await pressControl(page, 'All-time table');
  await waitForText(page, 'How the table is counted');
  await captureScreen(page, 'all-time-table');
}

export async function captureManualSeason({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Vault');
  await pressControl(page, 'champion: Uncle Ray');
  await waitForText(page, 'typed in this season');
  await captureScreen(page, 'manual-season');
  await pressControl(page, 'Edit season');
  await captureScreen(page, 'manual-season-editor');
}

export async function captureFirstSeason(scene: SceneContext) {
  const page = await openGeneratedVault(scene, { seed: 701, name: 'Rookie Year', lastFinalWeek: 0 });
  await waitForText(page, 'Every record is up for grabs');
  await scene.captureScreen(page, 'first-season');
  await pressControl(page, 'Moments', 'tab');
  await waitForText(page, 'No moments yet');
  await scene.captureScreen(page, 'no-moments');
  await pressControl(page, 'A past season');
  await pressControl(page, 'Save season');
  await scene.captureScreen(page, 'manual-season-errors');
}

export async function captureTwentySeasons(scene: SceneContext) {
  const teamNames = TEAM_NAMES.map((name, index) =>
    index % 2 ? name : `The Unquestionably Great ${name} 🏈`,
  );
  const page = await openGeneratedVault(scene, {
    seed: 702,
    name: 'The Old Guard',
    format: 'redraft',
    seasonCount: 20,
    teamCount: 10,
    teamNames,
  });
  await waitForText(page, 'Highest week ever');
  await scene.captureScreen(page, 'twenty-seasons');
  await pressControl(page, 'See all 19 banners');
  await scene.captureScreen(page, 'all-banners');
  await pressControl(page, 'champion: The Unquestionably');
  await waitForText(page, 'Last place');
  await scene.captureScreen(page, 'long-names');
}

export async function captureLoading({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await page.route('**/vault', () => {});
  await openLeagueTab(page, 'Vault');
  await captureScreen(page, 'loading');
}
