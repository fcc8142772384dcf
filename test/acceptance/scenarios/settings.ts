import { createLeagueWithNewAccount } from '../../support/leagueWithNewAccount';
import type { TestServer } from '../../support/testServer';

export * from './common';

export async function createCommissionerWithFormerManager(server: TestServer) {
  return (await createLeagueWithNewAccount(server)).commissioner.session;
}

export function advanceMinutes(server: TestServer, minutes: number) {
  server.clock.advanceTime({ minutes });
}
