import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable, type TouchableProps } from '../Button/Touchable';
import { AppText } from '../Text/AppText';
import { MemberChoicesSheet } from './MemberChoicesSheet';
import { groupReactions, REACTION_NAMES } from './reactionGroups';
import { useOwnReaction, type ReactionTarget } from './useOwnReaction';

export const LONG_PRESS_DELAY_MS = 250;

interface ReactionChipProps extends TouchableProps {
  isSelected: boolean;
  children: ReactNode;
}

export function ReactionChip({ isSelected, children, ...props }: ReactionChipProps): ReactElement {
  return (
    <Touchable aria-selected={isSelected} className="min-h-11 justify-center pr-1.5" {...props}>
      <View
        className={clsx(
          'min-h-[30px] min-w-10 flex-row items-center justify-center rounded-full border px-2.5',
          isSelected ? 'border-primary bg-primaryTint' : 'border-outlineEmphasis bg-transparent',
        )}
      >
        {children}
      </View>
    </Touchable>
  );
}

/** A chip for each emoji in use, for a wrapping row. A press toggles it, and a long press shows who reacted. */
export function ReactionChips(target: ReactionTarget): ReactElement {
  const { ownEmoji, toggleReaction } = useOwnReaction(target);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const groups = groupReactions(target.reactions);

  return (
    <>
      {groups.map(({ emoji, userIds }) => (
        <ReactionChip
          key={emoji}
          aria-label={`${REACTION_NAMES[emoji]}, ${userIds.length}`}
          isSelected={emoji === ownEmoji}
          haptic={emoji === ownEmoji ? 'removal' : 'impact'}
          onPress={() => toggleReaction(emoji)}
          onLongPress={() => setIsSheetOpen(true)}
          delayLongPress={LONG_PRESS_DELAY_MS}
        >
          <AppText variant="control" color={emoji === ownEmoji ? 'foreground' : 'foregroundSecondary'}>
            {emoji} {userIds.length}
          </AppText>
        </ReactionChip>
      ))}
      <MemberChoicesSheet
        title="Reactions"
        league={target.league}
        choices={groups.map(({ emoji, userIds }) => ({
          label: `${emoji}  ${REACTION_NAMES[emoji]}`,
          userIds,
        }))}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
