import { generateLeague } from '../../../test/fakes/generator/generateLeague';
import { createSignedInUser, linkLeague } from '../../../test/support/leagueActions';
import { pressControl, waitForText, type SceneContext } from '../scene';

export async function captureSettings({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await pressControl(page, 'Settings');
  await waitForText(page, 'Re-sync');
  await captureScreen(page, 'commissioner');
  for (const [controlName, fileName] of [
    ['Edit profile', 'profile'],
    ['Unlink league', 'unlink'],
    ['Sign out', 'sign-out'],
    ['Delete account', 'delete-account'],
  ]) {
    await pressControl(page, controlName);
    await captureScreen(page, fileName);
    await pressControl(page, 'Close');
  }
  await captureScreen(page, 'account');
}

export async function captureMembers({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await pressControl(page, 'Settings');
  await pressControl(page, /^Members/);
  await waitForText(page, 'On Rafters');
  await captureScreen(page, 'members');
  await pressControl(page, 'Manage Sam');
  await captureScreen(page, 'member-tools');
}

export async function captureManagerMatching({ openApp, captureScreen, server }: SceneContext) {
  const source = generateLeague(server.platforms.world, { seed: 404, teamCount: 8, seasonCount: 3 });
  source.seasons[0].teams
    .slice(0, 3)
    .forEach((team, index) => (team.owner = { id: `9${index}`, name: `${team.owner!.name}old` }));
  const user = await createSignedInUser(server, 'historian@rafters.test', 'Alex');
  await linkLeague(user, { externalLeagueId: server.platforms.sleeper.addLeague(source) });

  const page = await openApp(user);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Match managers');
  await pressControl(page, 'Waiver Wolves', 'checkbox');
  await captureScreen(page, 'suggested-matches');
  await pressControl(page, 'Confirm 2 matches');
  await waitForText(page, 'Undo');
  await captureScreen(page, 'matched');
  await pressControl(page, 'Seasons', 'tab');
  await pressControl(page, 'Season:');
  await pressControl(page, String(source.seasons[0].year), 'radio');
  await captureScreen(page, 'season-owners');
}
