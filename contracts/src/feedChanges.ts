import { sortBy } from 'es-toolkit';
import type { FeedChange, Post, Thread } from './feed';
import type { Comment, Reaction } from './threads';

// These functions edit their first argument, which on the phone is an Immer draft of the query cache.

/** Returns `entries` with the entry of `userId` replaced by `entry`, in the server's order. */
export function replaceUserEntry<Entry extends { userId: string }>(
  entries: Entry[],
  userId: string,
  entry: Entry | null,
): Entry[] {
  const otherEntries = entries.filter(other => other.userId !== userId);
  return entry ? sortBy([...otherEntries, entry], ['userId']) : otherEntries;
}

function applyReaction(target: { reactions: Reaction[] }, targetId: string, change: FeedChange): void {
  if (change.type !== 'reaction' || change.targetId !== targetId) return;
  const { userId, emoji } = change;
  target.reactions = replaceUserEntry(target.reactions, userId, emoji && { userId, emoji });
}

/** A comment arrives both as a response and as an event. The later copy must not undo its reactions or its removal. */
function addComment(thread: Thread, comment: Comment): void {
  const otherComments = thread.comments.filter(other => other.id !== comment.id);
  const isKnown = otherComments.length < thread.comments.length;
  if (!isKnown || comment.isRemoved) thread.comments = sortBy([...otherComments, comment], ['sequence']);
}

/** Does nothing if `change` is about another post. */
export function applyChangeToPost(post: Post, change: FeedChange): void {
  applyReaction(post, post.threadId, change);
  if (change.type === 'comment' && change.comment.threadId === post.threadId)
    post.commentCount = change.commentCount;
  if (change.type === 'post_removal' && change.postId === post.id) post.content = { kind: 'removed' };
  if (
    change.type === 'vote' &&
    change.postId === post.id &&
    post.content.kind === 'user' &&
    post.content.poll
  ) {
    const { poll } = post.content;
    const { userId, optionIndex } = change;
    poll.votes = replaceUserEntry(poll.votes, userId, optionIndex === null ? null : { userId, optionIndex });
  }
}

/** Does nothing if `change` is about another thread. */
export function applyChangeToThread(thread: Thread, change: FeedChange): void {
  if (thread.post) applyChangeToPost(thread.post, change);
  applyReaction(thread, thread.id, change);
  thread.comments.forEach(comment => applyReaction(comment, comment.id, change));
  if (change.type === 'comment' && change.comment.threadId === thread.id) addComment(thread, change.comment);
}

/** Adds `post` to `posts`, which are newest first, unless it is already there. */
export function addPost(posts: Post[], post: Post): void {
  if (posts.some(other => other.id === post.id)) return;
  const newerPostCount = posts.filter(other => other.sequence > post.sequence).length;
  posts.splice(newerPostCount, 0, post);
}
