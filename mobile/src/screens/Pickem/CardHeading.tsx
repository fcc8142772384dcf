import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/Text/AppText';
import type { StatusText } from './pickStatus';

export function CardHeading({ label, status }: { label: string; status: StatusText }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <AppText variant="label" color="foregroundMuted" numberOfLines={1} className="flex-1">
        {label}
      </AppText>
      <AppText variant="captionStrong" color={status.color} aria-live="polite">
        {status.text}
      </AppText>
    </View>
  );
}
