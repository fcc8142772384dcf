import type { LeagueOptions } from '../../fakes/generator/generateLeague';
import { waitForJobs } from '../../support/jobs';
import type { TestServer } from '../../support/testServer';

export async function createUser(server: TestServer) {
  return (await server.createUser()).session;
}

/** Returns an imported league and the session of each role. */
export async function createLeague(server: TestServer, options?: Partial<LeagueOptions>) {
  const { league, commissioner, member, guest } = await server.createLeague(options);
  // Otherwise a job's `league:update` reloads screens at an arbitrary point of a test.
  await waitForJobs(server.context.pool);
  return { league, commissioner: commissioner.session, member: member.session, guest: guest.session };
}

/** Column names are as in the SQL. */
export async function queryDatabase(server: TestServer, sql: string, values: unknown[] = []) {
  return (await server.context.pool.query(sql, values)).rows;
}
