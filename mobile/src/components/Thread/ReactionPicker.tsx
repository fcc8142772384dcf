import { REACTION_EMOJIS, type ReactionEmoji } from '@rafters/contracts/threads';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../Button/Touchable';
import { AppText } from '../Text/AppText';
import { REACTION_NAMES } from './reactionGroups';
import { useOwnReaction, type ReactionTarget } from './useOwnReaction';

export function ReactionPicker({ onPick, ...target }: ReactionTarget & { onPick: () => void }): ReactElement {
  const { ownEmoji, toggleReaction } = useOwnReaction(target);

  function pickEmoji(emoji: ReactionEmoji): void {
    toggleReaction(emoji);
    onPick();
  }

  return (
    <View className="my-1 flex-row self-start rounded-full border border-outlineEmphasis bg-cardRaised p-0.5">
      {REACTION_EMOJIS.map(emoji => (
        <Touchable
          key={emoji}
          aria-label={`React with ${REACTION_NAMES[emoji]}`}
          aria-selected={emoji === ownEmoji}
          haptic={emoji === ownEmoji ? 'removal' : 'impact'}
          onPress={() => pickEmoji(emoji)}
          className={clsx(
            'h-11 w-11 items-center justify-center rounded-full',
            emoji === ownEmoji ? 'bg-outlineEmphasis' : 'bg-transparent',
          )}
        >
          <AppText variant="title" allowFontScaling={false}>
            {emoji}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
