import { existsSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { createTemporaryDatabase } from '../../test/support/databases';
import type { TestUser } from '../../test/support/leagueActions';
import { prepareDemo } from '../demo/prepareDemo';
import { startDevelopmentServer } from '../developmentServer';
import { startPreviewServer } from '../preview/previewServer';

const CHROMIUM_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

export const LARGE_PHONE = { width: 430, height: 932 };
export const SMALL_PHONE = { width: 360, height: 640 };

export type DemoBrowser = Awaited<ReturnType<typeof startDemoBrowser>>;

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? CHROMIUM_PATHS.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

/** Starts the demo on a temporary database, with its preview and a headless Chromium. */
export async function startDemoBrowser() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const database = await createTemporaryDatabase();
  const server = await startDevelopmentServer({ databaseUrl: database.url, port: 0 });
  const demo = await prepareDemo(server);
  const preview = await startPreviewServer(server, 0, demo);
  const stylesheet = await (await fetch(`${preview.url}/preview/app.css`)).text();

  /** Opens the app in a new browser profile, signed in as `user` if one is given. Requests to other hosts are blocked. */
  async function openApp(user?: TestUser) {
    const storedValues = {
      'preferences:v1': JSON.stringify({ appearance: 'system' }),
      ...(user && { token: user.session.token, 'user:v1': JSON.stringify(user.session.user) }),
    };
    const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
    const page = await browser.newPage({
      viewport: LARGE_PHONE,
      colorScheme: 'dark',
      reducedMotion: 'reduce',
      storageState: { cookies: [], origins: [{ origin: preview.url, localStorage }] },
    });
    await page.context().route(
      url => url.hostname !== '127.0.0.1',
      route => route.abort(),
    );
    await page.route('**/app.css', route => route.fulfill({ body: stylesheet, contentType: 'text/css' }));
    await page.goto(`${preview.url}/phone.html`);
    return page;
  }

  return {
    ...demo.leagues!,
    sources: demo.sources,
    controls: demo.controls,
    openApp,
    listPages: () => browser.contexts().flatMap(context => context.pages()),
    async stop() {
      await browser.close();
      await preview.stop();
      await server.stop();
      await database.drop();
    },
  };
}
