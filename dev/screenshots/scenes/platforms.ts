import { startSync } from '../../../server/src/features/sync/syncJobs';
import { generateLeague } from '../../../test/fakes/generator/generateLeague';
import { claimTeam, createSignedInUser, linkLeague, waitForSync } from '../../../test/support/leagueActions';
import { addFakeLeague, signInToPlatform } from '../../../test/support/platformLeagues';
import { pressControl, waitForText, type SceneContext } from '../scene';

export async function captureEspnImport({ openApp, captureScreen, server, sources }: SceneContext) {
  const page = await openApp(await createSignedInUser(server, 'espn@rafters.test', 'Alex'));
  await pressControl(page, 'Link league');
  await pressControl(page, 'ESPN', 'radio');
  await page.getByLabel('League ID or link').fill(sources.privateEspn.externalLeagueId);
  await pressControl(page, 'Find my leagues');
  await waitForText(page, 'only to league members');
  await captureScreen(page, 'espn-private-league');
  await pressControl(page, 'Private league', 'tab');
  await captureScreen(page, 'espn-cookies');

  const oldLeague = addFakeLeague(server, 'espn', { name: 'Dorm League', lastYear: 2019, seasonCount: 4 });
  await pressControl(page, 'Public league', 'tab');
  await page.getByLabel('League ID or link').fill(oldLeague.externalLeagueId);
  await pressControl(page, 'Find my leagues');
  await pressControl(page, 'Import league');
  await waitForText(page, 'Sign in to ESPN');
  await captureScreen(page, 'espn-old-seasons');
}

export async function captureMflImport({ openApp, captureScreen, server, sources }: SceneContext) {
  const { signInFields, source } = sources.privateMfl;
  const page = await openApp(await createSignedInUser(server, 'mfl@rafters.test', 'Alex'));
  await pressControl(page, 'Link league');
  await pressControl(page, 'MyFantasyLeague', 'radio');
  await pressControl(page, 'Sign in', 'tab');
  await page.getByLabel('MyFantasyLeague username').fill(signInFields.username);
  await page.getByLabel('Password').fill('wrong');
  await pressControl(page, 'Find my leagues');
  await waitForText(page, "didn't accept");
  await captureScreen(page, 'mfl-sign-in');

  let resumeImport = () => {};
  const resumption = new Promise<void>(resolve => (resumeImport = resolve));
  server.platforms.mfl.overrideResponses(
    new RegExp(`${source.seasons[3].year}.*draftResults`),
    (_request, _response, next) => resumption.then(() => next()),
  );
  await page.getByLabel('Password').fill(signInFields.password);
  await pressControl(page, 'Find my leagues');
  await pressControl(page, 'Import league');
  await waitForText(page, 'In progress');
  await captureScreen(page, 'mfl-time-left');
  resumeImport();
  await waitForText(page, 'Choose your team');
}

export async function captureReconnect({ openApp, captureScreen, server, sources }: SceneContext) {
  const { externalLeagueId, signInFields } = sources.privateEspn;
  const user = await createSignedInUser(server, 'expired@rafters.test', 'Alex');
  const signInId = await signInToPlatform(user, 'espn', signInFields);
  const league = await linkLeague(user, { platform: 'espn', externalLeagueId, signInId, seasonCount: 1 });
  await claimTeam(user, league.id);
  sources.privateEspn.expireCredentials();
  await startSync(server.context, league.id);
  await waitForSync(user, league.id);

  const page = await openApp(user);
  await waitForText(page, 'sign-in expired');
  await captureScreen(page, 'expired-card');
  await page.getByText(league.name).click();
  await pressControl(page, 'Rankings', 'tab');
  await captureScreen(page, 'expired-league');
  await pressControl(page, 'Reconnect');
  await pressControl(page, 'Connect and sync');
  await captureScreen(page, 'reconnect');
}

export async function captureEarlierSeasons({ openApp, captureScreen, server }: SceneContext) {
  const { world, sleeper } = server.platforms;
  const options = { seed: 51, name: 'Hometown League', teamCount: 8, seasonCount: 2 };
  const earlierLeague = addFakeLeague(server, 'espn', { ...options, lastYear: world.currentYear - 2 });
  const user = await createSignedInUser(server, 'moved@rafters.test', 'Alex');
  const league = await linkLeague(user, {
    externalLeagueId: sleeper.addLeague(generateLeague(world, options)),
  });
  const page = await openApp(user);

  async function openAddEarlierSeasons() {
    await pressControl(page, 'League menu');
    await pressControl(page, 'Settings');
    await pressControl(page, 'Add earlier seasons');
    await waitForText(page, 'Your history so far');
  }

  await pressControl(page, league.name);
  await openAddEarlierSeasons();
  await pressControl(page, 'ESPN', 'radio');
  await page.getByLabel('League ID or link').fill(earlierLeague.externalLeagueId);
  await captureScreen(page, 'earlier-platform');
  await pressControl(page, 'Find my leagues');
  await waitForText(page, 'Seasons to import');
  await captureScreen(page, 'earlier-league');
  await pressControl(page, 'Import earlier seasons');
  await pressControl(page, 'Confirm 8 matches');
  await waitForText(page, 'Everyone is matched');
  await pressControl(page, 'Back');
  await openAddEarlierSeasons();
  await pressControl(page, 'Remove');
  await captureScreen(page, 'earlier-remove');
}
