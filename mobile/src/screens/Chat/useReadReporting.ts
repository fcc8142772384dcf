import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCachedChatStatus } from '../../store/api/chatApi';
import { reportRead } from '../../store/chat/chatReports';
import { useAppDispatch, useViewerId } from '../../store/hooks';

/** Marks the chat as read up to `newestSequence`, while that message is visible and no other screen covers it. */
export function useReadReporting(leagueId: string, newestSequence: number, isNewestVisible: boolean): void {
  const dispatch = useAppDispatch();
  const userId = useViewerId();
  const isFocused = useIsFocused();
  const readSequence = useCachedChatStatus(leagueId)?.readSequences[userId] ?? 0;
  const needsReport = isFocused && isNewestVisible && readSequence < newestSequence;

  useEffect(() => {
    if (needsReport) dispatch(reportRead({ leagueId, userId, sequence: newestSequence }));
  }, [dispatch, needsReport, leagueId, userId, newestSequence]);
}
