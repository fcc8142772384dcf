import type { Page } from 'playwright-core';
import type { DemoBrowser } from './demoBrowser';

export interface SceneContext extends DemoBrowser {
  /** Saves the page in both themes and both phone sizes, side by side. */
  captureScreen(page: Page, name: string): Promise<void>;
}

/** Presses the visible control whose accessible name contains `name`. Of several, it takes the first. */
export function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name }).first().click();
}

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Goes from My Leagues to a tab of a league. */
export async function openLeagueTab(page: Page, tabName: string, leagueName = 'Sunday Syndicate') {
  await pressControl(page, leagueName);
  await pressControl(page, tabName, 'tab');
}
