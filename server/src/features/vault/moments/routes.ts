import type { ItemList } from '@rafters/contracts/http';
import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import type { Moment } from '@rafters/contracts/vault';
import { momentSchema } from '@rafters/contracts/vaultEdits';
import type { Context } from '../../../context';
import { runInTransaction } from '../../../database/transaction';
import type { Routers } from '../../../feature';
import { requireFound } from '../../../http/apiError';
import { requireCommissioner } from '../../../http/authorization';
import { parseId, parseInput } from '../../../http/input';
import { attachImage } from '../../images/images';
import { findImageId, signImage } from '../../images/imageUrls';
import { eraseImage } from '../../images/queries';
import { deleteMoment, insertMoment, listMoments, lockMoment, updateMoment } from './queries';

export function registerMomentRoutes(routers: Routers, context: Context): void {
  const { pool, clock, realtime } = context;

  routers.member.get('/vault/moments', async (_request, response) => {
    const moments = await listMoments(pool, response.locals.access.leagueId);
    const items = moments.map(moment => ({ ...moment, image: signImage(context, moment.image) }));
    response.json({ items } satisfies ItemList<Moment>);
  });

  routers.member.post('/vault/moments', requireCommissioner, async (request, response) => {
    const { access } = response.locals;
    const { leagueId } = access;
    const { imageUrl, ...fields } = parseInput(momentSchema, request.body);
    const moment = await runInTransaction(pool, async transaction => {
      const imageId = await attachImage(transaction, access, imageUrl);
      return insertMoment(transaction, access, { ...fields, imageId }, clock.getNow());
    });
    realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
    response.status(201).json(moment);
  });

  routers.member.put('/vault/moments/:momentId', requireCommissioner, async (request, response) => {
    const { access } = response.locals;
    const { leagueId } = access;
    const momentId = parseId(request.params.momentId, 'moment');
    const { imageUrl, ...fields } = parseInput(momentSchema, request.body);
    await runInTransaction(pool, async transaction => {
      const stored = requireFound(await lockMoment(transaction, leagueId, momentId), 'moment');
      // The stored image may be an earlier commissioner's upload, which `attachImage` refuses.
      const isImageKept = stored.imageId !== null && findImageId(imageUrl ?? '') === stored.imageId;
      const imageId = isImageKept ? stored.imageId : await attachImage(transaction, access, imageUrl);
      await updateMoment(transaction, momentId, { ...fields, imageId });
      if (imageId !== stored.imageId) await eraseImage(transaction, stored.imageId);
    });
    realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
    response.sendStatus(204);
  });

  routers.member.delete('/vault/moments/:momentId', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    const momentId = parseId(request.params.momentId, 'moment');
    await runInTransaction(pool, async transaction => {
      const stored = requireFound(await lockMoment(transaction, leagueId, momentId), 'moment');
      await deleteMoment(transaction, momentId);
      await eraseImage(transaction, stored.imageId);
    });
    realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
    response.sendStatus(204);
  });
}
