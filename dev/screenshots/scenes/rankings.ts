import { generateLeague } from '../../../test/fakes/generator/generateLeague';
import { claimTeam, createSignedInUser, linkLeague } from '../../../test/support/leagueActions';
import { openLeagueTab, pressControl, waitForText, type SceneContext } from '../scene';

export async function captureRankings({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Rankings');
  await waitForText(page, 'How power is scored');
  await captureScreen(page, 'power');
  await pressControl(page, 'How power is scored');
  await captureScreen(page, 'explanation');
  await pressControl(page, 'Close');
  await pressControl(page, 'Standings', 'tab');
  await captureScreen(page, 'standings');
  await pressControl(page, 'Scores', 'tab');
  await pressControl(page, 'Week:');
  await pressControl(page, 'Week 9', 'radio');
  await waitForText(page, 'Won');
  await captureScreen(page, 'scores');
  await pressControl(page, 'Fourth & Long');
  await waitForText(page, 'Starters');
  await captureScreen(page, 'matchup');
}

export async function captureWeights({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Rankings');
  await pressControl(page, 'Metric weights');
  await pressControl(page, 'Points for', 'slider');
  await waitForText(page, 'Balance');
  await captureScreen(page, 'weights');
}

export async function captureQueryStates({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await openLeagueTab(page, 'Rankings');
  await waitForText(page, 'How power is scored');
  await page.route('**/matchups?*', () => {});
  await pressControl(page, 'Scores', 'tab');
  await captureScreen(page, 'loading');
  await pressControl(page, 'Power', 'tab');
  await page.context().setOffline(true);
  await waitForText(page, "You're offline");
  await captureScreen(page, 'offline');
  await pressControl(page, 'Season:');
  await pressControl(page, 'Final', 'radio');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'offline-not-cached');
}

export async function captureOdds({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Rankings');
  await pressControl(page, 'Odds', 'tab');
  await waitForText(page, 'Your odds');
  await captureScreen(page, 'odds');
  await pressControl(page, 'Season:');
  await pressControl(page, 'Final', 'radio');
  await waitForText(page, 'The race is over');
  await captureScreen(page, 'odds-after-season');
}

export async function captureLargestLeague({ openApp, captureScreen, server }: SceneContext) {
  const source = generateLeague(server.platforms.world, {
    seed: 3232,
    name: 'The Big League',
    teamCount: 32,
    seasonCount: 2,
  });
  const user = await createSignedInUser(server, 'big-league@rafters.test', 'Alex');
  const league = await linkLeague(user, { externalLeagueId: server.platforms.sleeper.addLeague(source) });
  await claimTeam(user, league.id);

  const page = await openApp(user);
  await openLeagueTab(page, 'Rankings', league.name);
  await page.getByTestId('power-team-name').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'thirty-two-teams');
}
