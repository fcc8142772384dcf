import { CHAT_READ_REPORT, CHAT_TYPING_REPORT, type ReadReceipt } from '@rafters/contracts/chat';
import { noop } from 'es-toolkit';
import type { AppThunk } from '../types';
import { receiveReadReceipt } from './chatCache';

/** A member who keeps typing reports it again after this long. */
export const TYPING_REPORT_INTERVAL_MS = 3000;

export function reportTyping(leagueId: string): AppThunk {
  return (_dispatch, _getState, { socket }) => {
    socket.emitEvent(CHAT_TYPING_REPORT, { leagueId }).catch(noop);
  };
}

/** Clears the badge at once. A lost report needs no retry: a reconnect refetches the status, and an open chat reports again. */
export function reportRead(receipt: ReadReceipt): AppThunk {
  return (dispatch, _getState, { socket }) => {
    const { leagueId, sequence } = receipt;
    dispatch(receiveReadReceipt(receipt));
    socket.emitEvent(CHAT_READ_REPORT, { leagueId, sequence }).catch(noop);
  };
}
