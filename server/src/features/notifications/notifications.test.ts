import { PUSH_CATEGORIES } from '@rafters/contracts/notifications';
import { noop } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { createFakePushGateway, type FakePushGateway } from '../../../../dev/fakePushGateway';
import { collectEvents } from '../../../../test/support/apiClient';
import { linkLeague } from '../../../../test/support/leagueActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { deleteOldNotificationsJob } from './cleanupJob';
import { notifyMembers, type LeagueNotice } from './notifyMembers';

const server = await setUpTestServer({
  dependencies: { createPushGateway: context => createFakePushGateway(context, noop) },
});
const gateway = server.context.pushGateway as FakePushGateway;
const { league, leaguePath, commissioner, member } = await server.createLeague();

function createNotice(notice?: Partial<LeagueNotice>): LeagueNotice {
  return {
    leagueId: league.id,
    category: 'picksReminder',
    subject: { type: 'pickem' },
    title: 'Picks lock soon',
    ...notice,
  };
}

/** Returns the ids of the recipients. */
async function sendNotice(notice?: Partial<LeagueNotice>) {
  const earlierSendCount = gateway.sends.length;
  await notifyMembers(server.context, [createNotice(notice)]);
  return new Set(gateway.sends.slice(earlierSendCount).map(send => send.userId));
}

const listNotifications = async (user = member) => (await user.get('/notifications').expect(200)).body.items;

afterEach(async () => {
  vi.restoreAllMocks();
  await server.context.pool.query('TRUNCATE notifications, push_prefs, user_blocks');
});

test('a notice reaches the members and not the guest', async () => {
  expect(await sendNotice()).toEqual(new Set([commissioner.id, member.id]));
});

test('a commissioner who has not claimed a team is skipped', async () => {
  const { externalLeagueId } = server.addSleeperLeague();
  const unclaimedLeague = await linkLeague(await server.createUser(), { externalLeagueId });

  expect(await sendNotice({ leagueId: unclaimedLeague.id })).toEqual(new Set());
});

test('the author is skipped', async () => {
  expect(await sendNotice({ actorUserId: member.id })).toEqual(new Set([commissioner.id]));
});

test('a member who has blocked the author is skipped', async () => {
  await commissioner.put(`${leaguePath}/blocks/${member.id}`).expect(204);

  expect(await sendNotice({ actorUserId: member.id })).toEqual(new Set());
});

test('userIds restricts the recipients', async () => {
  expect(await sendNotice({ userIds: [member.id] })).toEqual(new Set([member.id]));
});

test.each(PUSH_CATEGORIES)('disabling %s stops that category and no other', async disabledCategory => {
  await member.patch('/me/push-pref', { [disabledCategory]: false }).expect(200);

  for (const category of PUSH_CATEGORIES)
    expect((await sendNotice({ category })).has(member.id)).toBe(category !== disabledCategory);
});

test('a change of one preference keeps the others', async () => {
  await member.patch('/me/push-pref', { chat: false, feed: false });
  await member.patch('/me/push-pref', { feed: true });

  expect((await member.get('/me/push-pref')).body).toEqual({
    trades: true,
    picksReminder: true,
    chat: false,
    feed: true,
  });
});

test('a preference that is not a boolean is refused', async () => {
  await member.patch('/me/push-pref', { chat: 'off' }).expect(400);
});

test('a push token is registered for its user', async () => {
  await member.post('/me/push-tokens', { token: 'device-token' }).expect(204);

  expect(gateway.tokens).toEqual([{ userId: member.id, value: 'device-token' }]);
});

test('a notification arrives over the socket in the form that the list has', async () => {
  const events = collectEvents(await member.connectSocket(), 'notification:new');

  await sendNotice({ title: 'Last call' });

  const [notification] = await listNotifications();
  expect(notification).toMatchObject({ leagueName: league.name, title: 'Last call', isRead: false });
  await expect.poll(() => events).toContainEqual(notification);
});

test('the notices of several leagues are stored with one statement', async () => {
  const other = await server.createLeague();
  const querySpy = vi.spyOn(server.context.pool, 'query');

  await notifyMembers(server.context, [createNotice(), createNotice({ leagueId: other.league.id })]);

  expect(querySpy.mock.calls.filter(([sql]) => String(sql).includes('INTO notifications'))).toHaveLength(1);
  expect(await listNotifications(other.member)).toMatchObject([{ leagueId: other.league.id }]);
});

test('of two notices about one subject, the later is kept', async () => {
  await notifyMembers(server.context, [createNotice({ title: 'Earlier' }), createNotice({ title: 'Later' })]);

  expect(await listNotifications()).toMatchObject([{ title: 'Later' }]);
});

test('a gateway failure is logged and does not fail the caller', async () => {
  vi.spyOn(gateway, 'send').mockRejectedValue(new Error('The push service is unavailable'));
  const logError = vi.spyOn(server.context.logger, 'error').mockImplementation(noop);

  await sendNotice();

  expect(logError).toHaveBeenCalledOnce();
});

test("marking one notification as read changes neither the user's others nor another user's", async () => {
  await sendNotice({ category: 'chat' });
  await sendNotice({ category: 'feed' });
  const [{ id: notificationId }] = await listNotifications();

  await member.post('/notifications/reads', { notificationId }).expect(204);

  expect(await listNotifications()).toMatchObject([{ isRead: true }, { isRead: false }]);
  expect(await listNotifications(commissioner)).toMatchObject([{ isRead: false }, { isRead: false }]);
});

test("a removed member loses the league's notifications", async () => {
  const other = await server.createLeague();
  await sendNotice({ leagueId: other.league.id });

  await other.commissioner.delete(`${other.leaguePath}/members/${other.member.id}`);

  expect(await listNotifications(other.member)).toEqual([]);
});

test('notifications are deleted after 30 days', async () => {
  await sendNotice({ category: 'chat' });
  server.clock.advanceTime({ days: 31 });
  await sendNotice({ category: 'feed' });

  await deleteOldNotificationsJob.run(server.context, {});

  expect(await listNotifications()).toMatchObject([{ category: 'feed' }]);
});
