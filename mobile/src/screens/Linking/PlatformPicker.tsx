import { PLATFORM_NAMES, PLATFORMS, type Platform } from '@rafters/contracts/linking';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { RadioMark } from '../../components/Input/RadioMark';
import { AppText } from '../../components/Text/AppText';

const COLOR_INDEXES: Record<Platform, number> = { sleeper: 1, espn: 2, mfl: 5 };

export function PlatformPicker({
  value,
  onChange,
}: {
  value: Platform;
  onChange: (platform: Platform) => void;
}): ReactElement {
  return (
    <View role="radiogroup" className="flex-row gap-2">
      {PLATFORMS.map(platform => {
        const name = PLATFORM_NAMES[platform];
        const isChecked = platform === value;
        return (
          <Touchable
            key={platform}
            role="radio"
            aria-label={name}
            aria-checked={isChecked}
            haptic="selection"
            onPress={() => onChange(platform)}
            className={clsx(
              'shrink grow gap-2 rounded-control border p-2.5',
              isChecked ? 'border-primary bg-primaryTint' : 'border-outline bg-card',
            )}
          >
            <View className="flex-row items-center justify-between gap-1.5">
              <Avatar subject={{ name, avatarUrl: null, colorIndex: COLOR_INDEXES[platform] }} />
              <RadioMark isChecked={isChecked} />
            </View>
            <AppText variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
