import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { DARK_COLORS } from '../../theme/colors';
import { getManagerColor } from '../../theme/managerColors';
import { AppText } from '../Text/AppText';

const DESIGN_WIDTH = 108;
const DESIGN_HEIGHT = 168;
const CLOTH_PATH = 'M5 7h98v126l-49 33-49-33z';
const STAR_PATH = 'm54 126 2.6 5.6 6 .7-4.5 4.2 1.2 6-5.3-3-5.3 3 1.2-6-4.5-4.2 6-.7z';

interface ChampionBannerProps {
  year: number;
  teamName: string;
  colorIndex: number;
  width?: number;
}

export function ChampionBanner({
  year,
  teamName,
  colorIndex,
  width = DESIGN_WIDTH,
}: ChampionBannerProps): ReactElement {
  const scale = width / DESIGN_WIDTH;
  const height = DESIGN_HEIGHT * scale;
  const getTextStyle = (fontSize: number): TextStyle => ({
    fontSize: fontSize * scale,
    lineHeight: fontSize * scale * 1.15,
  });
  const textProps = {
    variant: 'figure',
    allowFontScaling: false,
    className: 'text-center uppercase',
  } as const;

  return (
    <View accessible role="img" aria-label={`${year} champion: ${teamName}`} style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 ${DESIGN_WIDTH} ${DESIGN_HEIGHT}`}>
        <Rect width={DESIGN_WIDTH} height={5} rx={2.5} fill={DARK_COLORS.highlight} />
        <Path d={CLOTH_PATH} fill={getManagerColor(colorIndex)} />
        <Path d={CLOTH_PATH} fill={DARK_COLORS.background} opacity={0.42} />
        <Path d="M11 7v123l43 29 43-29V7" fill="none" stroke={DARK_COLORS.highlight} strokeWidth={1.2} />
        <Path d={STAR_PATH} fill={DARK_COLORS.highlight} />
      </Svg>
      <View className="absolute inset-0" style={{ paddingTop: 21 * scale, paddingHorizontal: 15 * scale }}>
        <AppText {...textProps} color="highlight" style={[getTextStyle(12), { letterSpacing: 1.8 * scale }]}>
          Champion
        </AppText>
        <AppText {...textProps} color="onPrimary" style={getTextStyle(38)}>
          {year}
        </AppText>
        <AppText {...textProps} color="onPrimary" numberOfLines={2} style={getTextStyle(15)}>
          {teamName}
        </AppText>
      </View>
    </View>
  );
}
