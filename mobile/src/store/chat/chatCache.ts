import type { ChatStatus, Message, MessageReactionChange, ReadReceipt } from '@rafters/contracts/chat';
import { chatApi } from '../api/chatApi';
import { applyLiveUpdate } from '../realtime/applyLiveUpdate';
import { selectIsOffline } from '../slices/networkSlice';
import type { AppThunk } from '../types';
import { mergeMessage, mergeReaction, mergeReadReceipt, mergeUnreadMessage } from './chatMerging';

const { updateQueryData, invalidateTags } = chatApi.util;

function updateChatStatus(
  leagueId: string,
  mergeChange: (status: ChatStatus, viewerId: string) => void,
): AppThunk {
  return (dispatch, getState) => {
    const viewerId = getState().session.user?.id;
    if (!viewerId) return;
    dispatch(
      applyLiveUpdate(
        updateQueryData('getChatStatus', { leagueId }, status => mergeChange(status, viewerId)),
      ),
    );
  };
}

/** Sequences have no gaps, so a skipped one means that its event was lost. */
function refetchAfterGap({ leagueId, sequence }: Message): AppThunk {
  return (dispatch, getState) => {
    const selectMessages = chatApi.endpoints.listMessages.select({ leagueId });
    // `RootState` lacks the tag types that domains add.
    const { data } = selectMessages(getState() as Parameters<typeof selectMessages>[0]);
    const newestSequence = data?.pages[0]?.items[0]?.sequence ?? 0;
    if (data && sequence > newestSequence + 1) dispatch(invalidateTags([{ type: 'Chat', id: leagueId }]));
  };
}

/** Applies a new or removed message to the cache. */
export function receiveMessage(message: Message): AppThunk {
  return dispatch => {
    const { leagueId } = message;
    dispatch(refetchAfterGap(message));
    dispatch(
      applyLiveUpdate(
        updateQueryData('listMessages', { leagueId }, ({ pages }) => mergeMessage(pages, message)),
      ),
    );
    dispatch(updateChatStatus(leagueId, (status, viewerId) => mergeUnreadMessage(status, message, viewerId)));
  };
}

export function receiveReaction(change: MessageReactionChange): AppThunk {
  const { leagueId } = change;
  return applyLiveUpdate(
    updateQueryData('listMessages', { leagueId }, ({ pages }) => mergeReaction(pages, change)),
  );
}

export function receiveReadReceipt(receipt: ReadReceipt): AppThunk {
  return updateChatStatus(receipt.leagueId, (status, viewerId) =>
    mergeReadReceipt(status, receipt, viewerId),
  );
}

/** A refetch requests every cached page, so only the newest one is kept. Offline, all of them stay readable. */
export function dropOlderPages(leagueId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectIsOffline(getState())) return;
    dispatch(
      updateQueryData('listMessages', { leagueId }, ({ pages, pageParams }) => {
        pages.splice(1);
        pageParams.splice(1);
      }),
    );
  };
}
