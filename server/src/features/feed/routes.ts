import { feedQuerySchema, postRequestSchema, voteRequestSchema } from '@rafters/contracts/feed';
import { commentRequestSchema, reactionRequestSchema } from '@rafters/contracts/threads';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { parseId, parseInput } from '../../http/input';
import { listPosts } from './postQueries';
import { castVote, createPost, removePost } from './posts';
import { createComment, getThread, removeComment, setReaction } from './threads';

export function registerRoutes(routers: Routers, context: Context): void {
  routers.member.get('/posts', async (request, response) => {
    const { cursor } = parseInput(feedQuerySchema, request.query);
    response.json(await listPosts(context, response.locals.access.leagueId, cursor));
  });

  routers.member.post('/posts', async (request, response) => {
    const postRequest = parseInput(postRequestSchema, request.body);
    response.status(201).json(await createPost(context, response.locals.access, postRequest));
  });

  routers.member.delete('/posts/:postId', async (request, response) => {
    await removePost(context, response.locals.access, parseId(request.params.postId, 'post'));
    response.sendStatus(204);
  });

  routers.member.put('/posts/:postId/vote', async (request, response) => {
    const postId = parseId(request.params.postId, 'poll');
    const { optionIndex } = parseInput(voteRequestSchema, request.body);
    await castVote(context, response.locals.access, postId, optionIndex);
    response.sendStatus(204);
  });

  routers.member.get('/threads/:threadId', async (request, response) => {
    const threadId = parseId(request.params.threadId, 'post');
    response.json(await getThread(context, response.locals.access.leagueId, threadId));
  });

  routers.member.post('/threads/:threadId/comments', async (request, response) => {
    const threadId = parseId(request.params.threadId, 'post');
    const commentRequest = parseInput(commentRequestSchema, request.body);
    response.status(201).json(await createComment(context, response.locals.access, threadId, commentRequest));
  });

  routers.member.delete('/comments/:commentId', async (request, response) => {
    await removeComment(context, response.locals.access, parseId(request.params.commentId, 'comment'));
    response.sendStatus(204);
  });

  routers.member.put('/reactions/:targetId', async (request, response) => {
    const targetId = parseId(request.params.targetId, 'post');
    const { emoji } = parseInput(reactionRequestSchema, request.body);
    await setReaction(context, response.locals.access, targetId, emoji);
    response.sendStatus(204);
  });
}
