import { beforeEach, expect, test } from 'vitest';
import { collectEvents } from '../../../../test/support/apiClient';
import { connectToChat } from '../../../../test/support/chatActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { league, leaguePath, member: sender, commissioner: reader } = await server.createLeague();
const senderChat = await connectToChat(sender, league.id);
const readerChat = await connectToChat(reader, league.id);

const getStatus = async () => (await reader.get(`${leaguePath}/chat-status`).expect(200)).body;
const listNotifications = async () => (await reader.get('/notifications')).body.items;

beforeEach(async () => {
  await server.context.pool.query('TRUNCATE messages, chat_rooms, chat_reads, notifications CASCADE');
});

test('typing reaches the other members, and not the typist', async () => {
  const [ownEvents, otherEvents] = [senderChat, readerChat].map(chat =>
    collectEvents(chat.socket, 'chat:typing'),
  );

  await senderChat.reportTyping();

  await expect.poll(() => otherEvents).toEqual([{ leagueId: league.id, userId: sender.id }]);
  expect(ownEvents).toEqual([]);
});

test('messages after the read position are unread', async () => {
  await senderChat.sendMessage('First');
  await senderChat.sendMessage('Second');

  await readerChat.reportRead(1);

  expect(await getStatus()).toEqual({
    readSequences: { [reader.id]: 1 },
    unreadMessages: [{ sequence: 2, senderId: sender.id }],
  });
});

test('own and removed messages are not unread', async () => {
  await readerChat.sendMessage('Own');
  const message = await senderChat.sendMessage('Removed');
  await sender.delete(`${leaguePath}/messages/${message.id}`);

  expect((await getStatus()).unreadMessages).toEqual([]);
});

test('a read position is broadcast', async () => {
  const receipts = collectEvents(senderChat.socket, 'chat:read');
  await senderChat.sendMessage('First');

  await readerChat.reportRead(1);

  await expect.poll(() => receipts).toEqual([{ leagueId: league.id, userId: reader.id, sequence: 1 }]);
});

test('a read position never moves back', async () => {
  await senderChat.sendMessage('First');
  await senderChat.sendMessage('Second');
  await readerChat.reportRead(2);

  await readerChat.reportRead(1);

  expect((await getStatus()).readSequences[reader.id]).toBe(2);
});

test('a read position stops at the newest message', async () => {
  await senderChat.sendMessage('First');

  await readerChat.reportRead(1000);

  expect((await getStatus()).readSequences[reader.id]).toBe(1);
});

test("a league's messages share one notification, which quotes the newest", async () => {
  await senderChat.sendMessage('First');
  await senderChat.sendMessage('Second');

  expect(await listNotifications()).toMatchObject([
    { category: 'chat', title: 'Waiver Wolves sent a message', excerpt: 'Second', isRead: false },
  ]);
});

test('reading the chat marks its notification as read', async () => {
  await senderChat.sendMessage('First');

  await readerChat.reportRead(1);

  expect(await listNotifications()).toMatchObject([{ isRead: true }]);
});

test('a message that is read as it arrives leaves no unread notification', async () => {
  const readReport = new Promise(resolve =>
    readerChat.socket.once('chat:message', () => resolve(readerChat.reportRead(1))),
  );

  await Promise.all([senderChat.sendMessage('First'), readReport]);

  expect(await listNotifications()).toMatchObject([{ isRead: true }]);
});

test('removing a message erases the notification that quotes it', async () => {
  const message = await senderChat.sendMessage('Regrettable');

  await sender.delete(`${leaguePath}/messages/${message.id}`);

  expect(await listNotifications()).toEqual([]);
});
