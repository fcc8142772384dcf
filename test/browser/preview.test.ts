import { afterAll, expect, test } from 'vitest';
import { startDemoBrowser } from '../../dev/screenshots/demoBrowser';
import { openLeagueTab, pressControl, waitForText } from '../../dev/screenshots/scene';
import { TEST_LOGINS } from '../../dev/testLogins';

const demo = await startDemoBrowser();
afterAll(() => demo.stop());

test('the preview leads from Sign in to Rankings with a test login', async () => {
  const { email } = TEST_LOGINS.member;
  const page = await demo.openApp();

  await page.getByLabel('E-mail address').fill(email);
  await pressControl(page, 'Send me a code');
  await waitForText(page, 'Check your e-mail');
  await page.getByLabel('Sign-in code').fill(demo.server.smtp.getLatestCode(email)!);
  await openLeagueTab(page, 'Rankings');
  await waitForText(page, 'How power is scored');

  expect(await page.getByTestId('power-team-name').count()).toBe(12);
  expect(await page.pageErrors()).toEqual([]);
});
