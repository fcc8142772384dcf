import { messagePageQuerySchema } from '@rafters/contracts/chat';
import { reactionRequestSchema } from '@rafters/contracts/threads';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { parseId, parseInput } from '../../http/input';
import { getMessagePage, reactToMessage, removeMessage } from './messages';
import { getChatStatus } from './readQueries';

export function registerRoutes(routers: Routers, context: Context): void {
  routers.member.get('/messages', async (request, response) => {
    const { cursor } = parseInput(messagePageQuerySchema, request.query);
    response.json(await getMessagePage(context, response.locals.access.leagueId, cursor));
  });

  routers.member.delete('/messages/:messageId', async (request, response) => {
    await removeMessage(context, response.locals.access, parseId(request.params.messageId, 'message'));
    response.sendStatus(204);
  });

  routers.member.put('/messages/:messageId/reaction', async (request, response) => {
    const { leagueId, userId } = response.locals.access;
    const messageId = parseId(request.params.messageId, 'message');
    const { emoji } = parseInput(reactionRequestSchema, request.body);
    await reactToMessage(context, { leagueId, messageId, userId, emoji });
    response.sendStatus(204);
  });

  routers.member.get('/chat-status', async (_request, response) => {
    response.json(await getChatStatus(context.pool, response.locals.access));
  });
}
