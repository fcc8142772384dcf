import { EventEmitter } from 'node:events';
import { noop, range } from 'es-toolkit';
import PQueue from 'p-queue';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context';
import { acquireTransactionLock } from '../database/locks';
import { runInTransaction } from '../database/transaction';

const POLL_INTERVAL_MS = 2000;
const RETRY_LIMIT = 3;
const RETRY_DELAY_SECONDS = 30;
/** Longer than the slowest import, which waits on a platform's request budget. */
const JOB_TIMEOUT_SECONDS = 6 * 60 * 60;

/** Background work. A job can run again after a failure, so it must be idempotent. */
export interface Job<Payload extends object = Record<string, never>> {
  name: string;
  /** A cron expression in UTC. One instance runs each occurrence, with an empty payload. */
  cron?: string;
  /** Also run, with an empty payload, when an instance starts. */
  runsAtStartup?: boolean;
  /** How many runs one instance handles at a time. The default is 1. */
  workerCount?: number;
  run(context: Context, payload: Payload): Promise<void>;
}

export interface JobQueue {
  /** Starts running the jobs of `context.features`. */
  start(context: Context): Promise<void>;
  /** Makes the idle workers of `jobName` look for a run now, rather than at their next poll. */
  wakeWorkers(jobName: string): void;
  /** Queues a run, unless one with the same `payload` is already waiting. */
  sendJob<Payload extends object>(job: Job<Payload>, payload: Payload, delaySeconds?: number): Promise<void>;
  stop(): Promise<void>;
}

export function createBoss(pool: Pool, options?: PgBoss.ConstructorOptions): PgBoss {
  return new PgBoss({ db: { executeSql: (sql, values) => pool.query(sql, values) }, ...options });
}

export async function insertJob(
  boss: PgBoss,
  jobName: string,
  payload: object,
  delaySeconds = 0,
): Promise<void> {
  await boss.send(jobName, payload, { singletonKey: JSON.stringify(payload), startAfter: delaySeconds });
}

/** pg-boss deadlocks if two instances create its queues at once, so they take turns. */
function createQueues(pool: Pool, boss: PgBoss, jobs: Job<object>[]): Promise<void> {
  return runInTransaction(pool, async transaction => {
    await acquireTransactionLock(transaction, 'job-queues');
    await boss.start();
    for (const { name } of jobs) {
      await boss.createQueue(name, {
        name,
        policy: 'short',
        retryLimit: RETRY_LIMIT,
        retryDelay: RETRY_DELAY_SECONDS,
        retryBackoff: true,
        expireInSeconds: JOB_TIMEOUT_SECONDS,
      });
    }
  });
}

/** Runs the jobs in the calling thread. */
export function createJobQueue(pool: Pool, logger: Logger, options?: PgBoss.ConstructorOptions): JobQueue {
  const boss = createBoss(pool, options);
  boss.on('error', error => logger.error({ err: error }, 'Job queue error'));
  /** An event named after a job wakes that job's idle workers. */
  const wakeUps = new EventEmitter();
  /** All workers poll at the same moment, and would otherwise each open a connection. */
  const fetchQueue = new PQueue({ concurrency: 2 });
  const workers: Promise<void>[] = [];
  let pollTimer: NodeJS.Timeout | undefined;
  let isStopping = false;

  function wakeAllWorkers(): void {
    wakeUps.eventNames().forEach(jobName => wakeUps.emit(jobName));
  }

  /** Returns false if no run of `job` is waiting. */
  async function runNextJob(job: Job<object>, context: Context): Promise<boolean> {
    const [queuedJob] = await fetchQueue.add(() => boss.fetch<object | null>(job.name));
    if (!queuedJob) return false;
    try {
      await job.run(context, queuedJob.data ?? {});
      await boss.complete(job.name, queuedJob.id);
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'Job failed');
      // If the database is unreachable, the job is retried after JOB_TIMEOUT_SECONDS.
      await boss.fail(job.name, queuedJob.id).catch(noop);
    }
    return true;
  }

  // `boss.work` does not await its own `complete` and `fail` calls, so a database outage would end the process.
  async function runWorker(job: Job<object>, context: Context): Promise<void> {
    while (!isStopping) {
      const wakeUp = new Promise(resolve => wakeUps.once(job.name, resolve));
      let hasBacklog = true;
      while (hasBacklog && !isStopping) hasBacklog = await runNextJob(job, context);
      await wakeUp;
    }
  }

  return {
    wakeWorkers: jobName => wakeUps.emit(jobName),
    async sendJob(job, payload, delaySeconds) {
      await insertJob(boss, job.name, payload, delaySeconds);
      wakeUps.emit(job.name);
    },
    async start(context) {
      const jobs = context.features.flatMap(feature => feature.jobs ?? []);
      // All queues exist before any worker starts, because jobs send other jobs.
      await createQueues(pool, boss, jobs);
      for (const job of jobs) {
        if (job.runsAtStartup) await insertJob(boss, job.name, {});
        workers.push(...range(job.workerCount ?? 1).map(() => runWorker(job, context)));
        if (job.cron) await boss.schedule(job.name, job.cron);
      }
      pollTimer = setInterval(wakeAllWorkers, POLL_INTERVAL_MS);
    },
    async stop() {
      isStopping = true;
      clearInterval(pollTimer);
      wakeAllWorkers();
      await Promise.all(workers);
      await boss.stop();
    },
  };
}
