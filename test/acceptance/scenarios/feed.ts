import type { Session } from '@rafters/contracts/auth';
import { generateLeague } from '../../fakes/generator/generateLeague';
import { createApiClient } from '../../support/apiClient';
import { createFeedClient, type FeedClient } from '../../support/feedActions';
import type { TestServer } from '../../support/testServer';

export * from './common';

/** Returns a league whose commissioner has posted the poll "Draft night?". */
export async function createLeagueWithPoll(server: TestServer) {
  const { leaguePath, commissioner, member } = await server.createLeague({ lastFinalWeek: 0 });
  const post = await createFeedClient(commissioner, leaguePath).createPost('Draft night?', {
    poll: { options: ['Friday', 'Sunday'] },
  });
  return { leaguePath, post, commissioner: commissioner.session, member: member.session };
}

/** Returns the member of a league in which one trade and one week have happened since the import. */
export async function createLeagueWithAutoPosts(server: TestServer) {
  const { source, member, syncLeague } = await server.createLeague({ lastFinalWeek: 0 });
  const generateSeason = (lastFinalWeek: number) =>
    generateLeague(server.platforms.world, { seed: source.seed, teamCount: 4, lastFinalWeek }).seasons[0];
  const trade = generateSeason(10).transactions.find(({ type }) => type === 'trade')!;
  source.seasons = [{ ...generateSeason(1), transactions: [{ ...trade, week: 1 }] }];
  await syncLeague();
  return member.session;
}

/** Calls a `FeedClient` method as another phone would. The `send` methods return their response's status. */
export async function callFeed(
  server: TestServer,
  { token }: Session,
  leaguePath: string,
  methodName: keyof FeedClient,
  ...parameters: unknown[]
) {
  const result = await createFeedClient(createApiClient(server.url, token), leaguePath)[methodName](
    ...parameters,
  );
  return result.status ?? result;
}
