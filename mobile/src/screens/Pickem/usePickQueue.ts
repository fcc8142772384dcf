import type { Contest } from '@rafters/contracts/contests';
import type { PickRequest } from '@rafters/contracts/picks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PICK_SENDER } from '../../store/queue/pickemSenders';
import { discardWrite, enqueueWrite, useQueuedWrites } from '../../store/queue/queue';
import { selectIsOffline } from '../../store/slices/networkSlice';
import type { StatusText } from './pickStatus';

/** A game's id, a survivor week or a question's id. */
type PickKey = string | number;

export interface PickQueue {
  /** The latest choice for each key that the server has not stored yet. */
  unsentChoices: Map<PickKey, string>;
  unsentStatus: StatusText;
  submitPick(pick: PickRequest, label: string): void;
}

function getPickKey(pick: PickRequest): PickKey {
  if ('gameId' in pick) return pick.gameId;
  return 'week' in pick ? pick.week : pick.questionId;
}

export function usePickQueue({ id: contestId, leagueId }: Contest): PickQueue {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const writes = useQueuedWrites(PICK_SENDER, leagueId).filter(
    write => write.payload.contestId === contestId,
  );
  const unsentPicks = writes.filter(write => !write.refusal).map(write => write.payload.pick);

  return {
    unsentChoices: new Map(unsentPicks.map(pick => [getPickKey(pick), pick.choice])),
    unsentStatus: isOffline
      ? { text: 'Not sent yet', color: 'highlightText' }
      : { text: 'Sending…', color: 'foregroundSecondary' },
    submitPick(pick, label) {
      // Refusals are shown above the board, so the user has seen them by the next pick.
      for (const write of writes) if (write.refusal) void dispatch(discardWrite(write.clientId));
      void dispatch(enqueueWrite(PICK_SENDER, leagueId, { contestId, pick, label }));
    },
  };
}
