import { CONTEST_UPDATE } from '@rafters/contracts/contests';
import { LEADERBOARD_UPDATE, type Leaderboard, type LeaderboardUpdate } from '@rafters/contracts/leaderboard';
import { getPickemTag, pickemApi } from '../api/pickemApi';
import type { AppThunk } from '../types';

const { invalidateTags, selectCachedArgsForQuery, updateQueryData } = pickemApi.util;

function applyScores(leaderboard: Leaderboard | null, { year, scores }: LeaderboardUpdate): void {
  if (leaderboard?.year !== year) return;
  for (const { userId, week, points } of scores) {
    const member = leaderboard.members.find(candidate => candidate.userId === userId);
    if (member) member.pointsByWeek[week] = points;
  }
}

export function subscribeToPickemEvents(): AppThunk {
  return (dispatch, getState, { socket }) => {
    socket.subscribeToEvent(CONTEST_UPDATE, ({ leagueId }) => {
      dispatch(invalidateTags(['LeagueList', getPickemTag(leagueId)]));
    });

    // Every league's phones refetch at the same moment, so the leaderboard does not wait for its response.
    socket.subscribeToEvent(LEADERBOARD_UPDATE, update => {
      for (const queryArguments of selectCachedArgsForQuery(getState(), 'getLeaderboard')) {
        if (queryArguments.leagueId !== update.leagueId) continue;
        dispatch(
          updateQueryData('getLeaderboard', queryArguments, ({ board }) => applyScores(board, update)),
        );
      }
      dispatch(invalidateTags([getPickemTag(update.leagueId)]));
    });
  };
}
