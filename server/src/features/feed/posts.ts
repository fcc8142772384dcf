import { isPollClosed, type Post, type PostRequest } from '@rafters/contracts/feed';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/apiError';
import { attachImage } from '../images/images';
import { eraseImage } from '../images/queries';
import type { LeagueAccess } from '../leagues/access';
import { assertCanRemove } from '../moderation/permissions';
import { eraseNotifications } from '../notifications/notifyMembers';
import { announcePost, emitFeedChange } from './feedEvents';
import { getPost } from './postQueries';
import { erasePost, getOwnPostId, insertUserPost, updatePostImage, upsertVote } from './postWriteQueries';

/** A request that repeats a `clientId` returns the stored post and has no other effect. */
export async function createPost(
  context: Context,
  access: LeagueAccess,
  request: PostRequest,
): Promise<Post> {
  const { postId, isNew } = await runInTransaction(context.pool, async transaction => {
    const wasInserted = await insertUserPost(transaction, access, request, context.clock.getNow());
    const id = await getOwnPostId(transaction, access, request.clientId);
    // A retry uploads its image again. That copy stays unattached, so it is cleaned up.
    const imageId = wasInserted ? await attachImage(transaction, access, request.imageUrl) : null;
    if (imageId) await updatePostImage(transaction, id, imageId);
    return { postId: id, isNew: wasInserted };
  });

  const post = await getPost(context, access.leagueId, postId);
  if (isNew) await announcePost(context, access.leagueId, post);
  return post;
}

/** The post's comments stay readable. Repeating a removal succeeds. */
export async function removePost(context: Context, access: LeagueAccess, postId: string): Promise<void> {
  const { leagueId } = access;
  const post = await getPost(context, leagueId, postId);
  assertCanRemove(access, post.authorId);

  await runInTransaction(context.pool, async transaction => {
    const imageId = await erasePost(transaction, postId, context.clock.getNow());
    await eraseImage(transaction, imageId);
  });
  emitFeedChange(context, leagueId, { type: 'post_removal', postId });
  await eraseNotifications(context, { leagueId, subject: { type: 'post', id: postId } });
}

export async function castVote(
  context: Context,
  { leagueId, userId }: LeagueAccess,
  postId: string,
  optionIndex: number,
): Promise<void> {
  const { content } = await getPost(context, leagueId, postId);
  const poll = requireFound(content.kind === 'user' ? content.poll : null, 'poll');
  if (optionIndex >= poll.options.length)
    throw new ApiError(400, 'invalid_input', "This poll doesn't have that option.");
  if (isPollClosed(poll, context.clock.getNow()))
    throw new ApiError(409, 'poll_closed', 'This poll has closed.');

  await upsertVote(context.pool, postId, userId, optionIndex);
  emitFeedChange(context, leagueId, { type: 'vote', postId, userId, optionIndex });
}
