import {
  mergeRequestSchema,
  teamAssignmentSchema,
  type ManagerHistory,
} from '@rafters/contracts/managerHistory';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { requireCommissioner } from '../../http/authorization';
import { parseId, parseInput } from '../../http/input';
import { editManagers } from './managerEdit';
import { assignTeam, listMerges, listTeamSeasons, mergeManager, undoMerge } from './queries';
import { suggestMerges } from './suggestMerges';

export function registerRoutes(routers: Routers, context: Context): void {
  const { pool } = context;

  routers.member.get('/manager-history', requireCommissioner, async (_request, response) => {
    const { leagueId } = response.locals.access;
    const [teams, merges] = await Promise.all([listTeamSeasons(pool, leagueId), listMerges(pool, leagueId)]);
    response.json({ teams, merges, suggestions: suggestMerges(teams) } satisfies ManagerHistory);
  });

  routers.member.post('/manager-merges', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    const { merges } = parseInput(mergeRequestSchema, request.body);
    await editManagers(context, leagueId, async transaction => {
      for (const merge of merges) await mergeManager(transaction, leagueId, merge);
    });
    response.sendStatus(204);
  });

  routers.member.delete('/manager-merges/:managerId', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    const managerId = parseId(request.params.managerId, 'manager');
    await editManagers(context, leagueId, transaction => undoMerge(transaction, leagueId, managerId));
    response.sendStatus(204);
  });

  routers.member.put('/teams/:teamId/manager', requireCommissioner, async (request, response) => {
    const { leagueId } = response.locals.access;
    const teamId = parseId(request.params.teamId, 'team');
    const { managerId } = parseInput(teamAssignmentSchema, request.body);
    await editManagers(context, leagueId, transaction =>
      assignTeam(transaction, leagueId, teamId, managerId),
    );
    response.sendStatus(204);
  });
}
