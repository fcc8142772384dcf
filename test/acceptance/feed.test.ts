import type { Session } from '@rafters/contracts/auth';
import { fireEvent, waitFor } from '@testing-library/react-native';
import type { RenderedApp } from '../phone/renderApp';
import type * as scenarios from './scenarios/feed';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp, restartApp } = setUpBackend<typeof scenarios>('feed');

async function openFeed(session: Session) {
  const app = await launchApp(session);
  await app.openLeagueTab('Feed');
  await app.findAllByLabelText('Add a reaction');
  return app;
}

/** Opens the member's feed, in which the commissioner has posted a poll. */
async function openPollFeed() {
  const league = await runScenario('createLeagueWithPoll');
  return {
    ...league,
    app: await openFeed(league.member),
    callAsCommissioner: (methodName, ...parameters) =>
      runScenario('callFeed', league.commissioner, league.leaguePath, methodName, ...parameters),
  };
}

async function commentOnPoll(app: RenderedApp, text: string) {
  await fireEvent.press(app.getByText('Draft night?'));
  await app.enterText('Add a comment', text);
  await app.pressControl('Send');
}

async function waitForEmptyQueue({ device }: RenderedApp) {
  const queueKey = [...device.storedValues.keys()].find(key => /^queue:v1:[\w-]+$/.test(key));
  await waitFor(() => expect(device.storedValues.get(queueKey)).toBe('[]'));
}

test('a poll with a photo, written offline, is posted once after a restart', async () => {
  const { app, member, callAsCommissioner } = await openPollFeed();
  await app.setConnected(false);
  await app.pressControl('New post');
  await app.enterText('Your post', 'Best logo?');
  await app.pressControl('Add photo');
  await app.pressControl('Add poll');
  await app.enterText('Option 1', 'Mine');
  await app.enterText('Option 2', 'Also mine');
  await app.pressControl('Post');
  await app.findByText('Not sent yet');

  const restartedApp = await restartApp(app);
  await restartedApp.openLeagueTab('Feed');
  await restartedApp.findByText('Not sent yet');
  await restartedApp.setConnected(true);

  await waitForEmptyQueue(restartedApp);
  const posts = await callAsCommissioner('listPosts');
  expect(posts.filter(post => post.authorId === member.user.id)).toMatchObject([
    { content: { body: 'Best logo?', image: { width: 4 }, poll: { options: ['Mine', 'Also mine'] } } },
  ]);
});

test('a comment whose acknowledgement was lost is stored once', async () => {
  const { app, post, callAsCommissioner } = await openPollFeed();
  await app.setConnected(false);
  await commentOnPoll(app, 'Friday works');
  const unacknowledgedStorage = new Map(app.device.storedValues);
  await app.setConnected(true);
  await waitForEmptyQueue(app);
  await app.unmount();
  unacknowledgedStorage.forEach((value, key) => app.device.storedValues.set(key, value));

  await waitForEmptyQueue(await launchApp(undefined, app.device));

  expect((await callAsCommissioner('getThread', post.id)).comments).toHaveLength(1);
});

test('the editor explains why a poll with one option cannot be posted', async () => {
  const { app } = await openPollFeed();
  await app.pressControl('New post');
  await app.enterText('Your post', 'Best logo?');
  await app.pressControl('Add poll');
  await app.enterText('Option 1', 'Mine');

  await app.pressControl('Post');

  expect(await app.findByText('A poll has 2 to 6 options.')).toBeOnTheScreen();
});

test("a vote shows on another member's phone", async () => {
  const { app, commissioner } = await openPollFeed();
  const otherApp = await openFeed(commissioner);

  await otherApp.pressControl('Friday', 'radio');

  expect(await app.findAllByText('1 vote')).toHaveLength(1);
});

test('a reaction that cannot be sent is taken back', async () => {
  const { app } = await openPollFeed();
  await app.setConnected(false);

  await app.pressControl('Add a reaction');
  await app.pressControl('React with Fire');

  await app.findByText(/We couldn't reach Rafters/);
  expect(app.queryByLabelText('Fire, 1')).toBeNull();
});

test('a refused comment keeps its text and shows why', async () => {
  const { app, post, callAsCommissioner } = await openPollFeed();
  await app.setConnected(false);
  await commentOnPoll(app, 'Friday works');
  await callAsCommissioner('sendRemoval', 'post', post.id);

  await app.setConnected(true);

  await app.findByText('Not sent. This post was removed.');
  expect(app.getByText('Friday works')).toBeOnTheScreen();
});

test('a phone that was offline catches up on posts and removals', async () => {
  const { app, post, callAsCommissioner } = await openPollFeed();
  await app.setConnected(false);
  await callAsCommissioner('sendRemoval', 'post', post.id);
  await callAsCommissioner('createPost', 'Never mind');

  await app.setConnected(true);

  await app.findByText('Never mind');
  expect(app.getByText('Removed')).toBeOnTheScreen();
});

test("a comment on Trade Detail counts on the trade's auto-post", async () => {
  const app = await openFeed(await runScenario('createLeagueWithAutoPosts'));
  await app.pressControl(/ get /);

  await app.enterText('Add a comment', 'Robbery');
  await app.pressControl('Send');
  await app.pressControl('Back');

  await app.findByText('Week 1 results');
  expect(await app.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
});

test('a reported comment that the commissioner removes shows as Removed', async () => {
  const { app, post, commissioner, callAsCommissioner } = await openPollFeed();
  await callAsCommissioner('createComment', post.id, 'Buy my rankings');
  await app.pressControl('1 comment');
  await app.pressControl('Comment options');
  await app.pressControl('Report comment');
  await app.pressControl('Send report');
  await app.findByText('Reported to your commissioner');

  const commissionerApp = await openFeed(commissioner);
  await commissionerApp.pressControl('League menu');
  await commissionerApp.pressControl('Settings');
  await commissionerApp.pressControl('Reports');
  await commissionerApp.pressControl('Remove comment');
  await commissionerApp.pressControl(/^Remove$/);

  expect(await app.findAllByText('Removed')).toHaveLength(1);
});

test('blocking a member hides their posts', async () => {
  const { app } = await openPollFeed();

  await app.pressControl('Post options');
  await app.pressControl('Block Fourth & Long');
  await app.pressControl(/^Block$/);

  await waitFor(() => expect(app.queryByText('Draft night?', { includeHiddenElements: true })).toBeNull());
});
