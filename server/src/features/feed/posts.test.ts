import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createFeedClient } from '../../../../test/support/feedActions';
import { uploadImage } from '../../../../test/support/imageActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { FEED_PAGE_SIZE } from './postQueries';

const server = await setUpTestServer();
const { leaguePath, commissioner, member } = await server.createLeague();
const otherLeague = await server.createLeague();
const memberFeed = createFeedClient(member, leaguePath);
const commissionerFeed = createFeedClient(commissioner, leaguePath);
const POLL = { options: ['Yes', 'No'], durationHours: 1 };

async function getContent(postId: string) {
  return (await memberFeed.getThread(postId)).post.content;
}

async function listPostNotifications(user, postId: string) {
  const { body } = await user.get('/notifications');
  return body.items.filter(notification => notification.subject.id === postId);
}

describe('creating', () => {
  test('trims the text', async () => {
    expect((await memberFeed.createPost('  Hello \n')).content.body).toBe('Hello');
  });

  test('counts an emoji as one character', async () => {
    expect((await memberFeed.sendPost('🏈'.repeat(2000))).status).toBe(201);
  });

  test.each([
    ['Write something, or add a photo.', ' \n', {}],
    ['A post can be up to 2,000 characters.', 'a'.repeat(2001), {}],
    ["A post has a character that can't be saved.", 'a\0', {}],
    ['Write the question for your poll.', '', { poll: POLL }],
    ['A poll has 2 to 6 options.', 'Q', { poll: { options: ['Yes', ' '] } }],
    ['A poll has 2 to 6 options.', 'Q', { poll: { options: range(7).map(String) } }],
    ['The poll already has this option.', 'Q', { poll: { options: ['Yes', ' yes'] } }],
    ["That image wasn't uploaded to this league. Attach it again.", 'Look', { imageUrl: 'photo.jpg' }],
  ])('refuses with "%s"', async (expectedMessage, body, fields) => {
    expect((await memberFeed.sendPost(body, fields).expect(400)).body.error.message).toBe(expectedMessage);
  });

  test('drops blank poll options', async () => {
    const post = await memberFeed.createPost('Q', { poll: { options: ['Yes', '', 'No', ' '] } });

    expect(post.content.poll.options).toEqual(['Yes', 'No']);
  });

  test('accepts an image without text', async () => {
    const imageUrl = await uploadImage(member, leaguePath);

    expect((await memberFeed.createPost('', { imageUrl })).content.image.url).toBe(imageUrl);
  });

  test('stores simultaneous requests with one clientId once', async () => {
    await Promise.all(range(4).map(() => memberFeed.createPost('Once', { clientId: 'once' })));

    expect((await memberFeed.listPosts()).filter(post => post.clientId === 'once')).toHaveLength(1);
  });

  test('notifies the other members', async () => {
    const post = await memberFeed.createPost('Big news');

    expect(await listPostNotifications(commissioner, post.id)).toMatchObject([
      { category: 'feed', title: 'Waiver Wolves posted', excerpt: 'Big news' },
    ]);
  });
});

describe('listing', () => {
  test('returns every post once across pages, newest first', async () => {
    const feed = createFeedClient(otherLeague.member, otherLeague.leaguePath);
    const bodies = range(2 * FEED_PAGE_SIZE).map(String);
    for (const body of bodies) await feed.createPost(body);

    const posts = await feed.listPosts();

    expect(posts.map(({ content }) => content.body ?? content.kind)).toEqual([
      ...bodies.toReversed(),
      'welcome',
    ]);
  });

  test.each(['abc', '-1', '1.5', '1e30'])('refuses the cursor %s', async cursor => {
    expect((await member.get(`${leaguePath}/posts?cursor=${cursor}`)).status).toBe(400);
  });
});

describe('voting', () => {
  test("replaces a member's earlier vote", async () => {
    const post = await memberFeed.createPost('Q', { poll: POLL });
    await memberFeed.sendVote(post.id, 0);

    await memberFeed.sendVote(post.id, 1);

    expect((await getContent(post.id)).poll.votes).toEqual([{ userId: member.id, optionIndex: 1 }]);
  });

  test('refuses a vote at the closing time', async () => {
    const post = await memberFeed.createPost('Q', { poll: POLL });
    server.clock.advanceTime({ hours: 1 });

    expect((await memberFeed.sendVote(post.id, 0)).body.error.code).toBe('poll_closed');
  });

  test('keeps a poll without a closing time open', async () => {
    const post = await memberFeed.createPost('Q', { poll: { options: POLL.options } });
    server.clock.advanceTime({ days: 60 });

    expect((await memberFeed.sendVote(post.id, 0)).status).toBe(204);
  });

  test('refuses an option that the poll does not have', async () => {
    const post = await memberFeed.createPost('Q', { poll: POLL });

    expect((await memberFeed.sendVote(post.id, 2)).status).toBe(400);
  });

  test('refuses a vote on a post without a poll', async () => {
    const post = await memberFeed.createPost('No poll');

    expect((await memberFeed.sendVote(post.id, 0)).status).toBe(404);
  });
});

describe('removing', () => {
  test.each([
    ['its author', memberFeed],
    ['the commissioner', commissionerFeed],
  ])('lets %s remove a post', async (_role, feed) => {
    const post = await memberFeed.createPost('Oops');

    await feed.sendRemoval('post', post.id).expect(204);

    expect(await getContent(post.id)).toEqual({ kind: 'removed' });
  });

  test("refuses a member's removal of another member's post", async () => {
    const post = await commissionerFeed.createPost('Dues');

    expect((await memberFeed.sendRemoval('post', post.id)).status).toBe(403);
  });

  test("does not find a post through another league's path", async () => {
    const post = await memberFeed.createPost('Ours');
    const otherFeed = createFeedClient(otherLeague.commissioner, otherLeague.leaguePath);

    expect((await otherFeed.sendRemoval('post', post.id)).status).toBe(404);
  });

  test('erases the text and the poll from the database', async () => {
    const post = await memberFeed.createPost('Secret', { poll: POLL });

    await memberFeed.sendRemoval('post', post.id);

    const { rows } = await server.context.pool.query('SELECT body, poll_options FROM posts WHERE id = $1', [
      post.id,
    ]);
    expect(rows).toEqual([{ body: '', poll_options: null }]);
  });

  test('erases the image', async () => {
    const imageUrl = await uploadImage(member, leaguePath);
    const post = await memberFeed.createPost('', { imageUrl });

    await memberFeed.sendRemoval('post', post.id);

    expect((await server.anonymous.get(imageUrl)).status).toBe(404);
  });

  test('erases the notifications that quote the post', async () => {
    const post = await memberFeed.createPost('Secret');

    await memberFeed.sendRemoval('post', post.id);

    expect(await listPostNotifications(commissioner, post.id)).toEqual([]);
  });

  test('does not restore a removed post when its request is repeated', async () => {
    const post = await memberFeed.createPost('Oops');
    await memberFeed.sendRemoval('post', post.id);

    const repeatedPost = await memberFeed.createPost('Oops', { clientId: post.clientId });

    expect(repeatedPost.content).toEqual({ kind: 'removed' });
  });
});
