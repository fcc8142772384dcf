import type { CommentChange, Thread } from '@rafters/contracts/feed';
import {
  MAX_THREAD_COMMENT_COUNT,
  type Comment,
  type CommentRequest,
  type ReactionEmoji,
} from '@rafters/contracts/threads';
import type { Context } from '../../context';
import type { Database } from '../../database/query';
import { ApiError, createNotFoundError, requireFound } from '../../http/apiError';
import type { LeagueAccess } from '../leagues/access';
import { assertCanRemove } from '../moderation/permissions';
import { eraseNotifications, notifyMembers } from '../notifications/notifyMembers';
import {
  countComments,
  eraseComment,
  findComment,
  findOwnComment,
  insertComment,
  isThreadFull,
  listComments,
  listParticipantIds,
} from './commentQueries';
import { emitFeedChange } from './feedEvents';
import { getPost } from './postQueries';
import { deleteReaction, findTarget, upsertReaction, type Target } from './reactionQueries';

type ThreadTarget = Target & { type: 'post' | 'trade' };

async function getThreadTarget(
  database: Database,
  leagueId: string,
  threadId: string,
): Promise<ThreadTarget> {
  const target = await findTarget(database, leagueId, threadId);
  if (!target || target.type === 'comment') throw createNotFoundError('post');
  return { ...target, type: target.type };
}

function assertNotRemoved({ type, isRemoved }: Target): void {
  if (isRemoved) throw new ApiError(409, 'content_removed', `This ${type} was removed.`);
}

async function assertAcceptsComments(database: Database, target: Target): Promise<void> {
  assertNotRemoved(target);
  if (await isThreadFull(database, target.id))
    throw new ApiError(
      409,
      'thread_full',
      `A ${target.type} can have up to ${MAX_THREAD_COMMENT_COUNT} comments.`,
    );
}

async function createCommentChange(database: Database, comment: Comment): Promise<CommentChange> {
  const commentCounts = await countComments(database, [comment.threadId]);
  return { type: 'comment', comment, commentCount: commentCounts.get(comment.threadId) ?? 0 };
}

export async function getThread(context: Context, leagueId: string, threadId: string): Promise<Thread> {
  const [{ type, reactions }, comments] = await Promise.all([
    getThreadTarget(context.pool, leagueId, threadId),
    listComments(context.pool, leagueId, threadId),
  ]);
  const post = type === 'post' ? await getPost(context, leagueId, threadId) : null;
  return { id: threadId, post, reactions, comments };
}

/** A request that repeats a `clientId` returns the stored comment, even if the thread takes no more. */
export async function createComment(
  context: Context,
  access: LeagueAccess,
  threadId: string,
  request: CommentRequest,
): Promise<CommentChange> {
  const { pool, clock } = context;
  const { leagueId, userId } = access;
  const storedComment = await findOwnComment(pool, access, threadId, request.clientId);
  if (storedComment) return createCommentChange(pool, storedComment);

  const target = await getThreadTarget(pool, leagueId, threadId);
  await assertAcceptsComments(pool, target);
  const wasInserted = await insertComment(pool, access, target, request, clock.getNow());
  const comment = requireFound(await findOwnComment(pool, access, threadId, request.clientId), 'comment');
  const change = await createCommentChange(pool, comment);
  if (!wasInserted) return change;

  emitFeedChange(context, leagueId, change);
  await notifyMembers(context, [
    {
      leagueId,
      category: 'feed',
      subject: { type: target.type, id: threadId },
      actorUserId: userId,
      title: `commented on a ${target.type}`,
      excerpt: comment.body,
      userIds: await listParticipantIds(pool, threadId),
    },
  ]);
  return change;
}

/** Repeating a removal succeeds. */
export async function removeComment(
  context: Context,
  access: LeagueAccess,
  commentId: string,
): Promise<void> {
  const { pool, clock } = context;
  const { leagueId } = access;
  const comment = requireFound(await findComment(pool, leagueId, commentId), 'comment');
  assertCanRemove(access, comment.authorId);

  await eraseComment(pool, commentId, clock.getNow());
  const removedComment = { ...comment, body: '', isRemoved: true, reactions: [] };
  emitFeedChange(context, leagueId, await createCommentChange(pool, removedComment));
  const { type, id } = await getThreadTarget(pool, leagueId, comment.threadId);
  await eraseNotifications(context, { leagueId, subject: { type, id }, actorUserId: comment.authorId });
}

/** Replaces the user's reaction to a post, trade or comment. An `emoji` of null removes it. */
export async function setReaction(
  context: Context,
  { leagueId, userId }: LeagueAccess,
  targetId: string,
  emoji: ReactionEmoji | null,
): Promise<void> {
  const { pool } = context;
  const target = requireFound(await findTarget(pool, leagueId, targetId), 'post');
  assertNotRemoved(target);

  if (emoji) await upsertReaction(pool, target, userId, emoji);
  else await deleteReaction(pool, target, userId);
  emitFeedChange(context, leagueId, { type: 'reaction', targetId, userId, emoji });
}
