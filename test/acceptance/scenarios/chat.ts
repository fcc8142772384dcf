import type { Session } from '@rafters/contracts/auth';
import type { MessageRequest } from '@rafters/contracts/chat';
import { notifyMembers, type LeagueNotice } from '../../../server/src/features/notifications/notifyMembers';
import { createApiClient } from '../../support/apiClient';
import { connectToChat, insertMessages } from '../../support/chatActions';
import { listAllItems } from '../../support/pagination';
import type { TestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import { createLeague } from './common';

export * from './common';

const createClient = (server: TestServer, session: Session) => createApiClient(server.url, session.token);

const ACTIVITY_TABLES = [
  'messages',
  'chat_rooms',
  'chat_reads',
  'notifications',
  'push_prefs',
  'user_blocks',
];
let sharedLeague: Awaited<ReturnType<typeof createLeague>>;

/** Returns the one league of this test file, without the messages, notifications and settings of earlier tests. */
export async function resetLeague(server: TestServer) {
  sharedLeague ??= await createLeague(server);
  await server.context.pool.query(ACTIVITY_TABLES.map(table => `DELETE FROM ${table}`).join(';'));
  return sharedLeague;
}

export async function sendMessage(
  server: TestServer,
  session: Session,
  leagueId: string,
  body: string,
  request?: Partial<MessageRequest>,
) {
  return (await connectToChat(createClient(server, session), leagueId)).sendMessage(body, request);
}

export async function removeMessage(
  server: TestServer,
  session: Session,
  leagueId: string,
  messageId: string,
) {
  await createClient(server, session).delete(`/leagues/${leagueId}/messages/${messageId}`).expect(204);
}

/** A fresh fetch, oldest first. */
export async function listMessages(server: TestServer, session: Session, leagueId: string) {
  return (await listAllItems(createClient(server, session), `/leagues/${leagueId}/messages`)).reverse();
}

export function fillChat(server: TestServer, session: Session, leagueId: string, messageCount: number) {
  return insertMessages(server.context.pool, leagueId, session.user.id, messageCount);
}

export function getNewestTrade(server: TestServer, session: Session, leagueId: string) {
  const client = createClient(server, session);
  return waitUntil(
    'a trade is graded',
    async () => (await client.get(`/leagues/${leagueId}/trades`)).body.items[0],
  );
}

export async function createPost(server: TestServer, session: Session, leagueId: string, body: string) {
  await createClient(server, session)
    .post(`/leagues/${leagueId}/posts`, { clientId: 'post', body })
    .expect(201);
}

export async function getPushPref(server: TestServer, session: Session) {
  return (await createClient(server, session).get('/me/push-pref')).body;
}

export function sendNotices(server: TestServer, notices: LeagueNotice[]) {
  return notifyMembers(server.context, notices);
}

let injectedFault: Promise<unknown>;

/** Stalls the next send after its commit, so that it is never acknowledged, and runs `injectFault` at that point. */
function stallNextSend({ context: { pushGateway } }: TestServer, injectFault: (senderId: string) => unknown) {
  const { send } = pushGateway;
  injectedFault = new Promise(resolve => {
    pushGateway.send = (_userId, _category, payload) => {
      pushGateway.send = send;
      resolve(injectFault(payload.actorUserId!));
      return new Promise(() => {});
    };
  });
}

export function loseNextAcknowledgement(server: TestServer) {
  stallNextSend(server, senderId => server.context.realtime.disconnectUser(senderId));
}

export function restartDuringNextSend(server: TestServer) {
  stallNextSend(server, () => server.restartInstance());
}

export async function waitForFault() {
  await injectedFault;
}
