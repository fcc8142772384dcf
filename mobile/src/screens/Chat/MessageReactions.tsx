import type { Message } from '@rafters/contracts/chat';
import type { League } from '@rafters/contracts/leagues';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/Text/AppText';
import { ReactionChips } from '../../components/Thread/ReactionChips';
import { ReactionPicker } from '../../components/Thread/ReactionPicker';
import type { ReactionTarget } from '../../components/Thread/useOwnReaction';
import { reactToMessage } from '../../store/chat/chatReactions';
import { useAppDispatch } from '../../store/hooks';

interface MessageProps {
  league: League;
  message: Message;
}

function useReactionTarget({ league, message }: MessageProps): ReactionTarget {
  const dispatch = useAppDispatch();
  return {
    league,
    targetId: message.id,
    reactions: message.reactions,
    saveReaction: emoji => void dispatch(reactToMessage(message, emoji)),
  };
}

export function MessageReactionChips({ isOwn, ...props }: MessageProps & { isOwn: boolean }): ReactElement {
  const target = useReactionTarget(props);
  // The negative margins take back the space that a chip's touch target adds around it.
  return (
    <View className={clsx('-my-1.5 -mr-1.5 flex-row flex-wrap pl-10', isOwn && 'justify-end')}>
      <ReactionChips {...target} />
    </View>
  );
}

/** The top of a message's long-press menu. */
export function MessageReactionPicker({
  onPick,
  ...props
}: MessageProps & { onPick: () => void }): ReactElement {
  const target = useReactionTarget(props);
  return (
    <>
      {props.message.body ? (
        <AppText selectable color="foregroundSecondary" numberOfLines={4}>
          {props.message.body}
        </AppText>
      ) : null}
      <ReactionPicker {...target} onPick={onPick} />
    </>
  );
}
