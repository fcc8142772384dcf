import { RETURN_LINKS } from '@rafters/contracts/socialLogin';
import type { Page, Route } from 'playwright-core';
import { createSignedInUser } from '../../../test/support/leagueActions';
import { pressControl, waitForText, type SceneContext } from '../scene';

async function openPurchases(page: Page) {
  await pressControl(page, 'Settings');
  await pressControl(page, 'Purchases');
}

export async function captureSocialSignIn({ openApp, captureScreen }: SceneContext) {
  const page = await openApp();
  await waitForText(page, 'Continue with Google');
  await captureScreen(page, 'social-sign-in');
  await page.route(/\/authorize\?/, route => route.fulfill({ json: RETURN_LINKS.failed }), { times: 1 });
  await pressControl(page, 'Continue with Google');
  await waitForText(page, "Google sign-in didn't work");
  await captureScreen(page, 'social-sign-in-failed');
  await pressControl(page, 'Try again');
  await waitForText(page, 'My Leagues');
}

export async function capturePurchase({ openApp, captureScreen, server }: SceneContext) {
  const page = await openApp(await createSignedInUser(server, 'supporter@rafters.test', 'Jamie Cole'));
  await openPurchases(page);
  await waitForText(page, 'Subscribe for');
  await captureScreen(page, 'offer');
  await pressControl(page, 'Restore purchases');
  await waitForText(page, 'no active subscription');
  await captureScreen(page, 'nothing-to-restore');
  await page.context().setOffline(true);
  await waitForText(page, "You're offline");
  await captureScreen(page, 'offer-offline');
  await page.context().setOffline(false);
  await pressControl(page, 'Subscribe for');
  await waitForText(page, "You're a Supporter");
  await captureScreen(page, 'supporter');
}

export async function capturePurchaseStates({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  const pendingRoute = new Promise<Route>(resolve => void page.route('**/me/purchases', resolve));
  await openPurchases(page);
  await captureScreen(page, 'purchases-loading');
  await (
    await pendingRoute
  ).fulfill({ json: { stores: [], entitlement: null, termsUrl: null, privacyPolicyUrl: null } });
  await waitForText(page, "isn't on sale yet");
  await captureScreen(page, 'store-not-configured');
}
