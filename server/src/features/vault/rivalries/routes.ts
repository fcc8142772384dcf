import type { ManagerSummary } from '@rafters/contracts/leagues';
import { rivalriesQuerySchema, type Rivalry } from '@rafters/contracts/rivalries';
import type { Context } from '../../../context';
import type { Routers } from '../../../feature';
import { ApiError, requireFound } from '../../../http/apiError';
import { parseId, parseInput } from '../../../http/input';
import { summarizeMeetings } from './headToHead';
import { getRivalries, listManagers, listMeetings } from './queries';

export function registerRivalryRoutes(routers: Routers, { pool }: Context): void {
  routers.member.get('/vault/rivalries', async (request, response) => {
    const { access } = response.locals;
    const { managerId = access.managerId } = parseInput(rivalriesQuerySchema, request.query);
    response.json(await getRivalries(pool, access.leagueId, managerId));
  });

  routers.member.get('/vault/rivalries/:managerId/:opponentId', async (request, response) => {
    const { leagueId } = response.locals.access;
    const managerId = parseId(request.params.managerId, 'manager');
    const opponentId = parseId(request.params.opponentId, 'manager');
    const [managers, meetings] = await Promise.all([
      listManagers(pool, leagueId, [managerId, opponentId]),
      listMeetings(pool, leagueId, managerId, opponentId),
    ]);
    const getManager = (id: string): ManagerSummary =>
      requireFound(
        managers.find(manager => manager.managerId === id),
        'manager',
      );
    const [manager, opponent] = [getManager(managerId), getManager(opponentId)];
    if (manager === opponent) throw new ApiError(400, 'invalid_input', 'Choose two different managers.');
    response.json({ manager, opponent, ...summarizeMeetings(meetings) } satisfies Rivalry);
  });
}
