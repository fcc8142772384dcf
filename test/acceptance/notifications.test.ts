import { PUSH_CATEGORIES } from '@rafters/contracts/notifications';
import { fireEvent, waitFor } from '@testing-library/react-native';
import type * as scenarios from './scenarios/chat';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp } = setUpBackend<typeof scenarios>('chat');

async function launchAsMember() {
  const { league, member, commissioner } = await runScenario('resetLeague');
  const app = await launchApp(member);
  await app.findByText('Sunday Syndicate');
  const sendNotices = notices =>
    runScenario(
      'sendNotices',
      notices.map(notice => ({ leagueId: league.id, ...notice })),
    );
  return { app, league, member, commissioner, sendNotices };
}

test('notification permission is requested after a team is claimed, and not before', async () => {
  const { guest } = await runScenario('createLeague');
  const app = await launchApp(guest);
  const { requestNotifications } = app.device.services.permissions;
  await app.pressControl('Sunday Syndicate');
  await app.pressControl('Bench Mob', 'radio');
  expect(requestNotifications).not.toHaveBeenCalled();

  await app.pressControl('Claim Bench Mob');

  await waitFor(() => expect(requestNotifications).toHaveBeenCalledTimes(1));
});

test.each([
  ['Trades', 'trades'],
  ['Pick reminders', 'picksReminder'],
  ['Chat', 'chat'],
  ['Feed', 'feed'],
])('the %s toggle stops that category and no other', async (label, disabledCategory) => {
  const { app, member, sendNotices } = await launchAsMember();
  await app.pressControl('Settings');

  await fireEvent(
    await app.findByRole('switch', { name: `${label} notifications`, checked: true }),
    'valueChange',
    false,
  );
  await waitFor(async () =>
    expect(await runScenario('getPushPref', member)).toMatchObject({ [disabledCategory]: false }),
  );
  await app.pressControl('Back');
  const notices = PUSH_CATEGORIES.map(category => ({
    category,
    subject: { type: 'chat' },
    title: `About ${category}`,
  }));
  await sendNotices(notices);
  await app.pressControl('Notifications, 3 unread');

  expect(await app.findAllByText(/^About /)).toHaveLength(3);
  expect(app.queryByText(`About ${disabledCategory}`)).toBeNull();
});

test('a toggle that cannot be saved goes back and says why', async () => {
  const app = await launchApp(await runScenario('createUser'));
  await app.pressControl('Settings');
  const toggle = await app.findByRole('switch', { name: 'Chat notifications' });
  await app.setConnected(false);

  await fireEvent(toggle, 'valueChange', false);

  expect(await app.findByText(/We couldn't reach Rafters/)).toBeOnTheScreen();
  expect(toggle).toBeChecked();
});

test('a message notification opens the chat', async () => {
  const { app, league, commissioner } = await launchAsMember();
  await app.pressControl('Notifications');

  await runScenario('sendMessage', commissioner, league.id, 'Dues are due');
  await app.pressControl('Fourth & Long sent a message');

  expect(await app.findByTestId('message-row')).toHaveTextContent(/Dues are due/);
});

test('a post notification opens the post', async () => {
  const { app, league, commissioner } = await launchAsMember();
  await app.pressControl('Notifications');

  await runScenario('createPost', commissioner, league.id, 'New rule');
  await app.pressControl('Fourth & Long');

  expect(await app.findByRole('heading', { name: 'Post' })).toBeOnTheScreen();
  expect(await app.findByText('New rule')).toBeOnTheScreen();
});

test('a trade notification opens the trade', async () => {
  const { app, league, member, sendNotices } = await launchAsMember();
  const { id } = await runScenario('getNewestTrade', member, league.id);
  await app.pressControl('Notifications');

  await sendNotices([{ category: 'trades', subject: { type: 'trade', id }, title: 'New trade' }]);
  await app.pressControl('New trade');

  expect(await app.findByRole('button', { name: 'Share to chat' })).toBeOnTheScreen();
});

test("a pick reminder opens Pick'em", async () => {
  const { app, sendNotices } = await launchAsMember();
  await app.pressControl('Notifications');

  await sendNotices([{ category: 'picksReminder', subject: { type: 'pickem' }, title: 'Picks lock soon' }]);
  await app.pressControl('Picks lock soon');

  expect(await app.findByRole('tab', { name: "Pick'em" })).toBeSelected();
});

test('"Mark all as read" clears the bell', async () => {
  const { app, sendNotices } = await launchAsMember();
  await sendNotices([{ category: 'chat', subject: { type: 'chat' }, title: 'Unread' }]);
  await app.pressControl('Notifications, 1 unread');

  await app.pressControl('Mark all as read');
  await app.pressControl('Back');

  expect(await app.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});
