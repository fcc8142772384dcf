import { orderBy } from 'es-toolkit';
import { postNewEvents } from '../../server/src/features/feed/autoPosts';
import { getSeason } from '../../server/src/features/leagues/seasonQueries';
import { createFeedClient } from '../../test/support/feedActions';
import { uploadImage } from '../../test/support/imageActions';
import type { DevelopmentServer } from '../developmentServer';
import type { DemoLeagues } from './demoLeagues';
import {
  DYNASTY_POSTS,
  REDRAFT_POSTS,
  TRADE_THREADS,
  WEEK_THREADS,
  type ScriptedPost,
  type ScriptedThread,
} from './feedScript';
import { drawTrophyShelf } from './trophyShelf';

type DemoLeague = DemoLeagues['dynasty'];

interface PostAge {
  postId: string;
  hoursAgo: number;
}

/** The newest auto-post of a kind is `hoursAgo` old, and each earlier one `intervalHours` older. */
const AUTO_POST_SCRIPTS = [
  { kind: 'week', hoursAgo: 3, intervalHours: 7 * 24, threads: WEEK_THREADS },
  { kind: 'trade', hoursAgo: 6, intervalHours: 60, threads: TRADE_THREADS },
  { kind: 'welcome', hoursAgo: 21 * 24, intervalHours: 0, threads: [{ reactions: '🔥 ❤️' }] },
];

function listFeedClients({ members, leaguePath }: DemoLeague) {
  return members.map(member => createFeedClient(member, leaguePath));
}

async function addReactions(demoLeague: DemoLeague, targetId: string, reactions?: string) {
  const feeds = listFeedClients(demoLeague).toReversed();
  const emojis = reactions?.split(' ') ?? [];
  await Promise.all(emojis.map((emoji, index) => feeds[index].sendReaction(targetId, emoji).expect(204)));
}

async function addThread(
  demoLeague: DemoLeague,
  threadId: string,
  { reactions, comments = [] }: ScriptedThread,
) {
  await addReactions(demoLeague, threadId, reactions);
  for (const [memberIndex, body, commentReactions] of comments) {
    const comment = await listFeedClients(demoLeague)[memberIndex].createComment(threadId, body);
    await addReactions(demoLeague, comment.id, commentReactions);
  }
}

async function addMemberPost(demoLeague: DemoLeague, script: ScriptedPost): Promise<PostAge> {
  const { memberIndex, body, hasPhoto, poll, votes = [], hoursAgo } = script;
  const feeds = listFeedClients(demoLeague);
  const author = demoLeague.members[memberIndex];
  const imageUrl = hasPhoto ? await uploadImage(author, demoLeague.leaguePath, drawTrophyShelf()) : null;
  const post = await feeds[memberIndex].createPost(body, { imageUrl, poll });
  await Promise.all(
    votes.map((vote, index) => feeds.toReversed()[index].sendVote(post.id, vote).expect(204)),
  );
  await addThread(demoLeague, post.id, script);
  return { postId: post.id, hoursAgo };
}

/** Creates the auto-posts that the league would have if it had been linked `WEEK_THREADS.length` weeks ago. */
async function postRecentEvents({ context, platforms }: DevelopmentServer, { league }: DemoLeague) {
  const season = await getSeason(context.pool, league.id);
  const baselineWeek = season.lastFinalWeek - WEEK_THREADS.length;
  await context.pool.query(
    'UPDATE feed_baselines SET last_final_week = $2, last_trade_at = $3 WHERE league_id = $1',
    [league.id, baselineWeek, platforms.world.getFirstKickoff(season.year, baselineWeek)],
  );
  await postNewEvents(context, { leagueId: league.id, changedSeasonIds: [season.id], isFirstImport: false });
}

/** The API has no way to backdate a post. Oldest first, each takes a new `sequence`, so the order matches the dates. */
async function backdatePosts({ context: { pool } }: DevelopmentServer, ages: PostAge[]) {
  for (const { postId, hoursAgo } of orderBy(ages, ['hoursAgo'], ['desc'])) {
    await pool.query(
      `WITH post AS (
         UPDATE posts
         SET sequence = DEFAULT, created_at = created_at - $2::interval, poll_closes_at = poll_closes_at - $2::interval
         WHERE id = $1 RETURNING thread_id, created_at
       )
       UPDATE comments
       SET created_at = post.created_at + interval '25 minutes' *
         (SELECT count(*) FROM comments AS earlier WHERE thread_id = post.thread_id AND sequence <= comments.sequence)
       FROM post WHERE comments.thread_id = post.thread_id`,
      [postId, `${hoursAgo} hours`],
    );
  }
}

async function seedLeagueFeed(server: DevelopmentServer, demoLeague: DemoLeague, scripts: ScriptedPost[]) {
  const autoPosts = await listFeedClients(demoLeague)[0].listPosts();
  const ages: PostAge[] = [];
  for (const script of scripts) ages.push(await addMemberPost(demoLeague, script));

  for (const { kind, hoursAgo, intervalHours, threads } of AUTO_POST_SCRIPTS) {
    for (const [index, post] of autoPosts.filter(({ content }) => content.kind === kind).entries()) {
      if (threads[index]) await addThread(demoLeague, post.threadId, threads[index]);
      ages.push({ postId: post.id, hoursAgo: hoursAgo + index * intervalHours });
    }
  }
  await backdatePosts(server, ages);
}

export async function seedFeed({ server, dynasty, redraft }: DemoLeagues) {
  await postRecentEvents(server, dynasty);
  await seedLeagueFeed(server, redraft, REDRAFT_POSTS);
  await seedLeagueFeed(server, dynasty, DYNASTY_POSTS);
}
