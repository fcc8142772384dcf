import { fileURLToPath } from 'node:url';
import { parseConfiguration } from './configuration';
import { createServer } from './createServer';
import { migrateDatabase } from './database/migrations';
import { createDependencies } from './dependencies';
import { createThreadedJobQueue } from './jobs/threadedJobQueue';
import { createProcessLogger } from './processLogger';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

async function main(): Promise<void> {
  const logger = createProcessLogger();
  const dependencies = await createDependencies(parseConfiguration(process.env), logger);
  await migrateDatabase(dependencies.pool, MIGRATIONS_DIRECTORY);
  const jobs = createThreadedJobQueue(dependencies.pool, new URL('jobThread.js', import.meta.url));
  const server = await createServer({ ...dependencies, jobs });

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
