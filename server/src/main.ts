import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { parseConfiguration } from './configuration';
import { createServer } from './createServer';
import { migrateDatabase } from './database/migrations';
import { createDependencies } from './dependencies';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

async function main(): Promise<void> {
  const logger = pino();
  // pg-boss leaves some of its timers' queries unawaited. A database outage must not end the process.
  process.on('unhandledRejection', error => logger.error({ err: error }, 'Unhandled rejection'));
  const dependencies = await createDependencies(parseConfiguration(process.env), logger);
  await migrateDatabase(dependencies.pool, MIGRATIONS_DIRECTORY);
  const server = await createServer(dependencies);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      logger.info({ signal }, 'Shutting down');
      await server.stop();
      await dependencies.pool.end();
    });
  }
  logger.info({ url: server.url }, 'Listening');
}

main().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
});
