import { messageBodySchema } from '@rafters/contracts/chat';
import { useRef, type ReactElement } from 'react';
import { Composer } from '../../components/Composer/Composer';
import { getChatDraftKey } from '../../store/chat/chatDraft';
import { reportTyping, TYPING_REPORT_INTERVAL_MS } from '../../store/chat/chatReports';
import { useAppDispatch } from '../../store/hooks';
import { MESSAGE_SENDER } from '../../store/queue/chatSenders';
import { enqueueWrite } from '../../store/queue/queue';
import type { Draft } from '../../store/slices/draftsSlice';

export function ChatComposer({ leagueId }: { leagueId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const typingReportedAt = useRef(0);

  function handleTextChange(text: string): void {
    if (!text || Date.now() - typingReportedAt.current < TYPING_REPORT_INTERVAL_MS) return;
    typingReportedAt.current = Date.now();
    dispatch(reportTyping(leagueId));
  }

  function sendMessage({ text, image }: Draft): void {
    typingReportedAt.current = 0;
    void dispatch(enqueueWrite(MESSAGE_SENDER, leagueId, { body: text, trade: null }, image));
  }

  return (
    <Composer
      allowsImage
      draftKey={getChatDraftKey(leagueId)}
      label="Message the league"
      textSchema={messageBodySchema}
      onChangeText={handleTextChange}
      onSend={sendMessage}
    />
  );
}
