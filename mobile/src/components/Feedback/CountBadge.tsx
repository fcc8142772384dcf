import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../Text/AppText';

const MAX_COUNT = 99;

/** An unread count on the top right corner of its parent. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="absolute -right-1 -top-1 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-primary px-1">
      <AppText variant="small" color="onPrimary" allowFontScaling={false} aria-label={`${count} unread`}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}
