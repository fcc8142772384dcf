import type { MessagePayload } from '../queue/chatSenders';
import { discardWrite } from '../queue/queue';
import { draftChanged, selectDraft } from '../slices/draftsSlice';
import type { QueuedWrite } from '../slices/queueSlice';
import type { AppThunk } from '../types';

export function getChatDraftKey(leagueId: string): string {
  return `chat:${leagueId}`;
}

/** Moves a refused message back to the composer, above any text that is already there. */
export function moveMessageToDraft({
  leagueId,
  clientId,
  payload,
  image,
}: QueuedWrite<MessagePayload>): AppThunk {
  return (dispatch, getState) => {
    const draftKey = getChatDraftKey(leagueId);
    const draft = selectDraft(getState(), draftKey);
    dispatch(
      draftChanged({ draftKey, text: `${payload.body}\n${draft.text}`.trim(), image: draft.image ?? image }),
    );
    void dispatch(discardWrite(clientId));
  };
}
