import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { connectToChat } from '../../../../test/support/chatActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { league, leaguePath, commissioner, member, guest } = await server.createLeague();
const commissionerChat = await connectToChat(commissioner, league.id);
const message = await commissionerChat.sendMessage('Members only');

const outsiders = await Promise.all(
  [
    { role: 'a guest', user: guest, expectedStatus: 403 },
    { role: 'a member of another league', user: (await server.createLeague()).member, expectedStatus: 404 },
    { role: 'a member removed while connected', user: member, expectedStatus: 404 },
  ].map(async outsider => ({ ...outsider, chat: await connectToChat(outsider.user, league.id) })),
);
await commissioner.delete(`${leaguePath}/members/${member.id}`).expect(204);
// Removing a member replaces the invite code, which removes the guests.
await guest
  .post('/memberships', { inviteCode: (await commissioner.get(leaguePath)).body.inviteCode })
  .expect(201);

describe.each(outsiders)('$role', ({ user, chat, expectedStatus }) => {
  test('is refused over REST', async () => {
    await user.get(`${leaguePath}/messages`).expect(expectedStatus);
    await user.get(`${leaguePath}/chat-status`).expect(expectedStatus);
    await user.post(`${leaguePath}/images`).expect(expectedStatus);
    await user.put(`${leaguePath}/messages/${message.id}/reaction`, { emoji: '👍' }).expect(expectedStatus);
    await user.delete(`${leaguePath}/messages/${message.id}`).expect(expectedStatus);
  });

  test('is refused over the socket', async () => {
    const acknowledgements = await Promise.all([
      chat.sendMessage('Let me in'),
      chat.reportTyping(),
      chat.reportRead(1),
    ]);

    expect(acknowledgements.map(({ error }) => error.status)).toEqual(Array(3).fill(expectedStatus));
  });

  test('receives no chat event or notification', async () => {
    const eventNames: string[] = [];
    chat.socket.onAny(eventName => eventNames.push(eventName));

    await commissionerChat.reportTyping();
    await commissionerChat.reportRead((await commissionerChat.sendMessage('Secret')).sequence);
    // Events arrive in order, so nothing is still on its way after this one.
    server.context.realtime.emitToUser(user.id, { name: 'test:marker' }, {});

    await expect.poll(() => eventNames).toContain('test:marker');
    expect(eventNames.filter(name => /^(chat|notification):/.test(name))).toEqual([]);
  });
});

test.each(['chat:send', 'chat:read', 'chat:typing'])(
  '%s refuses any payload that is not its object',
  eventName =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.jsonValue(), fc.uint8Array()), async payload => {
        const { error } = await commissionerChat.socket.emitWithAck(eventName, payload);

        expect(error).toMatchObject({ status: 400, code: 'invalid_input' });
      }),
      { numRuns: 30 },
    ),
);

test.each([
  { clientId: '' },
  { clientId: 'a'.repeat(65) },
  { body: 7 },
  { imageUrl: { url: '/' } },
  { imageUrl: '/images/\0' },
  { tradeId: 'not-an-id' },
])('chat:send refuses the field %j', async field => {
  expect((await commissionerChat.sendMessage('Hello', field)).error.status).toBe(400);
});

test('a malformed event without an acknowledgement callback leaves the socket working', async () => {
  commissionerChat.socket.emit('chat:send');
  commissionerChat.socket.emit('chat:read', null, 'not a callback');

  expect(await commissionerChat.sendMessage('Still here')).toMatchObject({ body: 'Still here' });
});
