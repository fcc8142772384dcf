import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export function buildServer() {
  execFileSync('npm', ['run', 'build'], { stdio: 'pipe' });
}

/** Runs the output of `buildServer`, as `npm start` does, and resolves once it listens. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      if (entry.msg === 'Listening') resolve(entry.url);
      if (process.env.LOG_LEVEL) console.log(line);
    });
    exit.then(([exitCode]) =>
      reject(new Error(`The server exited with code ${exitCode} before it listened`)),
    );
  });

  return {
    url,
    getMemoryMegabytes: () => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) / 1024,
    /** Resolves with the exit code, which is null if the signal ended the process. */
    async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
