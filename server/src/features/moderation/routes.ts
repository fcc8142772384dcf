import { reportRequestSchema } from '@rafters/contracts/moderation';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { requireCommissioner } from '../../http/authorization';
import { parseId, parseInput } from '../../http/input';
import { signAvatar } from '../account/avatars';
import { signImage } from '../images/imageUrls';
import { deleteBlock, listBlockedUsers } from './blockQueries';
import { blockUser, reportContent } from './moderation';
import { deleteReports, listReportedContent } from './reportQueries';

export function registerRoutes(routers: Routers, context: Context): void {
  const { pool } = context;

  routers.member.post('/reports', async (request, response) => {
    await reportContent(context, response.locals.access, parseInput(reportRequestSchema, request.body));
    response.sendStatus(204);
  });

  routers.member.get('/reports', requireCommissioner, async (_request, response) => {
    const rows = await listReportedContent(pool, response.locals.access.leagueId);
    response.json({ items: rows.map(row => ({ ...row, image: signImage(context, row.image) })) });
  });

  routers.member.delete('/reports/:contentId', requireCommissioner, async (request, response) => {
    await deleteReports(pool, response.locals.access.leagueId, parseId(request.params.contentId, 'report'));
    response.sendStatus(204);
  });

  routers.member.put('/blocks/:userId', async (request, response) => {
    await blockUser(context, response.locals.access, parseId(request.params.userId, 'member'));
    response.sendStatus(204);
  });

  routers.user.get('/me/blocks', async (_request, response) => {
    const users = await listBlockedUsers(pool, response.locals.user.id);
    response.json({ items: users.map(user => signAvatar(context, user)) });
  });

  routers.user.delete('/me/blocks/:userId', async (request, response) => {
    await deleteBlock(pool, response.locals.user.id, parseId(request.params.userId, 'member'));
    response.sendStatus(204);
  });
}
