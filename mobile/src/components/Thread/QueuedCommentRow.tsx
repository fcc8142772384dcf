import type { League } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { useAppDispatch, useViewerId } from '../../store/hooks';
import type { CommentPayload } from '../../store/queue/feedSenders';
import { discardWrite } from '../../store/queue/queue';
import { draftChanged, selectDraft } from '../../store/slices/draftsSlice';
import type { QueuedWrite } from '../../store/slices/queueSlice';
import type { AppThunk } from '../../store/types';
import { QueuedWriteStatus } from '../Composer/QueuedWriteStatus';
import { AppText } from '../Text/AppText';
import { CommentLayout } from './CommentRow';

export function getCommentDraftKey(threadId: string): string {
  return `comment:${threadId}`;
}

/** Keeps what is already in the composer. */
function moveToComposer({ clientId, payload }: QueuedWrite<CommentPayload>): AppThunk {
  return (dispatch, getState) => {
    const draftKey = getCommentDraftKey(payload.threadId);
    const text = `${payload.body}\n${selectDraft(getState(), draftKey).text}`.trim();
    dispatch(draftChanged({ draftKey, text }));
    void dispatch(discardWrite(clientId));
  };
}

interface QueuedCommentRowProps {
  league: League;
  write: QueuedWrite<CommentPayload>;
  /** False if the thread has no composer to move the text to. */
  canEdit: boolean;
}

export function QueuedCommentRow({ league, write, canEdit }: QueuedCommentRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const userId = useViewerId();
  return (
    <CommentLayout league={league} authorId={userId} createdAt={write.createdAt}>
      <AppText selectable color="foregroundSecondary" className="pb-1">
        {write.payload.body}
      </AppText>
      <QueuedWriteStatus write={write} onEdit={canEdit ? () => dispatch(moveToComposer(write)) : undefined} />
    </CommentLayout>
  );
}
