import type { ImageSource } from '@rafters/contracts/images';
import { nanoid, type UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../hooks';
import { refusalChanged, writeQueued, writeRemoved, type QueuedWrite } from '../slices/queueSlice';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../types';
import { writeQueue } from './queueStorage';

/** Sends one kind of queued write. List it in `WRITE_SENDERS`. */
export interface WriteSender<Payload> {
  /** Stored with each write, so it never changes. */
  kind: string;
  /** Sends `write` and puts the result in the query cache. Rejects with an `ApiFailure`. It can run more than once. */
  sendWrite(write: QueuedWrite<Payload>): AppThunk<Promise<void>>;
}

export function persistQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { session, queue } = getState();
    if (!session.user) return;
    await writeQueue(services.storage, session.user.id, queue).catch(() =>
      dispatch(
        toastShown({
          tone: 'negative',
          message: "We couldn't save that on this phone. Keep Rafters open until it is sent.",
        }),
      ),
    );
  };
}

export function changeQueue(action: UnknownAction): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(action);
    return dispatch(persistQueue());
  };
}

/** Shows the write at once, stores it, and sends it after the league's earlier writes. */
export function enqueueWrite<Payload>(
  { kind }: WriteSender<Payload>,
  leagueId: string,
  payload: Payload,
  image: ImageSource | null = null,
): AppThunk<Promise<void>> {
  return changeQueue(
    writeQueued({
      clientId: nanoid(),
      leagueId,
      kind,
      payload,
      image,
      createdAt: new Date().toISOString(),
      refusal: null,
    }),
  );
}

export function retryWrite(clientId: string): AppThunk<Promise<void>> {
  return changeQueue(refusalChanged({ clientId, refusal: null }));
}

export function discardWrite(clientId: string): AppThunk<Promise<void>> {
  return changeQueue(writeRemoved(clientId));
}

/** Returns the league's pending and refused writes of one kind, oldest first. */
export function useQueuedWrites<Payload>(
  { kind }: WriteSender<Payload>,
  leagueId: string,
): QueuedWrite<Payload>[] {
  const writes = useAppSelector(
    state => state.queue.filter(write => write.kind === kind && write.leagueId === leagueId),
    shallowEqual,
  );
  return writes as QueuedWrite<Payload>[];
}
