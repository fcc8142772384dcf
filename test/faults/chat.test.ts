import { once } from 'node:events';
import { CHAT_SEND } from '@rafters/contracts/chat';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createSocketClient } from '../../mobile/src/services/socketClient';
import { createApiClient } from '../support/apiClient';
import { claimTeam, joinLeague } from '../support/leagueActions';
import { waitUntil } from '../support/waitUntil';
import { startFaultEnvironment } from './faultEnvironment';

const SENDER_COUNT = 10;
const MESSAGES_PER_SENDER = 100;

/** Sends in order as the phone's queue does: each message again, with the same `clientId`, until it is acknowledged. */
async function sendQueue(serverUrl, leagueId, sender, acknowledgedIds) {
  const socket = createSocketClient(serverUrl);
  socket.setToken(sender.session.token);
  for (const index of range(MESSAGES_PER_SENDER)) {
    const payload = { leagueId, clientId: `${sender.id}-${index}`, body: String(index) };
    const sendMessage = () => socket.emitEvent(CHAT_SEND, payload).catch(() => null);
    acknowledgedIds.push((await waitUntil(`${payload.clientId} is acknowledged`, sendMessage)).id);
  }
  socket.setToken(null);
}

test.each(['a killed server', 'lost database connections'])(
  '1,000 queued sends are each stored once despite %s',
  async fault => {
    const { server, pool, startProcess, dropDatabaseConnections } = await startFaultEnvironment();
    const { league } = await server.createLeague({ teamCount: 12 });
    const senders = await Promise.all(range(SENDER_COUNT).map(() => server.createUser()));
    for (const sender of senders) await joinLeague(sender, league).then(() => claimTeam(sender, league.id));
    const serverProcess = await startProcess();
    const acknowledgedIds = [];
    const sending = Promise.all(
      senders.map(sender => sendQueue(server.url, league.id, sender, acknowledgedIds)),
    );
    await waitUntil('a third is sent', () => acknowledgedIds.length > 333);

    if (fault === 'a killed server') await serverProcess.stop().then(() => startProcess());
    else await dropDatabaseConnections();
    await sending;

    const { rows } = await pool.query('SELECT id FROM messages');
    expect(rows).toHaveLength(1000);
    expect(rows.map(row => row.id).sort()).toEqual(acknowledgedIds.sort());
  },
);

test('two instances relay messages again after their database connections were lost', async () => {
  const { server, startProcess, dropDatabaseConnections } = await startFaultEnvironment();
  const { league, commissioner, member } = await server.createLeague();
  await startProcess();
  const receiver = createApiClient((await startProcess('0')).url, member.session.token);
  const firstSockets = await Promise.all([receiver.connectSocket(), commissioner.connectSocket()]);

  // Each instance closes its sockets once it listens again, so that phones fetch what they missed.
  await Promise.all([dropDatabaseConnections(), ...firstSockets.map(socket => once(socket, 'disconnect'))]);
  const delivery = once(await receiver.connectSocket(), 'chat:message');
  (await commissioner.connectSocket()).emit('chat:send', {
    leagueId: league.id,
    clientId: 'after',
    body: 'Back',
  });

  expect(await delivery).toMatchObject([{ body: 'Back' }]);
});
