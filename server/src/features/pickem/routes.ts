import { contestRequestSchema, type ContestList, type ContestType } from '@rafters/contracts/contests';
import type { Leaderboard } from '@rafters/contracts/leaderboard';
import {
  answersRequestSchema,
  boardQuerySchema,
  predictionPickSchema,
  survivorPickSchema,
  weeklyPickSchema,
} from '@rafters/contracts/picks';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import type { Routers } from '../../feature';
import { requireCommissioner } from '../../http/authorization';
import { parseId, parseInput } from '../../http/input';
import type { LeagueAccess } from '../leagues/access';
import { getBoardResponse, type BoardLoader } from './boards';
import { getContest, listContests } from './contestQueries';
import { createContest, deleteContest, getContestDetail, getOpenYears, updateContest } from './contests';
import { loadPredictionsBoard, savePredictionPick, settleQuestion } from './predictions';
import { listMemberPoints } from './scoreQueries';
import { loadSurvivorBoard, saveSurvivorPick } from './survivor';
import { loadWeeklyBoard, saveWeeklyPick } from './weekly';

const loadLeaderboard: BoardLoader<Leaderboard> = async (database, { contest: { leagueId, year } }) => ({
  year,
  members: await listMemberPoints(database, leagueId, year),
});

const BOARD_ROUTES: { path: string; types: ContestType[]; loadBoard: BoardLoader<unknown> }[] = [
  { path: '/pickem/weekly', types: ['weekly'], loadBoard: loadWeeklyBoard },
  { path: '/pickem/survivor', types: ['survivor'], loadBoard: loadSurvivorBoard },
  { path: '/pickem/predictions', types: ['season'], loadBoard: loadPredictionsBoard },
  { path: '/pickem/leaderboard', types: ['weekly', 'season'], loadBoard: loadLeaderboard },
];

/** The contest's type decides which schema `body` must match. */
function savePick(
  { pool, clock }: Context,
  { leagueId, userId }: LeagueAccess,
  contestId: string,
  body: unknown,
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const contest = await getContest(transaction, leagueId, contestId, 'FOR SHARE');
    const scope = { contest, userId, now: clock.getNow() };
    switch (contest.type) {
      case 'weekly':
        return saveWeeklyPick(transaction, scope, parseInput(weeklyPickSchema, body));
      case 'survivor':
        return saveSurvivorPick(transaction, scope, parseInput(survivorPickSchema, body));
      case 'season':
        return savePredictionPick(transaction, scope, parseInput(predictionPickSchema, body));
    }
  });
}

export function registerRoutes(routers: Routers, context: Context): void {
  const { pool, clock } = context;

  for (const { path, types, loadBoard } of BOARD_ROUTES) {
    routers.member.get(path, async (request, response) => {
      const query = parseInput(boardQuerySchema, request.query);
      response.json(await getBoardResponse(context, response.locals.access, { ...query, types }, loadBoard));
    });
  }

  routers.member.put('/contests/:contestId/picks', async (request, response) => {
    await savePick(
      context,
      response.locals.access,
      parseId(request.params.contestId, 'contest'),
      request.body,
    );
    response.sendStatus(204);
  });

  routers.member.get('/contests', async (_request, response) => {
    const [items, openYears] = await Promise.all([
      listContests(pool, response.locals.access.leagueId),
      getOpenYears(pool, clock.getNow()),
    ]);
    response.json({ items, openYears } satisfies ContestList);
  });

  routers.member.get('/contests/:contestId', async (request, response) => {
    const contestId = parseId(request.params.contestId, 'contest');
    response.json(await getContestDetail(context, response.locals.access.leagueId, contestId));
  });

  routers.member.post('/contests', requireCommissioner, async (request, response) => {
    const contest = parseInput(contestRequestSchema, request.body);
    response.status(201).json(await createContest(context, response.locals.access.leagueId, contest));
  });

  routers.member.put('/contests/:contestId', requireCommissioner, async (request, response) => {
    const contestId = parseId(request.params.contestId, 'contest');
    const contest = parseInput(contestRequestSchema, request.body);
    response.json(await updateContest(context, response.locals.access.leagueId, contestId, contest));
  });

  routers.member.delete('/contests/:contestId', requireCommissioner, async (request, response) => {
    await deleteContest(
      context,
      response.locals.access.leagueId,
      parseId(request.params.contestId, 'contest'),
    );
    response.sendStatus(204);
  });

  routers.member.put(
    '/contests/:contestId/questions/:questionId/answers',
    requireCommissioner,
    async (request, response) => {
      const { leagueId } = response.locals.access;
      const contestId = parseId(request.params.contestId, 'contest');
      const questionId = parseId(request.params.questionId, 'question');
      const { answers } = parseInput(answersRequestSchema, request.body);
      await settleQuestion(context, { leagueId, contestId, questionId }, answers);
      response.sendStatus(204);
    },
  );
}
