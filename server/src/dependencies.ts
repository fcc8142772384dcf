import type { Logger } from 'pino';
import { systemClock } from './clock';
import type { Configuration } from './configuration';
import type { ServerDependencies } from './context';
import { connectToDatabase } from './database/pool';
import { createSocketPushGateway } from './features/notifications/socketPushGateway';
import { createJobQueue } from './jobs/jobQueue';
import { createSmtpMailer } from './mailer';
import { createPlatforms } from './platforms';

/** Creates the production dependencies. Development and tests replace some of them. */
export async function createDependencies(
  configuration: Configuration,
  logger: Logger,
): Promise<ServerDependencies> {
  const pool = await connectToDatabase(configuration.DATABASE_URL, logger);
  return {
    configuration,
    pool,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    jobs: createJobQueue(pool, logger),
    createPushGateway: createSocketPushGateway,
    ...createPlatforms(configuration, pool),
  };
}
