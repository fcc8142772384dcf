import { once } from 'node:events';
import { createServer } from 'node:http';
import { waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../../../test/phone/testDevice';
import { createAppStore } from '../createAppStore';
import { feedApi } from './feedApi';
import { addCachedPost, applyFeedChange } from './feedCache';

const leagueId = 'league';
const { listPosts } = feedApi.endpoints;
const createPost = (sequence: number) => ({
  id: `post${sequence}`,
  threadId: `post${sequence}`,
  sequence,
  reactions: [],
});
const createReaction = (emoji: string | null) => ({
  type: 'reaction',
  targetId: 'post6',
  userId: 'user',
  emoji,
});

/** It always answers with the same first page, as a response does that was computed before an event. */
const server = createServer((_request, response) => {
  response.end(JSON.stringify({ items: [createPost(6), createPost(5)], nextCursor: '5' }));
});
let store;

const fetchFeed = () => store.dispatch(listPosts.initiate({ leagueId }, { forceRefetch: true }));
const listCachedPosts = () => listPosts.select({ leagueId })(store.getState()).data.pages[0].items;
const listSequences = () => listCachedPosts().map(post => post.sequence);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
beforeEach(async () => {
  store = createAppStore(createTestDevice().services, `http://127.0.0.1:${server.address().port}`);
  await fetchFeed();
});
afterEach(() => void store.dispatch(feedApi.util.resetApiState()));
afterAll(() => once(server.close(), 'close'));

test('orders new posts that arrive out of order', () => {
  store.dispatch(addCachedPost(leagueId, createPost(8)));
  store.dispatch(addCachedPost(leagueId, createPost(7)));

  expect(listSequences()).toEqual([8, 7, 6, 5]);
});

test('leaves out a post of a page that is not loaded', () => {
  store.dispatch(addCachedPost(leagueId, createPost(2)));

  expect(listSequences()).toEqual([6, 5]);
});

test('keeps a post that arrives during a request', async () => {
  const request = fetchFeed();

  store.dispatch(addCachedPost(leagueId, createPost(7)));
  await request;

  await waitFor(() => expect(listSequences()).toEqual([7, 6, 5]));
});

test('keeps the order of changes that arrive during a request', async () => {
  const request = fetchFeed();

  store.dispatch(applyFeedChange(leagueId, createReaction(null)));
  store.dispatch(applyFeedChange(leagueId, createReaction('🔥')));
  await request;

  await waitFor(() => expect(listCachedPosts()[0].reactions).toEqual([{ userId: 'user', emoji: '🔥' }]));
});

test('keeps the identity of the posts that a change is not about, so that their rows do not render', () => {
  const [, otherPost] = listCachedPosts();

  store.dispatch(applyFeedChange(leagueId, createReaction('🔥')));

  expect(listCachedPosts()[1]).toBe(otherPost);
});
