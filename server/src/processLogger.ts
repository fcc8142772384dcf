import { pino, type Logger } from 'pino';

/** Creates a production thread's logger, which also receives its unhandled rejections. */
export function createProcessLogger(): Logger {
  const logger = pino();
  // pg-boss leaves some of its timers' queries unawaited. A database outage must not end the process.
  process.on('unhandledRejection', error => logger.error({ err: error }, 'Unhandled rejection'));
  return logger;
}
