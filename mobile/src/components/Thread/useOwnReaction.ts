import type { League } from '@rafters/contracts/leagues';
import type { Reaction, ReactionEmoji } from '@rafters/contracts/threads';
import { feedApi } from '../../store/api/feedApi';
import { applyOptimisticChange } from '../../store/api/feedCache';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** A post, trade or comment, with its reactions. */
export interface ReactionTarget {
  league: League;
  targetId: string;
  reactions: Reaction[];
}

interface OwnReaction {
  ownEmoji: ReactionEmoji | null;
  /** Replaces the viewer's reaction, or removes it if it already is `emoji`. */
  toggleReaction(emoji: ReactionEmoji): void;
}

export function useOwnReaction({ league, targetId, reactions }: ReactionTarget): OwnReaction {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(state => state.session.user?.id);
  const ownEmoji = reactions.find(reaction => reaction.userId === userId)?.emoji ?? null;

  function toggleReaction(pressedEmoji: ReactionEmoji): void {
    if (!userId) return;
    const emoji = pressedEmoji === ownEmoji ? null : pressedEmoji;
    const request = dispatch(
      feedApi.endpoints.setReaction.initiate({ leagueId: league.id, targetId, emoji }, { track: false }),
    );
    const change = { type: 'reaction', targetId, userId, emoji } as const;
    void dispatch(
      applyOptimisticChange(league.id, request, { change, rollback: { ...change, emoji: ownEmoji } }),
    );
  }

  return { ownEmoji, toggleReaction };
}
