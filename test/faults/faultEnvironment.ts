import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { createPool } from '../../server/src/database/pool';
import { startServerProcess } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';

/** Starts a test server on today's date for arranging data. `startProcess` replaces it with a real process on the same port. */
export async function startFaultEnvironment() {
  const server = await startTestServer({ startTime: new Date() });
  const pool = createPool(server.environment.DATABASE_URL, pino({ level: 'silent' }), { max: 2 });
  onTestFinished(async () => {
    await pool.end();
    await server.stop();
  });

  async function startProcess(port = new URL(server.url).port) {
    await server.stopInstance();
    const serverProcess = await startServerProcess({ ...server.environment, PORT: port });
    onTestFinished(() => serverProcess.stop());
    return serverProcess;
  }

  function dropDatabaseConnections() {
    return pool.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
    );
  }

  return { server, pool, startProcess, dropDatabaseConnections };
}
