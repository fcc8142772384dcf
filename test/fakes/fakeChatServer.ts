import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Message, MessageRequest } from '@rafters/contracts/chat';
import type { SocketRefusal } from '@rafters/contracts/socketEvents';
import { Server } from 'socket.io';

export const FAKE_PAGE_SIZE = 3;

export function createMessage(message: Partial<Message> & Pick<Message, 'sequence'>): Message {
  return {
    id: `message-${message.sequence}`,
    leagueId: 'league',
    senderId: 'other-user',
    clientId: `client-${message.sequence}`,
    body: `Message ${message.sequence}`,
    image: null,
    trade: null,
    reactions: [],
    sentAt: '2026-11-18T17:00:00.000Z',
    isRemoved: false,
    ...message,
  };
}

/** An in-process socket.io server with one chat, for the phone's unit tests. A handshake's token is its user's id. */
export async function startFakeChatServer() {
  const messages: Message[] = [];
  /** Tests replace these to inject faults. */
  const hooks = {
    /** Returns the refusal of a `chat:send`, or nothing to accept it. */
    beforeSend: jest.fn((_request: MessageRequest): SocketRefusal['error'] | void => {}),
    beforeAcknowledgement: jest.fn(() => {}),
    /** Runs after a page is built and before it is sent. */
    beforePageResponse: jest.fn(async () => {}),
  };

  const httpServer = http.createServer(async (request, response) => {
    const cursor = Number(/cursor=(\d+)/.exec(request.url!)?.[1] ?? Infinity);
    const olderMessages = messages.filter(message => message.sequence < cursor).reverse();
    const items = olderMessages.slice(0, FAKE_PAGE_SIZE);
    const nextCursor = olderMessages.length > items.length ? String(items.at(-1)!.sequence) : null;
    const body = JSON.stringify({ items, nextCursor });
    await hooks.beforePageResponse();
    response.writeHead(200, { 'Content-Type': 'application/json', Connection: 'close' }).end(body);
  });
  const io = new Server(httpServer, { transports: ['websocket'] });

  /** Stores a message without an event. */
  function storeMessage(message?: Partial<Message>) {
    messages.push(createMessage({ ...message, sequence: messages.length + 1 }));
    return messages.at(-1)!;
  }

  io.on('connection', socket => {
    socket.on('chat:send', (request: MessageRequest, acknowledge) => {
      const error = hooks.beforeSend(request);
      if (error) return acknowledge({ error });
      const message =
        messages.find(({ clientId }) => clientId === request.clientId) ??
        storeMessage({ ...request, senderId: socket.handshake.auth.token });
      hooks.beforeAcknowledgement();
      acknowledge(message);
    });
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    messages,
    hooks,
    storeMessage,
    emitEvent: (eventName: string, payload: object) => io.emit(eventName, payload),
    broadcastMessage: () => io.emit('chat:message', storeMessage()),
    removeMessage(sequence: number) {
      io.emit('chat:removal', Object.assign(messages[sequence - 1], { body: '', isRemoved: true }));
    },
    dropConnections: () => io.sockets.sockets.forEach(socket => socket.conn.close(true)),
    stop: () => io.close(),
  };
}
