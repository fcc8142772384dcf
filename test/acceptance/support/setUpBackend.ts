import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Session } from '@rafters/contracts/auth';
import { waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { renderApp, type RenderedApp } from '../../phone/renderApp';
import { createTestDevice } from '../../phone/testDevice';
import type { TestServer } from '../../support/testServer';

const SCENARIO_TIMEOUT_MS = 180_000;

type Scenario = (server: TestServer, ...parameters: never[]) => unknown;
type ScenarioParameters<Run> = Run extends (server: TestServer, ...parameters: infer Rest) => unknown
  ? Rest
  : never;

/** Starts the real server and PostgreSQL database for one test file, with the functions of `scenarios/<scenarioFileName>.ts`. */
export function setUpBackend<Scenarios extends Record<string, Scenario>>(scenarioFileName: string) {
  const pendingCalls: { resolve(result: unknown): void; reject(error: Error): void }[] = [];
  let child: ChildProcess;
  let url: string;

  beforeAll(async () => {
    child = fork('test/acceptance/support/backendProcess.ts', [scenarioFileName], {
      execArgv: ['--import', 'tsx'],
    });
    const [firstEvent] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
    if (!firstEvent?.url)
      throw new Error(`The backend process exited with code ${firstEvent} before it listened`);
    url = firstEvent.url;
    child.on('message', ({ callId, result, errorStack }) => {
      if (errorStack) pendingCalls[callId].reject(new Error(errorStack));
      else pendingCalls[callId].resolve(result);
    });
  });

  afterAll(async () => {
    if (!child.connected) return;
    child.disconnect();
    await once(child, 'exit');
  });

  return {
    /** Calls a scenario function in the server's process. Its parameters and result travel as JSON. */
    async runScenario<Name extends keyof Scenarios>(
      functionName: Name,
      ...parameters: ScenarioParameters<Scenarios[Name]>
    ) {
      const call = new Promise<Awaited<ReturnType<Scenarios[Name]>>>((resolve, reject) => {
        child.send({ callId: pendingCalls.length, functionName, parameters });
        pendingCalls.push({ resolve, reject });
      });
      // Inside `waitFor`, React accepts the updates that the scenario's socket events cause.
      await waitFor(() => call.catch(noop), { timeout: SCENARIO_TIMEOUT_MS });
      return call;
    },
    /** Opens the app on a new phone, signed in if `session` is given. */
    launchApp: (session?: Session, device = createTestDevice(session)) => renderApp(device, url),
    async restartApp(app: RenderedApp) {
      await app.unmount();
      return renderApp(app.device, url);
    },
  };
}
