import { describe, expect, test } from 'vitest';
import { connectToChat } from '../../../../test/support/chatActions';
import { createFeedClient } from '../../../../test/support/feedActions';
import { claimTeam, joinLeague } from '../../../../test/support/leagueActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const {
  league,
  leaguePath,
  commissioner,
  member,
  guest: author,
} = await server.createLeague({ lastFinalWeek: 0 });
await claimTeam(author, league.id);
const [commissionerFeed, memberFeed, authorFeed] = [commissioner, member, author].map(user =>
  createFeedClient(user, leaguePath),
);

async function findReportedContent(contentId: string) {
  const { body } = await commissioner.get(`${leaguePath}/reports`).expect(200);
  return body.items.find(content => content.id === contentId);
}

async function createReportedPost() {
  const post = await authorFeed.createPost('Rude');
  await memberFeed.sendReport('post', post.id).expect(204);
  return post;
}

describe('reports', () => {
  test.each([
    ['post', () => authorFeed.createPost('Rude')],
    ['comment', async () => authorFeed.createComment((await memberFeed.createPost('Hi')).id, 'Rude')],
    ['message', async () => (await connectToChat(author, league.id)).sendMessage('Rude')],
  ])('shows a reported %s to the commissioner', async (type, createContent) => {
    const { id } = await createContent();

    await memberFeed.sendReport(type, id, 'harassment').expect(204);

    expect(await findReportedContent(id)).toMatchObject({
      type,
      body: 'Rude',
      authorId: author.id,
      reports: [{ reporterId: member.id, reason: 'harassment' }],
    });
  });

  test('counts a repeated report once', async () => {
    const post = await createReportedPost();

    await memberFeed.sendReport('post', post.id).expect(204);

    expect((await findReportedContent(post.id)).reports).toHaveLength(1);
  });

  test('notifies only the commissioner', async () => {
    await createReportedPost();

    const responses = await Promise.all(
      [commissioner, member, author].map(user => user.get('/notifications')),
    );

    expect(responses.map(({ body }) => body.items.some(item => item.subject.type === 'reports'))).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('closes a report when its content is removed', async () => {
    const post = await createReportedPost();

    await commissionerFeed.sendRemoval('post', post.id);

    expect(await findReportedContent(post.id)).toBeUndefined();
  });

  test('closes a report that the commissioner dismisses', async () => {
    const post = await createReportedPost();

    await commissioner.delete(`${leaguePath}/reports/${post.id}`).expect(204);

    expect(await findReportedContent(post.id)).toBeUndefined();
  });

  test('does not show reports to a member', async () => {
    expect((await member.get(`${leaguePath}/reports`)).status).toBe(403);
  });

  test('does not let the author dismiss a report', async () => {
    const post = await createReportedPost();

    expect((await author.delete(`${leaguePath}/reports/${post.id}`)).status).toBe(403);
  });

  test("refuses a report of the member's own content", async () => {
    const post = await memberFeed.createPost('Mine');

    expect((await memberFeed.sendReport('post', post.id)).body.error.code).toBe('own_content');
  });
});

describe('blocks', () => {
  async function listBlockedUserIds(user) {
    return (await user.get('/me/blocks')).body.items.map(item => item.userId);
  }

  test('lists a blocked member for the blocker only', async () => {
    await member.put(`${leaguePath}/blocks/${author.id}`).expect(204);

    expect([await listBlockedUserIds(member), await listBlockedUserIds(author)]).toEqual([[author.id], []]);
  });

  test("names a blocked member's team", async () => {
    await commissioner.put(`${leaguePath}/blocks/${member.id}`).expect(204);

    const { body } = await commissioner.get('/me/blocks');

    expect(body.items.find(item => item.userId === member.id).teamName).toBe('Waiver Wolves');
  });

  test('unblocks a member', async () => {
    await member.put(`${leaguePath}/blocks/${author.id}`).expect(204);

    await member.delete(`/me/blocks/${author.id}`).expect(204);

    expect(await listBlockedUserIds(member)).toEqual([]);
  });

  test("does not notify of a blocked member's post", async () => {
    await member.put(`${leaguePath}/blocks/${author.id}`).expect(204);

    const post = await authorFeed.createPost('Hello?');

    const { body } = await member.get('/notifications');
    expect(body.items.filter(item => item.subject.id === post.id)).toEqual([]);
  });

  test('blocks a former member whose post is still in the league', async () => {
    const formerMember = await server.createUser();
    await joinLeague(formerMember, league);
    await claimTeam(formerMember, league.id);
    await createFeedClient(formerMember, leaguePath).createPost('Goodbye');
    await formerMember.delete(`${leaguePath}/membership`).expect(204);

    expect((await commissioner.put(`${leaguePath}/blocks/${formerMember.id}`)).status).toBe(204);
  });

  test('does not find a user outside the league', async () => {
    const stranger = await server.createUser();

    expect((await member.put(`${leaguePath}/blocks/${stranger.id}`)).status).toBe(404);
  });

  test("refuses a block of the member's own account", async () => {
    expect((await member.put(`${leaguePath}/blocks/${member.id}`)).body.error.code).toBe('own_account');
  });
});
