import { MAX_SEASON_COUNT } from '@rafters/contracts/linking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Glow } from '../../components/Artwork/Glow';
import { AppText } from '../../components/Text/AppText';
import { useColors } from '../../theme/ThemeScope';

export function NoLeagues(): ReactElement {
  const colors = useColors();
  return (
    <View className="grow items-center justify-center">
      <View aria-hidden className="w-full items-center pb-7 pt-12">
        <Glow centerX={0.5} centerY={0.5} radiusX={0.5} radiusY={0.5} opacity={0.3} />
        <Svg width={250} height={150} viewBox="0 0 250 150">
          <Rect width={250} height={5} rx={2.5} fill={colors.highlight} />
          <Path
            d="M8 9h60v80l-30 20L8 89zM182 9h60v80l-30 20-30-20z"
            fill="none"
            stroke={colors.outlineEmphasis}
            strokeWidth={2}
            strokeDasharray="5 5"
          />
          <Path
            d="M82 9h86v108l-43 29-43-29z"
            fill={colors.primaryTint}
            stroke={colors.primary}
            strokeWidth={2}
          />
          <Path
            d="M125 52v32M109 68h32"
            stroke={colors.highlightText}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <AppText role="heading" variant="title" className="text-center">
        Link your first league
      </AppText>
      <AppText color="foregroundSecondary" className="px-4 pb-12 pt-2 text-center">
        {`Bring in up to ${MAX_SEASON_COUNT} seasons from Sleeper, ESPN or MyFantasyLeague. We'll hang the banners.`}
      </AppText>
    </View>
  );
}
