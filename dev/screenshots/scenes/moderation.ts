import type { Page } from 'playwright-core';
import { createFeedClient } from '../../../test/support/feedActions';
import { openLeagueTab, pressControl, waitForText, type SceneContext } from '../scene';

async function openSettingsRow(page: Page, label: string) {
  await pressControl(page, 'League menu');
  await pressControl(page, 'Settings');
  await pressControl(page, label);
}

export async function captureReports({ openApp, captureScreen, commissioner, dynasty }: SceneContext) {
  const [author, firstReporter, secondReporter] = dynasty.members
    .slice(6)
    .map(member => createFeedClient(member, dynasty.leaguePath));
  const post = await author.createPost(
    'Guaranteed lineup locks, only $49 a week. Message me before kickoff!',
  );
  await firstReporter.sendReport('post', post.id, 'spam');
  await secondReporter.sendReport('post', post.id, 'other');

  const page = await openApp(commissioner);
  await openLeagueTab(page, 'Feed');
  await pressControl(page, 'Post options');
  await captureScreen(page, 'commissioner-menu');
  await pressControl(page, /^Close$/);
  await openSettingsRow(page, 'Reports');
  await waitForText(page, 'Reported by');
  await captureScreen(page, 'reports');
  await pressControl(page, 'Remove post');
  await pressControl(page, /^Remove$/);
  await waitForText(page, 'Nothing to review');
  await captureScreen(page, 'reports-empty');
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await captureScreen(page, 'removed');
}

export async function captureBlocking({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await openLeagueTab(page, 'Feed');
  await pressControl(page, 'Post options');
  await pressControl(page, 'Report post');
  await waitForText(page, 'Send report');
  await captureScreen(page, 'report');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Post options');
  await pressControl(page, /^Block /);
  await pressControl(page, /^Block$/);
  await openSettingsRow(page, 'Blocked members');
  await waitForText(page, 'Unblock');
  await captureScreen(page, 'blocked');
  await pressControl(page, 'Unblock');
  await waitForText(page, "You haven't blocked anyone");
  await captureScreen(page, 'blocked-empty');
}
