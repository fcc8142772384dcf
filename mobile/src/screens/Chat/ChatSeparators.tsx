import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/Text/AppText';
import { useNow } from '../../utils/useNow';
import { describeDay } from './chatText';

export function DaySeparator({ time }: { time: string }): ReactElement {
  const now = useNow();
  return (
    <AppText role="heading" variant="label" color="foregroundMuted" className="pb-1 pt-5 text-center">
      {describeDay(time, now)}
    </AppText>
  );
}

export function UnreadSeparator(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pt-4">
      <View className="h-px flex-1 bg-highlightOutline" />
      <AppText role="heading" variant="label" color="highlightText">
        New messages
      </AppText>
      <View className="h-px flex-1 bg-highlightOutline" />
    </View>
  );
}
