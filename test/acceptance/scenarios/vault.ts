import type { TestServer } from '../../support/testServer';

export * from './common';

export async function createLeagueWithMoment(server: TestServer) {
  const { league, leaguePath, commissioner, member } = await server.createLeague();
  const moment = { title: 'The kneel-down', body: 'Lost by 0.1 on the last snap.', year: 2026, week: 7 };
  await commissioner.post(`${leaguePath}/vault/moments`, moment).expect(201);
  return { league, commissioner: commissioner.session, member: member.session };
}
