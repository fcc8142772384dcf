import { pressControl, waitForText, type SceneContext } from '../scene';

export async function captureNotifications({ openApp, captureScreen, member }: SceneContext) {
  const page = await openApp(member);
  await pressControl(page, 'Notifications');
  await waitForText(page, 'sent a message');
  await captureScreen(page, 'list');
}

export async function captureEmptyList({ openApp, captureScreen, guest }: SceneContext) {
  const page = await openApp(guest);
  await pressControl(page, 'Notifications');
  await waitForText(page, 'all caught up');
  await captureScreen(page, 'empty');
  await pressControl(page, 'Notification settings');
  await pressControl(page, 'Chat notifications', 'switch');
  await captureScreen(page, 'settings');
}
