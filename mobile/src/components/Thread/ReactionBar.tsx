import { useRecyclingState } from '@shopify/flash-list';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Text/Icon';
import { ReactionChip, ReactionChips } from './ReactionChips';
import { ReactionPicker } from './ReactionPicker';
import type { ReactionTarget } from './useOwnReaction';

/** The reactions under a post or a trade. `children` are shown on the right. */
export function ReactionBar({ children, ...target }: ReactionTarget & { children: ReactNode }): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useRecyclingState(false, [target.targetId]);
  return (
    <View>
      <View className="flex-row items-start">
        <View className="flex-1 flex-row flex-wrap">
          <ReactionChips {...target} />
          <ReactionChip
            aria-label="Add a reaction"
            isSelected={isPickerOpen}
            haptic="selection"
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          >
            <Icon icon={SmilePlus} size={17} color="foregroundSecondary" />
          </ReactionChip>
        </View>
        <View className="min-h-11 justify-center">{children}</View>
      </View>
      {isPickerOpen && <ReactionPicker {...target} onPick={() => setIsPickerOpen(false)} />}
    </View>
  );
}
