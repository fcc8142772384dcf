import { uniq } from 'es-toolkit';
import { toApiFailure, type ApiFailure } from '../../services/apiFailure';
import type { Unsubscribe } from '../../services/deviceServices';
import { refusalChanged, writeRemoved, type QueuedWrite } from '../slices/queueSlice';
import type { AppThunk, RootState } from '../types';
import { changeQueue, persistQueue } from './queue';
import { WRITE_SENDERS } from './writeSenders';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface ScheduledRetry {
  timer: ReturnType<typeof setTimeout>;
  isRateLimited: boolean;
}

/** Any other failure may succeed later with the same request. */
function isRefusal({ status }: ApiFailure): boolean {
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

function getRetryDelayMs({ retryAfterSeconds }: ApiFailure, failureCount: number): number {
  return retryAfterSeconds
    ? retryAfterSeconds * 1000
    : Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

function selectSendableWrites({ session, network, queue }: RootState): QueuedWrite[] {
  return session.token && network.isConnected ? queue.filter(write => !write.refusal) : [];
}

/** Resolves with the failure if `write` has to be sent again, and with null if it was accepted or refused. */
function deliverWrite(write: QueuedWrite): AppThunk<Promise<ApiFailure | null>> {
  return async dispatch => {
    const { clientId, kind } = write;
    try {
      const sender = WRITE_SENDERS.find(candidate => candidate.kind === kind);
      if (!sender) throw new Error(`No WriteSender has the kind "${kind}"`);
      await dispatch(persistQueue());
      await dispatch(sender.sendWrite(write));
      await dispatch(changeQueue(writeRemoved(clientId)));
    } catch (error) {
      const failure = toApiFailure(error);
      if (!isRefusal(failure)) return failure;
      await dispatch(
        changeQueue(refusalChanged({ clientId, refusal: { code: failure.code, message: failure.message } })),
      );
    }
    return null;
  };
}

/** Sends queued writes whenever it is possible, in order within each league. Returns the function that stops it. */
export function startQueueSending(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { socket, watchState }) => {
    const sendingLeagueIds = new Set<string>();
    const retriesByLeagueId = new Map<string, ScheduledRetry>();
    let isStopped = false;

    function findNextWrite(leagueId: string): QueuedWrite | undefined {
      return isStopped
        ? undefined
        : selectSendableWrites(getState()).find(write => write.leagueId === leagueId);
    }

    async function sendLeagueWrites(leagueId: string, failureCount = 0): Promise<void> {
      clearTimeout(retriesByLeagueId.get(leagueId)?.timer);
      retriesByLeagueId.delete(leagueId);
      const write = findNextWrite(leagueId);
      if (!write) return;

      sendingLeagueIds.add(leagueId);
      const failure = await dispatch(deliverWrite(write));
      sendingLeagueIds.delete(leagueId);
      if (!failure || isStopped) return sendLeagueWrites(leagueId);

      const timer = setTimeout(
        () => sendLeagueWrites(leagueId, failureCount + 1),
        getRetryDelayMs(failure, failureCount),
      );
      retriesByLeagueId.set(leagueId, { timer, isRateLimited: failure.status === 429 });
    }

    function sendAllWrites(): void {
      for (const leagueId of uniq(selectSendableWrites(getState()).map(write => write.leagueId))) {
        if (!sendingLeagueIds.has(leagueId) && !retriesByLeagueId.get(leagueId)?.isRateLimited)
          void sendLeagueWrites(leagueId);
      }
    }

    socket.watchConnections(sendAllWrites);
    const unsubscribe = watchState(state => selectSendableWrites(state).length, sendAllWrites);
    return () => {
      isStopped = true;
      unsubscribe();
      retriesByLeagueId.forEach(retry => clearTimeout(retry.timer));
    };
  };
}
