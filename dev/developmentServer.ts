import { pino } from 'pino';
import { parseConfiguration } from '../server/src/configuration';
import { createServer } from '../server/src/createServer';
import { migrateDatabase } from '../server/src/database/migrations';
import { createDependencies } from '../server/src/dependencies';
import { createPlatforms } from '../server/src/platforms';
import { startFakeIdentityProviders } from '../test/fakes/fakeIdentityProviders';
import { FAKE_REQUEST_POLICY, startFakePlatforms } from '../test/fakes/fakePlatforms';
import { startFakeSmtpServer, type ReceivedCode } from '../test/fakes/fakeSmtpServer';
import { startFakeStores } from '../test/fakes/stores/fakeStores';
import { MIGRATIONS_DIRECTORY } from '../test/support/testServer';
import { createFakePushGateway } from './fakePushGateway';
import { serveSignInPages } from './fakeSignInPages';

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
  const identityProviders = await startFakeIdentityProviders();
  const stores = await startFakeStores(new Date());
  const configuration = parseConfiguration({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Rafters <hello@rafters.test>',
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET_KEY: '0'.repeat(64),
    PORT: String(port),
    ...identityProviders.environment,
    ...stores.environment,
    ...(usesLivePlatforms ? {} : platforms.environment),
  });
  const dependencies = await createDependencies(configuration, pino({ level: 'warn' }));
  await migrateDatabase(dependencies.pool, MIGRATIONS_DIRECTORY);
  const server = await createServer({
    ...dependencies,
    createPushGateway: createFakePushGateway,
    ...(usesLivePlatforms ? {} : createPlatforms(configuration, dependencies.pool, FAKE_REQUEST_POLICY)),
  });
  serveSignInPages(identityProviders, server.url);

  return {
    ...server,
    platforms,
    smtp,
    async stop() {
      await server.stop();
      await Promise.all([
        dependencies.pool.end(),
        platforms.stop(),
        smtp.stop(),
        identityProviders.stop(),
        stores.stop(),
      ]);
    },
  };
}
