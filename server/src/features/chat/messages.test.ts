import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { collectEvents, createApiClient } from '../../../../test/support/apiClient';
import { connectToChat, insertMessages } from '../../../../test/support/chatActions';
import { uploadImage } from '../../../../test/support/imageActions';
import { listAllItems } from '../../../../test/support/pagination';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { WRITE_LIMIT } from '../../http/rateLimiter';

const server = await setUpTestServer();

async function createChat() {
  const testLeague = await server.createLeague();
  return {
    ...testLeague,
    messagesPath: `${testLeague.leaguePath}/messages`,
    memberChat: await connectToChat(testLeague.member, testLeague.league.id),
    commissionerChat: await connectToChat(testLeague.commissioner, testLeague.league.id),
  };
}

const { league, leaguePath, messagesPath, member, commissioner, memberChat, commissionerChat } =
  await createChat();
const otherLeague = await createChat();

async function findListedMessages(clientId: string) {
  return (await listAllItems(member, messagesPath)).filter(message => message.clientId === clientId);
}

test('a message is acknowledged, broadcast and listed in the same form', async () => {
  const broadcasts = collectEvents(commissionerChat.socket, 'chat:message');

  const message = await memberChat.sendMessage('  Hello 🏈 ');

  expect(message).toMatchObject({ body: 'Hello 🏈', senderId: member.id, isRemoved: false });
  expect(await findListedMessages(message.clientId)).toEqual([message]);
  await expect.poll(() => broadcasts).toEqual([message]);
});

test('concurrent sends of one clientId store and broadcast one message', async () => {
  const broadcasts = collectEvents(memberChat.socket, 'chat:message');

  const [message, ...repeats] = await Promise.all(
    range(5).map(() => memberChat.sendMessage('Once', { clientId: 'once' })),
  );
  const nextMessage = await memberChat.sendMessage('Next');

  expect(repeats).toEqual(Array(4).fill(message));
  expect(nextMessage.sequence).toBe(message.sequence + 1);
  await expect.poll(() => broadcasts).toEqual([message, nextMessage]);
});

test('two members can use the same clientId', async () => {
  await memberChat.sendMessage('Mine', { clientId: 'shared' });
  await commissionerChat.sendMessage('Also mine', { clientId: 'shared' });

  expect(await findListedMessages('shared')).toHaveLength(2);
});

test('members on two server instances see each other', async () => {
  const { url } = await server.startInstance();
  const remoteChat = await connectToChat(createApiClient(url, commissioner.session.token), league.id);
  const remoteBroadcasts = collectEvents(remoteChat.socket, 'chat:message');
  const localBroadcasts = collectEvents(memberChat.socket, 'chat:message');

  const localMessage = await memberChat.sendMessage('From the first instance');
  // 8 kB, which is above the size limit of NOTIFY.
  const remoteMessage = await remoteChat.sendMessage('🏈'.repeat(2000));

  await expect.poll(() => remoteBroadcasts, { timeout: 20_000 }).toContainEqual(localMessage);
  await expect.poll(() => localBroadcasts, { timeout: 20_000 }).toContainEqual(remoteMessage);
});

test('pages list every message once, newest first, while new messages arrive', async () => {
  const chat = await createChat();
  await insertMessages(server.context.pool, chat.league.id, chat.member.id, 90);
  const { body: firstPage } = await chat.member.get(chat.messagesPath);
  await chat.memberChat.sendMessage('After the first page');

  const olderItems = await listAllItems(chat.member, chat.messagesPath, firstPage.nextCursor);

  expect([...firstPage.items, ...olderItems].map(message => message.sequence)).toEqual(range(90, 0, -1));
});

test.each(['abc', '-1', '1.5', '99999999999'])('the cursor %s is refused', async cursor => {
  await member.get(messagesPath).query({ cursor }).expect(400);
});

test.each([
  [' \n ', "A message can't be blank."],
  ['a\0b', "A message has a character that can't be saved."],
  ['a'.repeat(2001), 'A message can be up to 2,000 characters.'],
])('invalid text %# is refused with its reason', async (body, expectedMessage) => {
  expect((await memberChat.sendMessage(body)).error).toMatchObject({ status: 400, message: expectedMessage });
});

test('a send above the write limit says when to retry', async () => {
  const chat = await createChat();
  await Promise.allSettled(
    range(WRITE_LIMIT.maxCount).map(() =>
      server.context.rateLimiter.countAttempt(WRITE_LIMIT, chat.member.id),
    ),
  );

  const { error } = await chat.memberChat.sendMessage('One too many');

  expect(error).toMatchObject({ status: 429, retryAfterSeconds: expect.any(Number) });
});

test.each([
  ['an address elsewhere', async () => 'https://example.test/photo.jpg'],
  ['an upload to another league', () => uploadImage(otherLeague.member, otherLeague.leaguePath)],
  ["another member's upload", () => uploadImage(commissioner, leaguePath)],
])('%s is refused as imageUrl', async (_description, getImageUrl) => {
  const { error } = await memberChat.sendMessage('Look', { imageUrl: await getImageUrl() });

  expect(error.code).toBe('image_not_uploaded');
});

function getNewestTrade() {
  return waitUntil('a trade is graded', async () => (await member.get(`${leaguePath}/trades`)).body.items[0]);
}

test('a shared trade arrives with its summary', async () => {
  const { id: tradeId } = await getNewestTrade();

  const message = await memberChat.sendMessage('', { tradeId });

  expect(message.trade).toMatchObject({ id: tradeId, sides: expect.any(Array) });
});

test("another league's trade cannot be shared", async () => {
  const { error } = await otherLeague.memberChat.sendMessage('', { tradeId: (await getNewestTrade()).id });

  expect(error.status).toBe(404);
});

test('removal is broadcast in the form that a fresh fetch has', async () => {
  const message = await memberChat.sendMessage('Regrettable');
  const removals = collectEvents(commissionerChat.socket, 'chat:removal');

  await member.delete(`${messagesPath}/${message.id}`).expect(204);

  const expectedMessages = [{ ...message, body: '', isRemoved: true }];
  expect(await findListedMessages(message.clientId)).toEqual(expectedMessages);
  await expect.poll(() => removals).toEqual(expectedMessages);
});

test('removal erases the image', async () => {
  const imageUrl = await uploadImage(member, leaguePath);
  const message = await memberChat.sendMessage('', { imageUrl });

  await member.delete(`${messagesPath}/${message.id}`);

  await server.anonymous.get(imageUrl).expect(404);
});

test('resending a removed message does not bring it back', async () => {
  const request = { clientId: 'removed', imageUrl: await uploadImage(member, leaguePath) };
  const { id } = await memberChat.sendMessage('Gone', request);
  await member.delete(`${messagesPath}/${id}`);

  expect(await memberChat.sendMessage('Gone', request)).toMatchObject({ id, body: '', isRemoved: true });
});

test("the commissioner can remove a member's message", async () => {
  const message = await memberChat.sendMessage('Out of line');

  await commissioner.delete(`${messagesPath}/${message.id}`).expect(204);
});

test("a member cannot remove someone else's message", async () => {
  const message = await commissionerChat.sendMessage('Pay your dues');

  await member.delete(`${messagesPath}/${message.id}`).expect(403);
});

test("a commissioner cannot remove another league's message", async () => {
  const message = await memberChat.sendMessage('Ours');

  await otherLeague.commissioner.delete(`${otherLeague.messagesPath}/${message.id}`).expect(404);
});

test('a member has one reaction to a message, which they can replace and remove', async () => {
  const { id, clientId } = await memberChat.sendMessage('React to this');
  const reactionPath = `${messagesPath}/${id}/reaction`;

  for (const emoji of ['👍', '🔥']) await member.put(reactionPath, { emoji }).expect(204);
  for (const emoji of ['😂', null]) await commissioner.put(reactionPath, { emoji }).expect(204);

  expect(await findListedMessages(clientId)).toMatchObject([
    { reactions: [{ userId: member.id, emoji: '🔥' }] },
  ]);
});

test('a reaction is broadcast', async () => {
  const { id: messageId } = await memberChat.sendMessage('React to this');
  const changes = collectEvents(commissionerChat.socket, 'chat:reaction');

  await member.put(`${messagesPath}/${messageId}/reaction`, { emoji: '🔥' });

  await expect
    .poll(() => changes)
    .toContainEqual({ leagueId: league.id, messageId, userId: member.id, emoji: '🔥' });
});

test('a removed message loses its reactions and takes no new one', async () => {
  const { id, clientId } = await memberChat.sendMessage('Regrettable');
  await commissioner.put(`${messagesPath}/${id}/reaction`, { emoji: '😮' }).expect(204);

  await member.delete(`${messagesPath}/${id}`);

  await member.put(`${messagesPath}/${id}/reaction`, { emoji: '👍' }).expect(409);
  expect(await findListedMessages(clientId)).toMatchObject([{ reactions: [] }]);
});

test("another league's message takes no reaction", async () => {
  const { id } = await memberChat.sendMessage('Ours');

  await otherLeague.member.put(`${otherLeague.messagesPath}/${id}/reaction`, { emoji: '👍' }).expect(404);
});
