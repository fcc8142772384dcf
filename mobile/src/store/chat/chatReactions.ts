import type { Message } from '@rafters/contracts/chat';
import type { ReactionEmoji } from '@rafters/contracts/threads';
import { getErrorMessage } from '../../services/apiFailure';
import { chatApi } from '../api/chatApi';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../types';
import { receiveReaction } from './chatCache';

/** Shows the viewer's reaction at once, and takes it back with a toast if the request fails. */
export function reactToMessage(
  { leagueId, id: messageId, reactions }: Message,
  emoji: ReactionEmoji | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = getState().session.user?.id;
    if (!userId) return;
    dispatch(receiveReaction({ leagueId, messageId, userId, emoji }));

    const { error } = await dispatch(
      chatApi.endpoints.setMessageReaction.initiate({ leagueId, messageId, emoji }, { track: false }),
    );
    const errorMessage = getErrorMessage(error);
    if (!errorMessage) return;
    const previousEmoji = reactions.find(reaction => reaction.userId === userId)?.emoji ?? null;
    dispatch(receiveReaction({ leagueId, messageId, userId, emoji: previousEmoji }));
    dispatch(toastShown({ tone: 'negative', message: errorMessage }));
  };
}
