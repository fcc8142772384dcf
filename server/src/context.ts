import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Configuration } from './configuration';
import type { Feature } from './feature';
import type { PushGateway, PushGatewayFactory } from './features/notifications/pushGateway';
import type { RateLimiter } from './http/rateLimiter';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mailer';
import type { NflDataSource } from './platforms/nflDataSource';
import type { PlatformAdapters } from './platforms/platformAdapter';
import type { NflScheduleSource } from './platforms/scoreboard/nflSchedule';
import type { Realtime } from './realtime/realtime';

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  configuration: Configuration;
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  jobs: JobQueue;
  adapters: PlatformAdapters;
  nflData: NflDataSource;
  nflSchedule: NflScheduleSource;
  createPushGateway: PushGatewayFactory;
}

/** What routes, socket handlers and jobs work with. */
export interface Context extends ServerDependencies {
  realtime: Realtime;
  pushGateway: PushGateway;
  rateLimiter: RateLimiter;
  features: Feature[];
  /** Aborted when the server starts to shut down. */
  shutdownSignal: AbortSignal;
}
