import type { League } from '@rafters/contracts/leagues';
import { range } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/Text/AppText';
import { useBlockedUserIds } from '../../store/api/moderationApi';
import { useAppSelector } from '../../store/hooks';
import { getMemberIdentity } from '../../utils/members';
import { describeTypists } from './chatText';

const DOT_COUNT = 3;
const PULSE_DURATION_MS = 450;

function PulsingDot({ delayMs }: { delayMs: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: PULSE_DURATION_MS }), -1, true)));
    return () => cancelAnimation(opacity);
  }, [opacity, delayMs]);

  return (
    <Animated.View style={{ opacity }}>
      <View className="h-[7px] w-[7px] rounded-full bg-primaryText" />
    </Animated.View>
  );
}

/** It keeps its height while nobody types, so that the messages do not jump. */
export function TypingIndicator({ league }: { league: League }): ReactElement {
  const blockedUserIds = useBlockedUserIds();
  const names = (useAppSelector(state => state.typing[league.id]) ?? [])
    .filter(userId => !blockedUserIds.has(userId))
    .map(userId => getMemberIdentity(league, userId).name);

  return (
    <View className="h-6 flex-row items-center gap-[3px] px-4 pt-1">
      {names.length > 0 && (
        <>
          {range(DOT_COUNT).map(index => (
            <PulsingDot key={index} delayMs={(index * PULSE_DURATION_MS) / DOT_COUNT} />
          ))}
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={1} className="flex-1 pl-1.5">
            {describeTypists(names)}
          </AppText>
        </>
      )}
    </View>
  );
}
