import { createSignedInUser } from '../../../test/support/leagueActions';
import { TEST_LOGINS } from '../../testLogins';
import { pressControl, waitForText, type SceneContext } from '../scene';

export async function captureSignIn({ openApp, captureScreen, server }: SceneContext) {
  const { email } = TEST_LOGINS.newUser;
  const page = await openApp();
  await waitForText(page, 'Send me a code');
  await captureScreen(page, 'sign-in');
  await page.getByLabel('E-mail address').fill(email);
  await pressControl(page, 'Send me a code');
  await page.getByLabel('Sign-in code').fill('000000');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'wrong-code');
  await page.getByLabel('Sign-in code').fill(server.smtp.getLatestCode(email)!);
  await page.getByLabel('Your name').fill('Alex');
  await captureScreen(page, 'display-name');
  await pressControl(page, 'Continue');
  await waitForText(page, 'Link your first league');
  await captureScreen(page, 'no-leagues');
}

export async function captureMyLeagues({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await waitForText(page, 'Sunday Syndicate');
  await captureScreen(page, 'my-leagues');
  await pressControl(page, 'Sunday Syndicate');
  await pressControl(page, 'League menu');
  await pressControl(page, 'Invite league mates');
  await waitForText(page, 'Share invite');
  await captureScreen(page, 'invite');
}

export async function captureJoining({ openApp, captureScreen, server, dynasty }: SceneContext) {
  const page = await openApp(await createSignedInUser(server, 'invited@rafters.test', 'Casey'));
  await pressControl(page, 'Join with invite code');
  await page.getByRole('textbox').fill('AAAA BBBB');
  await pressControl(page, 'Join league');
  await waitForText(page, 'No league has that invite code');
  await captureScreen(page, 'join-refused');
  await page.getByRole('textbox').fill(dynasty.league.inviteCode);
  await pressControl(page, 'Join league');
  await pressControl(page, 'Bench Mob', 'radio');
  await captureScreen(page, 'claim-taken');
  await pressControl(page, 'Bye Week Blues', 'radio');
  await captureScreen(page, 'claim');
}
