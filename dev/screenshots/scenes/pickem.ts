import { generateLeague } from '../../../test/fakes/generator/generateLeague';
import { TEAM_NAMES } from '../../../test/fakes/generator/names';
import { claimTeam, createSignedInUser, linkLeague } from '../../../test/support/leagueActions';
import { openLeagueTab, pressControl, waitForText, type SceneContext } from '../scene';

function runControl({ controls }: Pick<SceneContext, 'controls'>, labelPrefix: string) {
  return controls.find(control => control.label.startsWith(labelPrefix))!.run();
}

export async function captureWeekly({ openApp, captureScreen, member, ...demo }: SceneContext) {
  await runControl(demo, 'Finish the next');
  await runControl(demo, 'Kick off');
  const page = await openApp(member);
  await waitForText(page, 'picks to make');
  await captureScreen(page, 'league-card');
  await openLeagueTab(page, "Pick'em");
  await waitForText(page, 'Next lock');
  await captureScreen(page, 'weekly');
  await pressControl(page, 'your pick');
  await captureScreen(page, 'who-picked');
  await pressControl(page, 'Close');

  await page.context().setOffline(true);
  await waitForText(page, "You're offline");
  await pressControl(page, /./, 'radio');
  await waitForText(page, 'Not sent yet');
  await captureScreen(page, 'weekly-offline');
  await runControl(demo, 'Kick off');
  await page.context().setOffline(false);
  await waitForText(page, 'Pick locked');
  await captureScreen(page, 'weekly-refused');
  await runControl(demo, 'Restart');
}

export async function captureSurvivor({ openApp, captureScreen, commissioner, dynasty }: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, "Pick'em");
  await pressControl(page, 'Survivor', 'tab');
  await pressControl(page, /[AP]M$/, 'radio');
  await waitForText(page, 'Saved.');
  await captureScreen(page, 'survivor');

  const eliminatedPage = await openApp(dynasty.members[2]);
  await openLeagueTab(eliminatedPage, "Pick'em");
  await pressControl(eliminatedPage, 'Survivor', 'tab');
  await waitForText(eliminatedPage, 'The league');
  await captureScreen(eliminatedPage, 'survivor-table');
}

export async function capturePredictions({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, "Pick'em");
  await pressControl(page, 'Season', 'tab');
  await page.getByRole('button', { name: 'Settle' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'predictions-locked');
  await pressControl(page, 'Settle');
  await pressControl(page, 'Bench Mob', 'checkbox');
  await captureScreen(page, 'settle');
  await pressControl(page, 'Back');
  await pressControl(page, 'Season:');
  await pressControl(page, /\d{4}/, 'radio');
  await pressControl(page, 'Choose a team');
  await pressControl(page, 'Fourth & Long', 'radio');
  await waitForText(page, 'Saved');
  await captureScreen(page, 'predictions-open');
}

export async function captureLeaderboard({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await openLeagueTab(page, "Pick'em");
  await pressControl(page, 'Leaders', 'tab');
  await waitForText(page, 'Your survivor run');
  await captureScreen(page, 'leaderboard');
  await pressControl(page, 'Week:');
  await pressControl(page, 'Week 10', 'radio');
  await captureScreen(page, 'leaderboard-week');
  await page.route('**/pickem/predictions*', () => {});
  await pressControl(page, 'Season', 'tab');
  await captureScreen(page, 'loading');
}

export async function captureEditor({ openApp, captureScreen, server }: SceneContext) {
  const user = await createSignedInUser(server, 'pickem-scene@rafters.test', 'Alex');
  const teamNames = ['🔥 The Unreasonably Long Named Dynasty 🏆', ...TEAM_NAMES];
  const source = generateLeague(server.platforms.world, { seed: 605, teamCount: 8, teamNames });
  const league = await linkLeague(user, { externalLeagueId: server.platforms.sleeper.addLeague(source) });
  await claimTeam(user, league.id);

  const page = await openApp(user);
  await openLeagueTab(page, "Pick'em");
  await waitForText(page, 'No weekly picks yet');
  await captureScreen(page, 'empty-commissioner');
  await pressControl(page, 'Start weekly picks');
  await pressControl(page, 'Unreasonably', 'radio');
  await waitForText(page, 'Saved');
  await captureScreen(page, 'league-matchups');
  await pressControl(page, 'Leaders', 'tab');
  await waitForText(page, 'All square');
  await captureScreen(page, 'leaderboard-empty');
  await pressControl(page, 'Manage contests');
  await pressControl(page, 'Weekly picks');
  await waitForText(page, 'Delete contest');
  await captureScreen(page, 'editor-weekly');
  await pressControl(page, 'Back');
  await pressControl(page, 'New contest');
  await pressControl(page, 'Season predictions', 'radio');
  await captureScreen(page, 'editor-new');
  await pressControl(page, 'Add a question');
  await page.getByLabel('Answers to question 1').fill('Yes');
  await pressControl(page, 'Start contest');
  await page.getByRole('button', { name: 'Add a question' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-errors');
}

export async function captureContests({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, "Pick'em", 'The Office League');
  await waitForText(page, 'can start it');
  await captureScreen(page, 'empty-member');
  await pressControl(page, 'Back');
  await openLeagueTab(page, "Pick'em");
  await pressControl(page, 'Manage contests');
  await waitForText(page, 'NFL games');
  await captureScreen(page, 'contests');
  await pressControl(page, 'Weekly picks');
  await waitForText(page, 'Picks have locked');
  await captureScreen(page, 'editor-locked');
}
