import { randomUUID } from 'node:crypto';
import type { Post, Thread } from '@rafters/contracts/feed';
import type { Comment } from '@rafters/contracts/threads';
import type { ApiClient } from './apiClient';
import { listAllItems } from './pagination';

export type FeedClient = ReturnType<typeof createFeedClient>;

/** One user's feed requests. The `send` methods return the response; the `create` methods expect success. */
export function createFeedClient(client: ApiClient, leaguePath: string) {
  const sendPost = (body: string, fields?: object) =>
    client.post(`${leaguePath}/posts`, { clientId: randomUUID(), body, ...fields });
  const sendComment = (threadId: string, body: string, clientId: string = randomUUID()) =>
    client.post(`${leaguePath}/threads/${threadId}/comments`, { clientId, body });

  return {
    sendPost,
    sendComment,
    sendReaction: (targetId: string, emoji: string | null) =>
      client.put(`${leaguePath}/reactions/${targetId}`, { emoji }),
    sendVote: (postId: string, optionIndex: number) =>
      client.put(`${leaguePath}/posts/${postId}/vote`, { optionIndex }),
    sendRemoval: (type: 'post' | 'comment', id: string) => client.delete(`${leaguePath}/${type}s/${id}`),
    sendReport: (contentType: string, contentId: string, reason = 'spam') =>
      client.post(`${leaguePath}/reports`, { contentType, contentId, reason }),
    createPost: async (body: string, fields?: object): Promise<Post> =>
      (await sendPost(body, fields).expect(201)).body,
    createComment: async (threadId: string, body: string): Promise<Comment> =>
      (await sendComment(threadId, body).expect(201)).body.comment,
    listPosts: (): Promise<Post[]> => listAllItems(client, `${leaguePath}/posts`),
    getThread: async (threadId: string): Promise<Thread> =>
      (await client.get(`${leaguePath}/threads/${threadId}`).expect(200)).body,
  };
}
