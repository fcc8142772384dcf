import type { Page } from 'playwright-core';
import { postBrokenRecord } from '../../../server/src/features/feed/autoPosts';
import { openLeagueTab, pressControl, waitForText, type SceneContext } from '../scene';

async function scrollFeed(page: Page, distance: number) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(500);
}

export async function captureFeed({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await openLeagueTab(page, 'Feed');
  await pressControl(page, 'Fire, ');
  await captureScreen(page, 'feed');
  await pressControl(page, '24 hours in a diner', 'radio');
  await scrollFeed(page, 480);
  await captureScreen(page, 'poll-and-photo');
  await pressControl(page, 'See votes');
  await captureScreen(page, 'votes');
}

export async function captureThreads({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Feed');
  await pressControl(page, 'Week 10 results');
  await waitForText(page, 'Stat corrections');
  await captureScreen(page, 'week-results');
  await pressControl(page, 'All scores');
  await waitForText(page, 'Won');
  await captureScreen(page, 'week-scores');
  await pressControl(page, 'Back');
  await page.getByText('Last place punishment').click();
  await pressControl(page, 'React to comment');
  await page.getByLabel('Add a comment').fill('I vote for all three.');
  await captureScreen(page, 'thread');
}

export async function captureEditor({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await openLeagueTab(page, 'Feed');
  await pressControl(page, 'New post');
  await captureScreen(page, 'editor');
  await page.getByLabel('Your post').fill('Should we add a superflex next season?');
  await pressControl(page, 'Add poll');
  await pressControl(page, 'Add option');
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Yes');
  await pressControl(page, /^Post$/);
  await captureScreen(page, 'editor-poll');
  await page.getByRole('textbox', { name: 'Option 2' }).fill('Over my dead roster');

  await page.context().setOffline(true);
  await pressControl(page, /^Post$/);
  await waitForText(page, 'Not sent yet');
  await captureScreen(page, 'queued');
  const error = { code: 'team_not_claimed', message: 'Claim your team to see this league.' };
  await page.route('**/posts', route =>
    route.request().method() === 'POST' ? route.fulfill({ status: 403, json: { error } }) : route.fallback(),
  );
  await page.context().setOffline(false);
  await waitForText(page, 'Retry');
  await captureScreen(page, 'refused');
}

export async function captureOffseason({
  openApp,
  captureScreen,
  commissioner,
  redraft,
  server,
}: SceneContext) {
  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Feed', redraft.league.name);
  await waitForText(page, 'Where are we drafting');
  await captureScreen(page, 'offseason');

  const [holder, previousHolder] = redraft.teams;
  await postBrokenRecord(server.context, redraft.league.id, 'screenshot', {
    title: 'Highest score',
    detail: 'Week 14',
    valueText: '187.42',
    holders: [holder],
    previous: { valueText: '181.06', holders: [previousHolder] },
  });
  await waitForText(page, 'New league record');
  await captureScreen(page, 'record');
}

export async function captureQueryStates({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await page.route('**/posts', () => {});
  await openLeagueTab(page, 'Feed');
  await captureScreen(page, 'loading');
  await page.route('**/posts', route => route.fulfill({ status: 500 }));
  await page.reload();
  await openLeagueTab(page, 'Feed');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'error');
}

export async function captureLongNames({ openApp, captureScreen, commissioner }: SceneContext) {
  const page = await openApp(commissioner);
  await page.route('**/leagues/**', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /Red Zone Royals|Two Minute Drill/g,
      '🏈 The Unbelievably Long Team Name FC 🏆',
    );
    await route.fulfill({ response, body });
  });
  await openLeagueTab(page, 'Feed');
  await waitForText(page, 'Top score');
  await captureScreen(page, 'long-names');
  await pressControl(page, 'Week 10 results');
  await waitForText(page, 'Stat corrections');
  await captureScreen(page, 'long-names-thread');
}
