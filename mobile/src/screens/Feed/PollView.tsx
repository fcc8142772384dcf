import { isPollClosed, type Poll } from '@rafters/contracts/feed';
import type { League } from '@rafters/contracts/leagues';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { MemberChoicesSheet } from '../../components/Thread/MemberChoicesSheet';
import { feedApi } from '../../store/api/feedApi';
import { applyOptimisticChange } from '../../store/api/feedCache';
import { useAppDispatch, useViewerId } from '../../store/hooks';
import { useNow } from '../../utils/useNow';
import { PollOption } from './PollOption';
import { describePoll } from './pollText';

interface PollViewProps {
  league: League;
  postId: string;
  poll: Poll;
}

export function PollView({ league, postId, poll }: PollViewProps): ReactElement {
  const { options, votes } = poll;
  const dispatch = useAppDispatch();
  const now = useNow();
  const userId = useViewerId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ownIndex = votes.find(vote => vote.userId === userId)?.optionIndex ?? null;
  const choices = options.map((label, index) => ({
    label,
    userIds: votes.filter(vote => vote.optionIndex === index).map(vote => vote.userId),
  }));

  function castVote(optionIndex: number): void {
    if (!userId || optionIndex === ownIndex) return;
    const request = dispatch(
      feedApi.endpoints.castVote.initiate({ leagueId: league.id, postId, optionIndex }, { track: false }),
    );
    const change = { type: 'vote', postId, userId, optionIndex } as const;
    void dispatch(
      applyOptimisticChange(league.id, request, { change, rollback: { ...change, optionIndex: ownIndex } }),
    );
  }

  return (
    <View>
      <View role="radiogroup" className="gap-2">
        {choices.map(({ label, userIds }, index) => (
          <PollOption
            key={index}
            label={label}
            percentage={votes.length > 0 ? (100 * userIds.length) / votes.length : undefined}
            isChosen={index === ownIndex}
            onPress={isPollClosed(poll, now) ? undefined : () => castVote(index)}
          />
        ))}
      </View>
      <View className="-mb-3 min-h-9 flex-row items-center">
        <AppText variant="caption" color="foregroundSecondary" className="flex-1">
          {describePoll(poll, now)}
        </AppText>
        {votes.length > 0 && (
          <Touchable hitSlop={4} onPress={() => setIsSheetOpen(true)} className="min-h-9 justify-center pl-4">
            <AppText variant="captionStrong" color="primaryText">
              See votes
            </AppText>
          </Touchable>
        )}
      </View>
      <MemberChoicesSheet
        title="Votes"
        league={league}
        choices={choices}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
