import type { Message } from '@rafters/contracts/chat';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { createMessage } from '../../../../test/fakes/fakeChatServer';
import { buildChatRows, type QueuedMessage } from './chatRows';

const LOCAL_NOON = new Date(2026, 10, 18, 12);

function createMessages(...lines: [senderId: string, minutesAfterNoon: number][]) {
  return lines.map(([senderId, minutes], index) =>
    createMessage({ sequence: index + 1, senderId, sentAt: addMinutes(LOCAL_NOON, minutes).toISOString() }),
  );
}

function buildRows(messages: Message[], content = {}) {
  return buildChatRows({
    messages,
    hasOlderMessages: false,
    queuedMessages: [],
    viewerId: 'viewer',
    firstUnreadSequence: null,
    ...content,
  });
}

const listRowTypes = (messages: Message[], content = {}) => buildRows(messages, content).map(row => row.type);
const listMessageRows = (messages: Message[]) => buildRows(messages).filter(row => row.type === 'message');

test("a separator starts each day of the phone's time zone", () => {
  const messages = createMessages(['dana', 0], ['dana', 719], ['dana', 720]);

  expect(listRowTypes(messages)).toEqual(['day', 'message', 'message', 'day', 'message']);
});

test('a group ends with another sender or a pause of five minutes', () => {
  const messages = createMessages(['dana', 0], ['dana', 4], ['dana', 9], ['theo', 9]);

  expect(listMessageRows(messages).map(row => row.startsGroup)).toEqual([true, false, true, true]);
});

test("the read receipt follows the viewer's newest message", () => {
  const messages = createMessages(['viewer', 0], ['viewer', 1], ['dana', 2]);

  expect(listRowTypes(messages)).toEqual(['day', 'message', 'message', 'receipt', 'message']);
});

test('the unread divider precedes the first unread message', () => {
  const messages = createMessages(['dana', 0], ['dana', 1]);

  expect(listRowTypes(messages, { firstUnreadSequence: 2 })).toEqual(['day', 'message', 'unread', 'message']);
});

test('a queued message is hidden once its stored form has arrived', () => {
  const messages = createMessages(['viewer', 0]);
  const queuedMessages = [{ clientId: messages[0].clientId }, { clientId: 'unsent' }] as QueuedMessage[];

  const queuedRows = buildRows(messages, { queuedMessages }).filter(row => row.type === 'queued');

  expect(queuedRows).toMatchObject([{ write: { clientId: 'unsent' } }]);
});

test('a new message changes no earlier message row', () => {
  const line = fc.tuple(fc.constantFrom('viewer', 'dana'), fc.nat(10));

  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), lines => {
      const messages = createMessages(...lines);

      expect(listMessageRows(messages).slice(0, -1)).toEqual(listMessageRows(messages.slice(0, -1)));
    }),
  );
});

test('an older page removes no row, so that the scroll position keeps its anchor', () => {
  const messages = createMessages(['dana', 0], ['dana', 1]);
  const keysBefore = buildRows(messages.slice(1), { hasOlderMessages: true }).map(row => row.key);

  expect(buildRows(messages).map(row => row.key)).toEqual(expect.arrayContaining(keysBefore));
});
