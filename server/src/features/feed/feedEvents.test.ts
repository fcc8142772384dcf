import { FEED_CHANGE, FEED_NEW } from '@rafters/contracts/feed';
import { addPost, applyChangeToPost, applyChangeToThread } from '@rafters/contracts/feedChanges';
import { REACTION_EMOJIS } from '@rafters/contracts/threads';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { collectEvents, createApiClient } from '../../../../test/support/apiClient';
import { createFeedClient } from '../../../../test/support/feedActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';

const server = await setUpTestServer();
const { leaguePath, commissioner, member } = await server.createLeague();
const commissionerFeed = createFeedClient(commissioner, leaguePath);
const memberFeed = createFeedClient(member, leaguePath);

/** The server may refuse one, as after a removal. */
const ACTIONS = [
  ({ feed, post }) => feed.sendComment(post.id, 'Hello'),
  ({ feed, post, emoji }) => feed.sendReaction(post.id, emoji),
  ({ feed, comment, emoji }) => feed.sendReaction(comment.id, emoji),
  ({ feed, post, optionIndex }) => feed.sendVote(post.id, optionIndex),
  ({ feed, comment }) => feed.sendRemoval('comment', comment.id),
  ({ feed, post }) => feed.sendRemoval('post', post.id),
];
const stepArbitrary = fc.record({
  runAction: fc.constantFrom(...ACTIONS),
  feed: fc.constantFrom(commissionerFeed, memberFeed),
  emoji: fc.constantFrom(null, ...REACTION_EMOJIS),
  optionIndex: fc.nat(1),
});

test('an old feed and thread, with each event applied twice, equal a fresh fetch', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 8 }), async steps => {
    const post = await commissionerFeed.createPost('Q', { poll: { options: ['Yes', 'No'] } });
    const comment = await commissionerFeed.createComment(post.id, 'First');
    const [posts, thread] = await Promise.all([memberFeed.listPosts(), memberFeed.getThread(post.id)]);
    const socket = await member.connectSocket();
    const changeEvents = collectEvents(socket, FEED_CHANGE.name);
    const postEvents = collectEvents(socket, FEED_NEW.name);

    for (const step of steps) await step.runAction({ ...step, post, comment });
    const lastPost = await memberFeed.createPost('Last');
    await waitUntil('the last event arrives', () => postEvents.some(event => event.post.id === lastPost.id));
    for (const event of [...postEvents, ...postEvents]) addPost(posts, event.post);
    for (const { change } of [...changeEvents, ...changeEvents]) {
      applyChangeToThread(thread, structuredClone(change));
      posts.forEach(cachedPost => applyChangeToPost(cachedPost, change));
    }

    expect([posts, thread]).toEqual([await memberFeed.listPosts(), await memberFeed.getThread(post.id)]);
  });

  await fc.assert(property, { numRuns: 10, endOnFailure: true });
});

test('a member on another instance receives feed:new', async () => {
  const secondInstance = await server.startInstance();
  const socket = await createApiClient(secondInstance.url, member.session.token).connectSocket();
  const events = collectEvents(socket, FEED_NEW.name);

  const post = await commissionerFeed.createPost('Hello');

  await expect.poll(() => events.map(event => event.post), { timeout: 20_000 }).toEqual([post]);
});

const OUTSIDERS = {
  'a guest': ({ guest }) => guest,
  'a member of another league': () => member,
  'a member who was removed while connected': testLeague => testLeague.member,
};

test.each(Object.entries(OUTSIDERS))('%s can neither read nor write', async (_name, selectOutsider) => {
  const testLeague = await server.createLeague({ lastFinalWeek: 0 });
  const outsider = selectOutsider(testLeague);
  const outsiderFeed = createFeedClient(outsider, testLeague.leaguePath);
  const outsiderEvents = collectEvents(await outsider.connectSocket(), FEED_NEW.name);
  const insiderEvents = collectEvents(await testLeague.commissioner.connectSocket(), FEED_NEW.name);
  if (outsider === testLeague.member)
    await testLeague.commissioner.delete(`${testLeague.leaguePath}/members/${outsider.id}`).expect(204);

  const post = await createFeedClient(testLeague.commissioner, testLeague.leaguePath).createPost('Private');
  await waitUntil('a member receives the post', () => insiderEvents.length > 0);
  const responses = await Promise.all([
    outsider.get(`${testLeague.leaguePath}/posts`),
    outsider.get(`${testLeague.leaguePath}/threads/${post.id}`),
    outsiderFeed.sendPost('Hello'),
    outsiderFeed.sendComment(post.id, 'Hello'),
    outsiderFeed.sendReaction(post.id, '👍'),
  ]);

  expect(responses.filter(response => ![403, 404].includes(response.status))).toEqual([]);
  expect(outsiderEvents).toEqual([]);
});
