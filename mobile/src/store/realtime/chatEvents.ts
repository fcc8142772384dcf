import { CHAT_MESSAGE, CHAT_REACTION, CHAT_READ, CHAT_REMOVAL, CHAT_TYPING } from '@rafters/contracts/chat';
import { chatApi } from '../api/chatApi';
import { receiveMessage, receiveReaction, receiveReadReceipt } from '../chat/chatCache';
import { TYPING_REPORT_INTERVAL_MS } from '../chat/chatReports';
import { typingStarted, typingStopped } from '../slices/typingSlice';
import type { AppThunk } from '../types';

const TYPING_TIMEOUT_MS = TYPING_REPORT_INTERVAL_MS + 2000;

export function subscribeToChatEvents(): AppThunk {
  return (dispatch, _getState, { socket }) => {
    const typingTimers = new Map<string, ReturnType<typeof setTimeout>>();

    socket.subscribeToEvent(CHAT_MESSAGE, message => {
      dispatch(typingStopped({ leagueId: message.leagueId, userId: message.senderId }));
      dispatch(receiveMessage(message));
    });
    socket.subscribeToEvent(CHAT_REMOVAL, message => dispatch(receiveMessage(message)));
    socket.subscribeToEvent(CHAT_REACTION, change => dispatch(receiveReaction(change)));
    socket.subscribeToEvent(CHAT_READ, receipt => dispatch(receiveReadReceipt(receipt)));
    socket.subscribeToEvent(CHAT_TYPING, typist => {
      const timerKey = `${typist.leagueId}:${typist.userId}`;
      clearTimeout(typingTimers.get(timerKey));
      typingTimers.set(
        timerKey,
        setTimeout(() => dispatch(typingStopped(typist)), TYPING_TIMEOUT_MS),
      );
      dispatch(typingStarted(typist));
    });

    // A chat that loaded before the app's first connection may have missed a message. Later gaps refetch everything.
    socket.watchConnections(hadGap => {
      if (!hadGap) dispatch(chatApi.util.invalidateTags(['Chat']));
    });
  };
}
