import { pino } from 'pino';
import { parseConfiguration } from '../server/src/configuration';
import { createServer } from '../server/src/createServer';
import { migrateDatabase } from '../server/src/database/migrations';
import { createDependencies } from '../server/src/dependencies';
import { createPlatforms } from '../server/src/platforms';
import { FAKE_REQUEST_POLICY, startFakePlatforms } from '../test/fakes/fakePlatforms';
import { startFakeSmtpServer, type ReceivedCode } from '../test/fakes/fakeSmtpServer';
import { MIGRATIONS_DIRECTORY } from '../test/support/testServer';
import { createFakePushGateway } from './fakePushGateway';

interface DevelopmentServerOptions {
  databaseUrl: string;
  /** 0 is any free port. */
  port: number;
  usesLivePlatforms?: boolean;
  onCodeReceived?: (receivedCode: ReceivedCode) => void;
}

export type DevelopmentServer = Awaited<ReturnType<typeof startDevelopmentServer>>;

/** Starts the real server with stand-ins for everything outside this machine. */
export async function startDevelopmentServer({
  databaseUrl,
  port,
  usesLivePlatforms,
  onCodeReceived,
}: DevelopmentServerOptions) {
  const platforms = await startFakePlatforms(new Date());
  const smtp = await startFakeSmtpServer(onCodeReceived);
  const configuration = parseConfiguration({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Rafters <hello@rafters.test>',
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET_KEY: '0'.repeat(64),
    PORT: String(port),
    ...(usesLivePlatforms ? {} : platforms.environment),
  });
  const dependencies = await createDependencies(configuration, pino({ level: 'warn' }));
  await migrateDatabase(dependencies.pool, MIGRATIONS_DIRECTORY);
  const server = await createServer({
    ...dependencies,
    createPushGateway: createFakePushGateway,
    ...(usesLivePlatforms ? {} : createPlatforms(configuration, dependencies.pool, FAKE_REQUEST_POLICY)),
  });

  return {
    ...server,
    platforms,
    smtp,
    async stop() {
      await server.stop();
      await Promise.all([dependencies.pool.end(), platforms.stop(), smtp.stop()]);
    },
  };
}
