import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Pool } from 'pg';
import { createBoss, insertJob, type JobQueue } from './jobQueue';

/** `jobThread.ts` answers with one message, once its queue has started. */
export type JobThreadCommand = { type: 'wake'; jobName: string } | { type: 'stop' };

/** Runs the jobs in the worker thread `entryUrl`, so that an import does not delay requests. A crash there ends the process. */
export function createThreadedJobQueue(pool: Pool, entryUrl: URL): JobQueue {
  const boss = createBoss(pool);
  const worker = new Worker(entryUrl);
  const startup = once(worker, 'message');
  const sendCommand = (command: JobThreadCommand): void => worker.postMessage(command);
  const wakeWorkers = (jobName: string): void => sendCommand({ type: 'wake', jobName });

  return {
    wakeWorkers,
    async start() {
      await startup;
    },
    async sendJob(job, payload, delaySeconds) {
      await insertJob(boss, job.name, payload, delaySeconds);
      wakeWorkers(job.name);
    },
    async stop() {
      sendCommand({ type: 'stop' });
      await once(worker, 'exit');
    },
  };
}
