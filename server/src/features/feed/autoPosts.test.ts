import { maxBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { FAULTS } from '../../../../test/fakes/fakeHttpServer';
import { generateLeague, type LeagueOptions } from '../../../../test/fakes/generator/generateLeague';
import { getSleeperLeagueId } from '../../../../test/fakes/sleeper/leagueResponses';
import { createFeedClient } from '../../../../test/support/feedActions';
import { linkLeague, waitForSync } from '../../../../test/support/leagueActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { postBrokenRecord } from './autoPosts';

const server = await setUpTestServer();
const { sleeper, world } = server.platforms;

async function createLeagueAt(options: Partial<LeagueOptions>) {
  const testLeague = await server.createLeague(options);
  const { source, commissioner, leaguePath, syncLeague } = testLeague;
  const feed = createFeedClient(commissioner, leaguePath);
  return {
    ...testLeague,
    feed,
    listPostsOfKind: async (kind: string) =>
      (await feed.listPosts()).filter(post => post.content.kind === kind),
    /** Plays the league on, to `laterOptions`, and syncs it. */
    async advanceLeague(laterOptions: Partial<LeagueOptions>) {
      source.seasons = generateLeague(world, { seed: source.seed, teamCount: 4, ...laterOptions }).seasons;
      await syncLeague();
    },
  };
}

test('the first import creates only the welcome post', async () => {
  const { feed, syncLeague } = await createLeagueAt({ seasonCount: 2 });

  await syncLeague();

  expect((await feed.listPosts()).map(post => post.content)).toEqual([{ kind: 'welcome' }]);
});

describe('after four more weeks', async () => {
  const { feed, source, member, leaguePath, listPostsOfKind, advanceLeague } = await createLeagueAt({
    lastFinalWeek: 6,
  });
  await advanceLeague({ lastFinalWeek: 8 });
  await advanceLeague({ lastFinalWeek: 10 });
  const [season] = source.seasons;

  test('each new week has one post', async () => {
    const posts = await listPostsOfKind('week');

    expect(posts.map(post => post.content.results.week)).toEqual([10, 9, 8, 7]);
  });

  test("a week's post has the platform's top score", async () => {
    const [post] = await listPostsOfKind('week');
    const topTeamWeek = maxBy(
      season.teamWeeks.filter(({ week }) => week === 10),
      ({ points }) => points,
    );

    expect(post.content.results.topScore.points).toBe(topTeamWeek.points);
  });

  test('each new trade has one post', async () => {
    const newTrades = season.transactions.filter(({ type, week }) => type === 'trade' && week > 6);

    const posts = await listPostsOfKind('trade');

    expect(posts.map(post => post.content.trade.week)).toEqual(
      newTrades.map(trade => trade.week).toReversed(),
    );
  });

  test("a trade's post has the trade's grades", async () => {
    const [post] = await listPostsOfKind('trade');

    const { body: trade } = await member.get(`${leaguePath}/trades/${post.content.trade.id}`);

    expect(post.content.trade.sides.map(side => side.grade)).toEqual(trade.sides.map(side => side.grade));
  });

  test('a trade and its post share one thread', async () => {
    const [{ content }] = await listPostsOfKind('trade');

    await feed.createComment(content.trade.id, 'Robbery');
    await feed.sendReaction(content.trade.id, '😮');

    expect((await listPostsOfKind('trade'))[0]).toMatchObject({
      commentCount: 1,
      reactions: [{ emoji: '😮' }],
    });
  });

  test('a new trade notifies members in the trades category', async () => {
    const [{ content }] = await listPostsOfKind('trade');

    const { body } = await member.get('/notifications');

    expect(body.items).toContainEqual(
      expect.objectContaining({ category: 'trades', subject: { type: 'trade', id: content.trade.id } }),
    );
  });
});

test("a stat correction updates the week's post", async () => {
  const { source, listPostsOfKind, advanceLeague, syncLeague } = await createLeagueAt({ lastFinalWeek: 9 });
  await advanceLeague({ lastFinalWeek: 10 });

  source.seasons[0].teamWeeks.find(({ week }) => week === 10).points = 250;
  await syncLeague();

  expect(await listPostsOfKind('week')).toMatchObject([
    { content: { results: { topScore: { points: 250 } } } },
  ]);
});

test('a sync does not restore a removed auto-post', async () => {
  const { feed, listPostsOfKind, advanceLeague } = await createLeagueAt({ lastFinalWeek: 1 });
  await advanceLeague({ lastFinalWeek: 2 });
  const [post] = await listPostsOfKind('week');
  await feed.sendRemoval('post', post.id).expect(204);

  await advanceLeague({ lastFinalWeek: 3 });

  expect(await listPostsOfKind('week')).toMatchObject([{ content: { results: { week: 3 } } }]);
});

test('a renewed season is posted from its first week', async () => {
  const { listPostsOfKind, advanceLeague } = await createLeagueAt({ lastYear: 2025 });

  await advanceLeague({ seasonCount: 2, lastFinalWeek: 1 });

  expect(await listPostsOfKind('week')).toMatchObject([{ content: { results: { year: 2026, week: 1 } } }]);
});

test('an earlier season that is imported later creates no posts', async () => {
  const { source, externalLeagueId } = server.addSleeperLeague({ seasonCount: 2, lastFinalWeek: 0 });
  sleeper.overrideResponses(new RegExp(`${getSleeperLeagueId(source, 2025)}/rosters`), FAULTS.serverError);
  const user = await server.createUser();
  const league = await linkLeague(user, { externalLeagueId });
  sleeper.resetBehavior();

  await user.post(`/leagues/${league.id}/syncs`).expect(202);
  await waitForSync(user, league.id);

  expect(await createFeedClient(user, `/leagues/${league.id}`).listPosts()).toMatchObject([
    { content: { kind: 'welcome' } },
  ]);
});

test('a broken record is posted once for its key', async () => {
  const { league, listPostsOfKind } = await createLeagueAt({ lastFinalWeek: 0 });
  const record = {
    title: 'Highest score',
    detail: 'Week 1',
    valueText: '187.42',
    holders: [league.managers[0]],
    previous: null,
  };

  await postBrokenRecord(server.context, league.id, 'highest', record);
  await postBrokenRecord(server.context, league.id, 'highest', record);

  expect(await listPostsOfKind('record')).toMatchObject([{ content: { record } }]);
});
