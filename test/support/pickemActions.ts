import type { ContestInput } from '@rafters/contracts/contests';
import type { BoardQuery, PickRequest } from '@rafters/contracts/picks';
import type { TestUser } from './leagueActions';

const BOARD_NAMES = { weekly: 'weekly', survivor: 'survivor', season: 'predictions' };

/** Starts a contest, and returns it with functions that call its routes as any user. */
export async function startContest(
  { leaguePath, commissioner }: { leaguePath: string; commissioner: TestUser },
  request: ContestInput,
) {
  const { body: contest } = await commissioner.post(`${leaguePath}/contests`, request).expect(201);
  const path = `${leaguePath}/contests/${contest.id}`;

  async function fetchBoard(user: TestUser, boardName: string, query?: BoardQuery) {
    const { body } = await user
      .get(`${leaguePath}/pickem/${boardName}`)
      .query({ year: contest.year, ...query })
      .expect(200);
    return body.board;
  }

  return {
    ...contest,
    path,
    submitPick: (user: TestUser, pick: PickRequest) => user.put(`${path}/picks`, pick),
    getBoard: (user: TestUser, query?: BoardQuery) => fetchBoard(user, BOARD_NAMES[request.type], query),
    getLeaderboard: (user: TestUser) => fetchBoard(user, 'leaderboard'),
    async getPointsByWeek(user: TestUser) {
      const { members } = await fetchBoard(user, 'leaderboard');
      return members.find(member => member.userId === user.id).pointsByWeek;
    },
  };
}
