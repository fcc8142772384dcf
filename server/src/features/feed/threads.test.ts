import { MAX_THREAD_COMMENT_COUNT } from '@rafters/contracts/threads';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createFeedClient } from '../../../../test/support/feedActions';
import { listAllItems } from '../../../../test/support/pagination';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { league, leaguePath, commissioner, member, memberTeam } = await server.createLeague();
const memberFeed = createFeedClient(member, leaguePath);
const commissionerFeed = createFeedClient(commissioner, leaguePath);
const trades = await listAllItems(member, `${leaguePath}/trades`);
const isMemberTrade = trade => trade.sides.some(side => side.managerId === memberTeam.managerId);

async function createPostWithComment() {
  const post = await memberFeed.createPost('Thoughts?');
  return { post, comment: await commissionerFeed.createComment(post.id, 'No.') };
}

async function listMemberNotifications(threadId: string) {
  const { body } = await member.get('/notifications');
  return body.items.filter(notification => notification.subject.id === threadId);
}

describe('comments', () => {
  test('lists them oldest first', async () => {
    const { post } = await createPostWithComment();
    await memberFeed.createComment(post.id, 'Fair.');

    const { comments } = await memberFeed.getThread(post.id);

    expect(comments.map(comment => comment.body)).toEqual(['No.', 'Fair.']);
  });

  test.each([
    ["A comment can't be blank.", ' '],
    ['A comment can be up to 1,000 characters.', 'a'.repeat(1001)],
  ])('refuses with "%s"', async (expectedMessage, body) => {
    expect((await memberFeed.sendComment(trades[0].id, body)).body.error.message).toBe(expectedMessage);
  });

  test('stores simultaneous requests with one clientId once', async () => {
    const post = await memberFeed.createPost('Thoughts?');

    await Promise.all(range(4).map(() => memberFeed.sendComment(post.id, 'Once', 'once').expect(201)));

    expect((await memberFeed.getThread(post.id)).comments).toHaveLength(1);
  });

  test('refuses a comment on a removed post', async () => {
    const post = await memberFeed.createPost('Oops');
    await memberFeed.sendRemoval('post', post.id);

    expect((await memberFeed.sendComment(post.id, 'Late')).body.error.message).toBe('This post was removed.');
  });

  test('acknowledges the retry of a comment that was stored before its post was removed', async () => {
    const { post, comment } = await createPostWithComment();
    await memberFeed.sendRemoval('post', post.id);

    const response = await commissionerFeed.sendComment(post.id, comment.body, comment.clientId);

    expect(response.body.comment).toEqual(comment);
  });

  test('refuses a comment on a comment', async () => {
    const { comment } = await createPostWithComment();

    expect((await memberFeed.sendComment(comment.id, 'Nested')).status).toBe(404);
  });

  test('refuses a comment on a full thread', async () => {
    const post = await memberFeed.createPost('Popular');
    await server.context.pool.query(
      `INSERT INTO comments (league_id, post_id, author_id, client_id, body, created_at)
       SELECT $1, $2, $3, number, 'First', now() FROM generate_series(1, $4) AS number`,
      [league.id, post.id, member.id, MAX_THREAD_COMMENT_COUNT],
    );

    expect((await memberFeed.sendComment(post.id, 'One more')).body.error.code).toBe('thread_full');
  });

  test('erases the text and reactions of a removed comment', async () => {
    const { post, comment } = await createPostWithComment();
    await memberFeed.sendReaction(comment.id, '😂');

    await commissionerFeed.sendRemoval('comment', comment.id).expect(204);

    expect((await memberFeed.getThread(post.id)).comments).toMatchObject([
      { body: '', isRemoved: true, reactions: [] },
    ]);
  });

  test('does not count a removed comment', async () => {
    const { post, comment } = await createPostWithComment();

    await commissionerFeed.sendRemoval('comment', comment.id);

    expect((await memberFeed.getThread(post.id)).post.commentCount).toBe(0);
  });

  test("refuses the removal of another member's comment, also by the post's author", async () => {
    const { comment } = await createPostWithComment();

    expect((await memberFeed.sendRemoval('comment', comment.id)).status).toBe(403);
  });

  test("notifies the post's author", async () => {
    const { post } = await createPostWithComment();

    expect(await listMemberNotifications(post.id)).toMatchObject([
      { title: 'Fourth & Long commented on a post', excerpt: 'No.' },
    ]);
  });

  test("notifies a trade's managers", async () => {
    const trade = trades.find(isMemberTrade);

    await commissionerFeed.createComment(trade.id, 'Robbery');

    expect(await listMemberNotifications(trade.id)).toMatchObject([{ subject: { type: 'trade' } }]);
  });

  test('does not notify a member without a part in the thread', async () => {
    const trade = trades.find(candidate => !isMemberTrade(candidate));

    await commissionerFeed.createComment(trade.id, 'Robbery');

    expect(await listMemberNotifications(trade.id)).toEqual([]);
  });

  test('erases the notification that quotes a removed comment', async () => {
    const { post, comment } = await createPostWithComment();

    await commissionerFeed.sendRemoval('comment', comment.id);

    expect(await listMemberNotifications(post.id)).toEqual([]);
  });
});

describe('reactions', () => {
  test("replaces a member's earlier reaction", async () => {
    await memberFeed.sendReaction(trades[0].id, '🔥');

    await memberFeed.sendReaction(trades[0].id, '🗑️');

    expect((await memberFeed.getThread(trades[0].id)).reactions).toEqual([
      { userId: member.id, emoji: '🗑️' },
    ]);
  });

  test('removes a reaction with null', async () => {
    const post = await memberFeed.createPost('Hot take');
    await memberFeed.sendReaction(post.id, '🔥');

    await memberFeed.sendReaction(post.id, null);

    expect((await memberFeed.getThread(post.id)).reactions).toEqual([]);
  });

  test('refuses an emoji that is not one of the six', async () => {
    expect((await memberFeed.sendReaction(trades[0].id, '🏈')).status).toBe(400);
  });
});

test("does not find a post, trade or comment through another league's path", async () => {
  const { post, comment } = await createPostWithComment();
  const other = await server.createLeague();
  const otherFeed = createFeedClient(other.commissioner, other.leaguePath);

  const responses = await Promise.all(
    [post.id, trades[0].id, comment.id].flatMap(id => [
      other.commissioner.get(`${other.leaguePath}/threads/${id}`),
      otherFeed.sendComment(id, 'Hello'),
      otherFeed.sendReaction(id, '👍'),
      otherFeed.sendRemoval('comment', id),
    ]),
  );

  expect(responses.map(response => response.status)).toEqual(Array(12).fill(404));
});
