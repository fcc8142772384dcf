import type {
  PickRequest,
  PredictionPickRequest,
  SurvivorPickRequest,
  WeeklyPickRequest,
} from '@rafters/contracts/picks';
import { sortBy } from 'es-toolkit';
import { pickemApi } from '../api/pickemApi';
import type { AppThunk } from '../types';
import type { WriteSender } from './queue';

const { selectCachedArgsForQuery, updateQueryData, getRunningQueriesThunk } = pickemApi.util;

export interface QueuedPick {
  contestId: string;
  pick: PickRequest;
  /** The choice as the user saw it, for the message if the pick is refused. */
  label: string;
}

function cacheWeeklyPick(contestId: string, { gameId, choice }: WeeklyPickRequest): AppThunk {
  return (dispatch, getState) => {
    for (const queryArguments of selectCachedArgsForQuery(getState(), 'getWeeklyBoard')) {
      dispatch(
        updateQueryData('getWeeklyBoard', queryArguments, ({ board }) => {
          const game = board?.id === contestId && board.games.find(candidate => candidate.gameId === gameId);
          if (game) game.ownChoice = choice;
        }),
      );
    }
  };
}

function cacheSurvivorPick(contestId: string, { week, choice }: SurvivorPickRequest): AppThunk {
  return (dispatch, getState) => {
    const ownUserId = getState().session.user?.id;
    for (const queryArguments of selectCachedArgsForQuery(getState(), 'getSurvivorBoard')) {
      dispatch(
        updateQueryData('getSurvivorBoard', queryArguments, ({ board }) => {
          const entry = board?.id === contestId && board.entries.find(({ userId }) => userId === ownUserId);
          if (!entry || entry.picks.some(pick => pick.week === week && pick.choice === choice)) return;
          const otherPicks = entry.picks.filter(pick => pick.week !== week);
          entry.picks = sortBy(
            [...otherPicks, { week, choice, result: 'pending', isLocked: false }],
            ['week'],
          );
        }),
      );
    }
  };
}

function cachePredictionPick({ questionId, choice }: PredictionPickRequest): AppThunk {
  return (dispatch, getState) => {
    for (const queryArguments of selectCachedArgsForQuery(getState(), 'getPredictionsBoard')) {
      dispatch(
        updateQueryData('getPredictionsBoard', queryArguments, ({ board }) => {
          const prediction = board?.predictions.find(candidate => candidate.questionId === questionId);
          if (prediction) prediction.ownChoice = choice;
        }),
      );
    }
  };
}

export const PICK_SENDER: WriteSender<QueuedPick> = {
  kind: 'pick',
  sendWrite:
    ({ leagueId, payload: { contestId, pick } }) =>
    async dispatch => {
      await dispatch(
        pickemApi.endpoints.submitPick.initiate({ leagueId, contestId, pick }, { track: false }),
      ).unwrap();
      // A board that was requested before the pick was stored would overwrite it in the cache.
      await Promise.all(dispatch(getRunningQueriesThunk()));
      if ('gameId' in pick) dispatch(cacheWeeklyPick(contestId, pick));
      else if ('week' in pick) dispatch(cacheSurvivorPick(contestId, pick));
      else dispatch(cachePredictionPick(pick));
    },
};

export const PICKEM_SENDERS: WriteSender<unknown>[] = [PICK_SENDER];
