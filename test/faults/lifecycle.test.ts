import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { createTemporaryDatabase } from '../support/databases';
import { startServerProcess } from '../support/serverProcess';
import { waitUntil } from '../support/waitUntil';
import { startFaultEnvironment } from './faultEnvironment';

test('two instances start at once on an empty database', async () => {
  const { server } = await startFaultEnvironment();
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());

  async function getHealthStatus() {
    const serverProcess = await startServerProcess({ ...server.environment, DATABASE_URL: database.url });
    onTestFinished(() => serverProcess.stop());
    return (await createApiClient(serverProcess.url).get('/health')).status;
  }

  expect(await Promise.all([getHealthStatus(), getHealthStatus()])).toEqual([200, 200]);
});

test('SIGTERM finishes a running request and exits with code 0', async () => {
  const { server, startProcess } = await startFaultEnvironment();
  const { sleeper } = server.platforms;
  const user = await server.createUser();
  const { externalLeagueId } = server.addSleeperLeague();
  const serverProcess = await startProcess();
  await user.connectSocket();
  sleeper.setLatency(1000);
  const status = user
    .post('/league-searches', { platform: 'sleeper', query: externalLeagueId })
    .then(response => response.status);
  await waitUntil('the request reaches the platform', () =>
    sleeper.requestUrls.some(url => url.includes(externalLeagueId)),
  );

  const exitCode = await serverProcess.stop('SIGTERM');

  expect({ exitCode, status: await status }).toEqual({ exitCode: 0, status: 200 });
});

test('SIGTERM exits with code 0 after database connections were lost', async () => {
  const { startProcess, dropDatabaseConnections } = await startFaultEnvironment();
  const serverProcess = await startProcess();
  await dropDatabaseConnections();

  expect(await serverProcess.stop('SIGTERM')).toBe(0);
});
