import { setUpChatStore, VIEWER_SESSION } from '../../../../test/phone/setUpChatStore';
import { TEST_IMAGE } from '../../../../test/phone/testImagePicker';
import { waitUntil } from '../../../../test/support/waitUntil';
import { signOut, startSession } from '../session';
import { sessionEnded } from '../slices/sessionSlice';
import { MESSAGE_SENDER } from './chatSenders';
import { enqueueWrite, retryWrite } from './queue';
import { readQueue } from './queueStorage';

const REFUSAL = { status: 400, code: 'invalid_input', message: 'Not allowed.' };
const RATE_LIMIT = { status: 429, code: 'rate_limited', message: 'Too fast.', retryAfterSeconds: 3600 };

const startChatStore = setUpChatStore();

async function startQueue() {
  const { store, server, device } = await startChatStore();
  return {
    store,
    server,
    device,
    queueMessage: (body: string, { leagueId = 'league', image = null } = {}) =>
      store.dispatch(enqueueWrite(MESSAGE_SENDER, leagueId, { body, trade: null }, image)),
    waitForQueueLength: (length: number) =>
      waitUntil(`the queue has ${length} writes`, () => store.getState().queue.length === length),
    listDeliveredBodies: () => server.messages.map(message => message.body),
  };
}

test('writes made offline are sent in order after reconnecting', async () => {
  const { device, queueMessage, waitForQueueLength, listDeliveredBodies } = await startQueue();
  device.setConnected(false);
  await Promise.all(['First', 'Second', 'Third'].map(body => queueMessage(body)));

  device.setConnected(true);

  await waitForQueueLength(0);
  expect(listDeliveredBodies()).toEqual(['First', 'Second', 'Third']);
});

test('a write is stored before it is sent', async () => {
  const { server, device, queueMessage, waitForQueueLength } = await startQueue();
  let storedText;
  server.hooks.beforeSend.mockImplementation(
    () => void (storedText = [...device.storedValues.values()].join()),
  );

  await queueMessage('Durable');

  await waitForQueueLength(0);
  expect(storedText).toContain('Durable');
});

test('a write whose acknowledgement is lost is sent again with the same clientId', async () => {
  const { server, queueMessage, waitForQueueLength, listDeliveredBodies } = await startQueue();
  server.hooks.beforeAcknowledgement.mockImplementationOnce(server.dropConnections);

  await queueMessage('Once');

  await waitForQueueLength(0);
  expect(server.hooks.beforeSend).toHaveBeenCalledTimes(2);
  expect(listDeliveredBodies()).toEqual(['Once']);
});

test('a server error is retried before later writes are sent', async () => {
  const { server, queueMessage, waitForQueueLength, listDeliveredBodies } = await startQueue();
  server.hooks.beforeSend.mockReturnValueOnce({ status: 500, code: 'internal_error', message: 'Failed.' });

  await Promise.all([queueMessage('First'), queueMessage('Second')]);

  await waitForQueueLength(0);
  expect(listDeliveredBodies()).toEqual(['First', 'Second']);
});

test('a refused write keeps its content and does not block later writes', async () => {
  const { store, server, queueMessage, waitForQueueLength, listDeliveredBodies } = await startQueue();
  server.hooks.beforeSend.mockReturnValueOnce(REFUSAL);

  await Promise.all([queueMessage('Refused'), queueMessage('Accepted')]);

  await waitForQueueLength(1);
  expect(listDeliveredBodies()).toEqual(['Accepted']);
  expect(store.getState().queue).toMatchObject([
    { payload: { body: 'Refused' }, refusal: { message: 'Not allowed.' } },
  ]);
});

test('a refused write is sent again on request', async () => {
  const { store, server, queueMessage, waitForQueueLength, listDeliveredBodies } = await startQueue();
  server.hooks.beforeSend.mockReturnValueOnce(REFUSAL);
  await queueMessage('Second attempt');
  const { clientId } = await waitUntil('the write is refused', () =>
    store.getState().queue.find(write => write.refusal),
  );

  await store.dispatch(retryWrite(clientId));

  await waitForQueueLength(0);
  expect(listDeliveredBodies()).toEqual(['Second attempt']);
});

test("a 429 holds back its league's writes, and not another league's", async () => {
  const { server, queueMessage, waitForQueueLength, listDeliveredBodies } = await startQueue();
  server.hooks.beforeSend.mockReturnValueOnce(RATE_LIMIT);
  await Promise.all([queueMessage('Limited'), queueMessage('Elsewhere', { leagueId: 'other-league' })]);
  await waitForQueueLength(1);

  await Promise.all([queueMessage('Waiting'), queueMessage('Elsewhere again', { leagueId: 'other-league' })]);

  await waitForQueueLength(2);
  expect(listDeliveredBodies()).toEqual(['Elsewhere', 'Elsewhere again']);
});

test('a write is sent when the wait of a 429 has passed', async () => {
  const { server, queueMessage, waitForQueueLength, listDeliveredBodies } = await startQueue();
  server.hooks.beforeSend.mockReturnValueOnce({ ...RATE_LIMIT, retryAfterSeconds: 0.1 });

  await queueMessage('Delayed');

  await waitForQueueLength(0);
  expect(listDeliveredBodies()).toEqual(['Delayed']);
});

test('a write that cannot be stored is still sent, with a warning', async () => {
  const { store, device, queueMessage, waitForQueueLength, listDeliveredBodies } = await startQueue();
  jest.spyOn(device.services.storage, 'setMany').mockRejectedValue(new Error('The disk is full'));

  await queueMessage('In memory');

  await waitForQueueLength(0);
  expect(listDeliveredBodies()).toEqual(['In memory']);
  expect(store.getState().toast?.message).toMatch(/couldn't save/);
});

test("an expired session keeps the queue for the user's next sign-in", async () => {
  const { store, device, queueMessage } = await startQueue();
  device.setConnected(false);
  await queueMessage('Kept');

  store.dispatch(sessionEnded());
  await store.dispatch(startSession(VIEWER_SESSION));

  expect(store.getState().queue).toMatchObject([{ payload: { body: 'Kept' } }]);
});

test('signing out discards the queue and its images', async () => {
  const { store, device, queueMessage } = await startQueue();
  device.setConnected(false);
  await queueMessage('Private', { image: TEST_IMAGE });

  await store.dispatch(signOut());

  expect(await readQueue(device.services.storage, VIEWER_SESSION.user.id)).toEqual([]);
  expect([...device.storedValues.values()]).not.toContain(TEST_IMAGE.url);
});
