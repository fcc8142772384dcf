import { range } from 'es-toolkit';
import { FAKE_PAGE_SIZE } from '../../../../test/fakes/fakeChatServer';
import { setUpChatStore, waitForConnection } from '../../../../test/phone/setUpChatStore';
import { waitUntil } from '../../../../test/support/waitUntil';
import { chatApi } from '../api/chatApi';

const LEAGUE = { leagueId: 'league' };
const { listMessages } = chatApi.endpoints;

const startChatStore = setUpChatStore();

/** Loads both pages of a chat with four messages. */
async function openChat() {
  const { store, server, device } = await startChatStore();
  range(FAKE_PAGE_SIZE + 1).forEach(() => server.storeMessage());
  const query = store.dispatch(listMessages.initiate(LEAGUE));
  await query;
  await store.dispatch(listMessages.initiate(LEAGUE, { direction: 'forward' }));

  const getQueryState = () => listMessages.select(LEAGUE)(store.getState());
  const listCachedMessages = () =>
    getQueryState()
      .data!.pages.flatMap(page => page.items)
      .reverse();
  const waitForMessage = (sequence: number) =>
    waitUntil(`message ${sequence} is cached`, () =>
      listCachedMessages().some(message => message.sequence === sequence),
    );
  const waitForTypistCount = (count: number) =>
    waitUntil(`${count} members are typing`, () => store.getState().typing.league?.length === count);
  return { store, server, device, query, listCachedMessages, waitForMessage, waitForTypistCount };
}

test('events keep every loaded page current without a request', async () => {
  const { server, listCachedMessages, waitForMessage } = await openChat();
  server.hooks.beforePageResponse.mockClear();

  server.removeMessage(1);
  server.broadcastMessage();

  await waitForMessage(5);
  expect(listCachedMessages()).toEqual(server.messages);
  expect(server.hooks.beforePageResponse).not.toHaveBeenCalled();
});

test('a reconnect fetches the messages and removals that were missed, in older pages too', async () => {
  const { server, device, listCachedMessages, waitForMessage } = await openChat();
  device.setConnected(false);
  server.removeMessage(1);
  server.storeMessage();

  device.setConnected(true);

  await waitForMessage(5);
  expect(listCachedMessages()).toEqual(server.messages);
});

test('a response that predates an event does not undo it', async () => {
  const { server, query, listCachedMessages, waitForMessage } = await openChat();
  server.hooks.beforePageResponse.mockImplementationOnce(async () => {
    server.removeMessage(4);
    server.broadcastMessage();
    await waitForMessage(5);
  });

  await query.refetch();

  await waitForMessage(5);
  expect(listCachedMessages()).toEqual(server.messages);
});

test('a request that spans a reconnect is repeated', async () => {
  const { store, server, device, query, listCachedMessages, waitForMessage } = await openChat();
  server.hooks.beforePageResponse.mockImplementationOnce(async () => {
    device.setConnected(false);
    server.storeMessage();
    device.setConnected(true);
    await waitForConnection(store);
  });

  await query.refetch();

  await waitForMessage(5);
  expect(listCachedMessages()).toEqual(server.messages);
});

test('a skipped sequence fetches the message whose event was lost', async () => {
  const { server, listCachedMessages, waitForMessage } = await openChat();

  server.storeMessage();
  server.broadcastMessage();

  await waitForMessage(5);
  expect(listCachedMessages()).toEqual(server.messages);
});

test("a member's message ends their typing", async () => {
  const { store, server, waitForMessage, waitForTypistCount } = await openChat();
  server.emitEvent('chat:typing', { ...LEAGUE, userId: 'other-user' });
  await waitForTypistCount(1);

  server.broadcastMessage();

  await waitForMessage(5);
  expect(store.getState().typing.league).toEqual([]);
});

test('typing ends by itself without further events', async () => {
  const { server, waitForTypistCount } = await openChat();

  server.emitEvent('chat:typing', { ...LEAGUE, userId: 'other-user' });

  await waitForTypistCount(1);
  await expect(waitForTypistCount(0)).resolves.toBe(true);
});
