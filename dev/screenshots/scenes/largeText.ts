import { pressControl, waitForText, type SceneContext } from '../scene';

/** The browser has no system text size, so this imitates 130% by enlarging each text element. */
const FIXED_SIZE_TEXT = '[aria-hidden] *, [role=img] *, .font-figure, [class*="text-[24px]"]';
const LARGE_TEXT_STYLE = `:is(div, h1)[dir=auto]:not(${FIXED_SIZE_TEXT}) { zoom: 1.3 }`;
const TAB_NAMES = ['Feed', 'Stats', 'Trades', 'Rankings', "Pick'em", 'Vault', 'Chat'];

export async function captureLargeText({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await page.addStyleTag({ content: LARGE_TEXT_STYLE });
  await waitForText(page, 'Sunday Syndicate');
  await captureScreen(page, 'my-leagues');
  await pressControl(page, 'Sunday Syndicate');
  for (const tabName of TAB_NAMES) {
    await pressControl(page, tabName, 'tab');
    await captureScreen(page, tabName.toLowerCase().replace("'", ''));
  }
}
