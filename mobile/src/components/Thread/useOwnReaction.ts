import type { League } from '@rafters/contracts/leagues';
import type { Reaction, ReactionEmoji } from '@rafters/contracts/threads';
import { feedApi } from '../../store/api/feedApi';
import { applyOptimisticChange } from '../../store/api/feedCache';
import { useAppDispatch, useViewerId } from '../../store/hooks';

/** A post, trade, comment or message, with its reactions. */
export interface ReactionTarget {
  league: League;
  targetId: string;
  reactions: Reaction[];
  /** Saves the reaction to a target outside the feed. */
  saveReaction?: (emoji: ReactionEmoji | null) => void;
}

interface OwnReaction {
  ownEmoji: ReactionEmoji | null;
  /** Replaces the viewer's reaction, or removes it if it already is `emoji`. */
  toggleReaction(emoji: ReactionEmoji): void;
}

export function useOwnReaction({ league, targetId, reactions, saveReaction }: ReactionTarget): OwnReaction {
  const dispatch = useAppDispatch();
  const userId = useViewerId();
  const ownEmoji = reactions.find(reaction => reaction.userId === userId)?.emoji ?? null;

  function saveFeedReaction(emoji: ReactionEmoji | null): void {
    if (!userId) return;
    const request = dispatch(
      feedApi.endpoints.setReaction.initiate({ leagueId: league.id, targetId, emoji }, { track: false }),
    );
    const change = { type: 'reaction', targetId, userId, emoji } as const;
    void dispatch(
      applyOptimisticChange(league.id, request, { change, rollback: { ...change, emoji: ownEmoji } }),
    );
  }

  const saveEmoji = saveReaction ?? saveFeedReaction;
  return { ownEmoji, toggleReaction: emoji => saveEmoji(emoji === ownEmoji ? null : emoji) };
}
