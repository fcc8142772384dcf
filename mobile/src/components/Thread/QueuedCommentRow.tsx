import type { League } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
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

export function QueuedCommentRow({
  league,
  write,
}: {
  league: League;
  write: QueuedWrite<CommentPayload>;
}): ReactElement {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(state => state.session.user?.id ?? null);
  return (
    <CommentLayout league={league} authorId={userId} createdAt={write.createdAt}>
      <AppText color="foregroundSecondary" className="pb-1">
        {write.payload.body}
      </AppText>
      <QueuedWriteStatus write={write} onEdit={() => dispatch(moveToComposer(write))} />
    </CommentLayout>
  );
}
