import { FAULTS } from '../../../test/fakes/fakeHttpServer';
import { getSleeperLeagueId } from '../../../test/fakes/sleeper/leagueResponses';
import { createSignedInUser } from '../../../test/support/leagueActions';
import { pressControl, waitForText, type SceneContext } from '../scene';

export async function captureSleeperImport({ openApp, captureScreen, server, sources }: SceneContext) {
  const { sleeper } = server.platforms;
  const { source, username } = sources.unlinked;
  const page = await openApp(await createSignedInUser(server, 'linker@rafters.test', 'Alex'));
  await pressControl(page, 'Link league');
  await page.getByLabel('Username or league ID').fill(username);
  await captureScreen(page, 'account');
  await pressControl(page, 'Find my leagues');
  await waitForText(page, 'Seasons to import');
  await captureScreen(page, 'choose-league');

  let failSeason = () => {};
  const failure = new Promise<void>(resolve => (failSeason = resolve));
  const oldestSeasonId = getSleeperLeagueId(source, source.seasons[0].year);
  sleeper.overrideResponses(new RegExp(`${oldestSeasonId}/matchups`), (...parameters) =>
    failure.then(() => FAULTS.serverError(...parameters)),
  );
  await pressControl(page, 'Import league');
  await waitForText(page, 'Won by');
  await captureScreen(page, 'importing');
  failSeason();
  await waitForText(page, 'Try again');
  await captureScreen(page, 'season-failed');
  sleeper.resetBehavior();
  await pressControl(page, 'Try again');
  await waitForText(page, 'Choose your team');
  await captureScreen(page, 'imported');
}

export async function captureAlreadyLinked({ openApp, captureScreen, server, sources }: SceneContext) {
  const page = await openApp(await createSignedInUser(server, 'latecomer@rafters.test', 'Alex'));
  await pressControl(page, 'Link league');
  await page.getByLabel('Username or league ID').fill(sources.dynasty.username);
  await pressControl(page, 'Find my leagues');
  await waitForText(page, 'already on Rafters');
  await captureScreen(page, 'already-on-rafters');
}
