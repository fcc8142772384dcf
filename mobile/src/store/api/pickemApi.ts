import type { Contest, ContestDetail, ContestInput, ContestList } from '@rafters/contracts/contests';
import type { Leaderboard } from '@rafters/contracts/leaderboard';
import type {
  AnswersRequest,
  BoardQuery,
  BoardResponse,
  PickRequest,
  PredictionsBoard,
  SurvivorBoard,
  WeeklyBoard,
} from '@rafters/contracts/picks';
import type { HttpRequest } from '../../services/httpClient';
import { api, type LeagueArguments } from './api';

export type BoardArguments = LeagueArguments & BoardQuery;

interface ContestArguments extends LeagueArguments {
  contestId: string;
}

export interface BoardData<Board> extends BoardResponse<Board> {
  /** Add it to the phone's time to get the server's. */
  clockOffsetMs: number;
}

interface Tag {
  type: 'League' | 'Pickem';
  id: string;
}

interface BoardEndpoint<Board> {
  query(boardArguments: BoardArguments): HttpRequest;
  transformResponse(response: BoardResponse<Board>): BoardData<Board>;
  providesTags: typeof getProvidedTags;
}

export function getPickemTag(leagueId: string): Tag {
  return { type: 'Pickem', id: leagueId };
}

function getProvidedTags(_result: unknown, _error: unknown, { leagueId }: LeagueArguments): Tag[] {
  return [getPickemTag(leagueId), { type: 'League', id: leagueId }];
}

function getInvalidatedTags(_result: unknown, _error: unknown, { leagueId }: LeagueArguments): Tag[] {
  return [getPickemTag(leagueId)];
}

function createBoardEndpoint<Board>(boardName: string): BoardEndpoint<Board> {
  return {
    query: ({ leagueId, ...params }) => ({ url: `/leagues/${leagueId}/pickem/${boardName}`, params }),
    transformResponse: response => ({
      ...response,
      clockOffsetMs: Date.parse(response.serverTime) - Date.now(),
    }),
    providesTags: getProvidedTags,
  };
}

function getContestUrl({ leagueId, contestId }: ContestArguments): string {
  return `/leagues/${leagueId}/contests/${contestId}`;
}

export const pickemApi = api.enhanceEndpoints({ addTagTypes: ['Pickem'] }).injectEndpoints({
  endpoints: build => ({
    getWeeklyBoard: build.query<BoardData<WeeklyBoard>, BoardArguments>(createBoardEndpoint('weekly')),
    getSurvivorBoard: build.query<BoardData<SurvivorBoard>, BoardArguments>(createBoardEndpoint('survivor')),
    getPredictionsBoard: build.query<BoardData<PredictionsBoard>, BoardArguments>(
      createBoardEndpoint('predictions'),
    ),
    getLeaderboard: build.query<BoardData<Leaderboard>, BoardArguments>(createBoardEndpoint('leaderboard')),
    submitPick: build.mutation<void, ContestArguments & { pick: PickRequest }>({
      query: ({ pick, ...ids }) => ({ url: `${getContestUrl(ids)}/picks`, method: 'PUT', body: pick }),
      // A refusal means that the board on screen is outdated.
      invalidatesTags: (_result, error, { leagueId }) => (error ? [getPickemTag(leagueId)] : ['LeagueList']),
    }),
    settleQuestion: build.mutation<void, ContestArguments & AnswersRequest & { questionId: string }>({
      query: ({ questionId, answers, ...ids }) => ({
        url: `${getContestUrl(ids)}/questions/${questionId}/answers`,
        method: 'PUT',
        body: { answers },
      }),
      invalidatesTags: getInvalidatedTags,
    }),
    listContests: build.query<ContestList, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/contests` }),
      providesTags: getProvidedTags,
    }),
    getContest: build.query<ContestDetail, ContestArguments>({ query: ids => ({ url: getContestUrl(ids) }) }),
    /** Creates a contest unless `contestId` is given. */
    saveContest: build.mutation<Contest, LeagueArguments & { contestId?: string; contest: ContestInput }>({
      query: ({ leagueId, contestId, contest: body }) =>
        contestId
          ? { url: getContestUrl({ leagueId, contestId }), method: 'PUT', body }
          : { url: `/leagues/${leagueId}/contests`, method: 'POST', body },
      invalidatesTags: getInvalidatedTags,
    }),
    deleteContest: build.mutation<void, ContestArguments>({
      query: ids => ({ url: getContestUrl(ids), method: 'DELETE' }),
      invalidatesTags: getInvalidatedTags,
    }),
  }),
});

export const {
  useGetWeeklyBoardQuery,
  useGetSurvivorBoardQuery,
  useGetPredictionsBoardQuery,
  useGetLeaderboardQuery,
  useSettleQuestionMutation,
  useListContestsQuery,
  useGetContestQuery,
  useSaveContestMutation,
  useDeleteContestMutation,
} = pickemApi;
