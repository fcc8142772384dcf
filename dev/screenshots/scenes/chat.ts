import type { Page } from 'playwright-core';
import { connectToChat } from '../../../test/support/chatActions';
import { drawPlayDiagram } from '../../demo/playDiagram';
import { openLeagueTab, pressControl, waitForText, type SceneContext } from '../scene';

const NEWEST_DEMO_MESSAGE = 'Bold words';

async function attachPhoto(page: Page) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Attach a photo'),
  ]);
  await chooser.setFiles({
    name: 'play.png',
    mimeType: 'image/png',
    buffer: await drawPlayDiagram().png().toBuffer(),
  });
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}

function enterMessage(page: Page, text: string) {
  return page.getByLabel('Message the league').fill(text);
}

export async function captureConversation({ openApp, captureScreen, commissioner, dynasty }: SceneContext) {
  const page = await openApp(commissioner);
  await pressControl(page, 'Sunday Syndicate');
  await page.getByRole('tab', { name: 'Chat' }).getByLabel('unread').click();
  await waitForText(page, NEWEST_DEMO_MESSAGE);
  await (await connectToChat(dynasty.members[3], dynasty.league.id)).reportTyping();
  await captureScreen(page, 'conversation');
  await pressControl(page, 'Read by');
  await captureScreen(page, 'readers');
  await pressControl(page, 'Close');
  await page.getByText(NEWEST_DEMO_MESSAGE).click({ delay: 600 });
  await captureScreen(page, 'message-menu');
  await pressControl(page, 'Close');
  await page.getByTestId('message-list').hover();
  await page.mouse.wheel(0, -620);
  await captureScreen(page, 'earlier-messages');
  await pressControl(page, 'View photo');
  await captureScreen(page, 'photo-viewer');
}

export async function captureSending({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await openLeagueTab(page, 'Chat', 'The Office League');
  await enterMessage(page, 'Wrong chat, ignore me');
  await pressControl(page, 'Send');
  await page.getByTestId('message-row').getByText('Wrong chat').click({ delay: 600 });
  await pressControl(page, 'Delete message');
  await pressControl(page, /^Delete$/);
  await waitForText(page, /^Removed$/);
  await attachPhoto(page);
  await enterMessage(page, 'I have been working on this since the final, and I am not taking questions.');
  await captureScreen(page, 'draft-with-photo');

  const error = { code: 'image_too_large', message: 'An image can be up to 10 MB.' };
  await page.route('**/images', route => route.fulfill({ status: 413, json: { error } }));
  await pressControl(page, 'Send');
  await waitForText(page, 'Not sent.');
  await page.context().setOffline(true);
  await enterMessage(page, 'Best commish in the business');
  await pressControl(page, 'Send');
  await captureScreen(page, 'refused-and-offline');
  await enterMessage(page, 'Veto! '.repeat(400));
  await captureScreen(page, 'text-too-long');
}

export async function captureStates({ openApp, captureScreen, member }: SceneContext) {
  const emptyPage = await openApp(member);
  await emptyPage.route('**/messages', route => route.fulfill({ json: { items: [], nextCursor: null } }));
  await openLeagueTab(emptyPage, 'Chat');
  await captureScreen(emptyPage, 'empty');

  const errorPage = await openApp(member);
  await errorPage.route('**/messages', route => route.fulfill({ status: 500 }));
  await openLeagueTab(errorPage, 'Chat');
  await waitForText(errorPage, "This didn't load");
  await captureScreen(errorPage, 'error');

  const loadingPage = await openApp(member);
  await loadingPage.route('**/messages', () => {});
  await openLeagueTab(loadingPage, 'Chat');
  await captureScreen(loadingPage, 'loading');
  await loadingPage.context().setOffline(true);
  await captureScreen(loadingPage, 'offline-not-cached');
}

export async function captureTradeSharing({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await openLeagueTab(page, 'Chat');
  await pressControl(page, 'Trade ·');
  await pressControl(page, 'Share to chat');
  await captureScreen(page, 'share-trade');
}
