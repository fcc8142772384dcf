import { sumBy } from 'es-toolkit';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { LARGE_PHONE, SMALL_PHONE } from './demoBrowser';

const GAP = 16;
/** Lets lists measure themselves again after a resize. */
const LAYOUT_DELAY_MS = 250;
const VARIANTS = [
  { viewport: LARGE_PHONE, colorScheme: 'dark' },
  { viewport: LARGE_PHONE, colorScheme: 'light' },
  { viewport: SMALL_PHONE, colorScheme: 'light' },
  { viewport: SMALL_PHONE, colorScheme: 'dark' },
] as const;

async function applyVariant(page: Page, { viewport, colorScheme }: (typeof VARIANTS)[number]) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Writes one image with the page in every variant to `outputPath`. */
export async function captureSheet(page: Page, outputPath: string) {
  const layers = [];
  let left = 0;
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    layers.push({ input: await page.screenshot(), left, top: 0 });
    left += variant.viewport.width + GAP;
  }
  await applyVariant(page, VARIANTS[0]);

  const width = sumBy(VARIANTS, variant => variant.viewport.width + GAP) - GAP;
  await sharp({ create: { width, height: LARGE_PHONE.height, channels: 3, background: '#55505e' } })
    .composite(layers)
    .toFile(outputPath);
}
