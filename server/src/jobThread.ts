import http from 'node:http';
import { parentPort } from 'node:worker_threads';
import { parseConfiguration } from './configuration';
import { createContext } from './createContext';
import { createDependencies } from './dependencies';
import type { JobThreadCommand } from './jobs/threadedJobQueue';
import { createProcessLogger } from './processLogger';

// The entry point of the worker thread that `createThreadedJobQueue` starts.

const dependencies = await createDependencies(parseConfiguration(process.env), createProcessLogger());
const { context, stop } = createContext(dependencies, http.createServer());
await context.jobs.start(context);

parentPort?.on('message', async (command: JobThreadCommand) => {
  if (command.type === 'wake') return context.jobs.wakeWorkers(command.jobName);
  await stop();
  await context.pool.end();
  parentPort?.close();
});
parentPort?.postMessage('started');
