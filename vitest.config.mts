import { defineConfig } from 'vitest/config';

function defineProject(name: string, include: string[], timeoutMs: number, globalSetup: string[] = []) {
  return {
    test: {
      name,
      include,
      globalSetup,
      // Each file has its own server and database, so files can share loaded modules.
      isolate: false,
      expect: { poll: { timeout: 20_000 } },
      testTimeout: timeoutMs,
      hookTimeout: timeoutMs,
      setupFiles: ['test/support/setUpVitest.ts'],
    },
  };
}

export default defineConfig({
  test: {
    // Each worker runs a server with its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      defineProject('server', ['{server,contracts}/src/**/*.test.ts', 'test/access/**/*.test.ts'], 60_000),
      defineProject('browser', ['test/browser/**/*.test.ts'], 400_000),
      defineProject('recordings', ['test/recordings/**/*.test.ts'], 240_000),
      defineProject('faults', ['test/faults/**/*.test.ts'], 180_000, ['test/faults/buildBeforeTests.ts']),
    ],
  },
});
