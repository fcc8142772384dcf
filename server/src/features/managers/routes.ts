import type { ManagerProfile } from '@rafters/contracts/managers';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { requireFound } from '../../http/apiError';
import { parseId } from '../../http/input';
import { listLedgerEntries } from '../trades/queries';
import { findManagerProfile } from './queries';

export function registerRoutes(routers: Routers, { pool }: Context): void {
  routers.member.get('/managers/:managerId', async (request, response) => {
    const { leagueId } = response.locals.access;
    const managerId = parseId(request.params.managerId, 'manager');
    const [profile, ledger] = await Promise.all([
      findManagerProfile(pool, leagueId, managerId),
      listLedgerEntries(pool, leagueId, managerId),
    ]);
    response.json({ ...requireFound(profile, 'manager'), ledger } satisfies ManagerProfile);
  });
}
