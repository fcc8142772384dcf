import type { ChatStatus, Message } from '@rafters/contracts/chat';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createMessage } from '../../../../test/fakes/fakeChatServer';
import { mergeMessage, mergeReadReceipt, mergeUnreadMessage } from './chatMerging';

const REMOVED_SEQUENCES = [2, 5];
const createRemoval = (sequence: number) => createMessage({ sequence, body: '', isRemoved: true });
const MESSAGE_EVENTS = [
  ...range(1, 7).map(sequence => createMessage({ sequence })),
  ...REMOVED_SEQUENCES.map(createRemoval),
];

/** Every event twice, in any order. */
function shuffleWithRepeats<Event>(events: Event[]) {
  return fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 });
}

test('repeated events in any order give the messages of a fresh fetch', () => {
  const expectedItems = range(6, 0, -1).map(sequence =>
    REMOVED_SEQUENCES.includes(sequence) ? createRemoval(sequence) : createMessage({ sequence }),
  );

  fc.assert(
    fc.property(shuffleWithRepeats(MESSAGE_EVENTS), events => {
      const pages = [{ items: [] as Message[], nextCursor: null }];

      events.forEach(message => mergeMessage(pages, message));

      expect(pages[0].items).toEqual(expectedItems);
    }),
  );
});

test('a removal older than the loaded pages adds nothing', () => {
  const pages = [{ items: [createMessage({ sequence: 9 })], nextCursor: '9' }];

  mergeMessage(pages, createRemoval(2));

  expect(pages[0].items).toHaveLength(1);
});

test('repeated messages and read receipts in any order leave the later messages unread', () => {
  const changes = [
    ...range(1, 6).map(
      sequence => status => mergeUnreadMessage(status, createMessage({ sequence }), 'viewer'),
    ),
    ...[1, 3].map(
      sequence => status =>
        mergeReadReceipt(status, { leagueId: 'league', userId: 'viewer', sequence }, 'viewer'),
    ),
    status => mergeReadReceipt(status, { leagueId: 'league', userId: 'other-user', sequence: 5 }, 'viewer'),
  ];

  fc.assert(
    fc.property(shuffleWithRepeats(changes), orderedChanges => {
      const status: ChatStatus = { readSequences: {}, unreadMessages: [] };

      orderedChanges.forEach(applyChange => applyChange(status));

      expect(status.unreadMessages.map(message => message.sequence).sort()).toEqual([4, 5]);
    }),
  );
});

test('own and removed messages are not unread', () => {
  const status = { readSequences: {}, unreadMessages: [{ sequence: 1, senderId: 'other-user' }] };

  mergeUnreadMessage(status, createRemoval(1), 'viewer');
  mergeUnreadMessage(status, createMessage({ sequence: 2, senderId: 'viewer' }), 'viewer');

  expect(status.unreadMessages).toEqual([]);
});
