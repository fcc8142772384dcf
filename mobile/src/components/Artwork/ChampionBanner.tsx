import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { DARK_COLORS, type ColorToken } from '../../theme/colors';
import { getColorIndexByName, getManagerColor } from '../../theme/managerColors';
import { useColors } from '../../theme/ThemeScope';
import { AppText } from '../Text/AppText';
import { useSvgId } from './useSvgId';

const DESIGN_WIDTH = 108;
const DESIGN_HEIGHT = 168;
const CLOTH_PATH = 'M5 7h98v126l-49 33-49-33z';
const STAR_PATH = 'm54 129 2.6 5.6 6 .7-4.5 4.2 1.2 6-5.3-3-5.3 3 1.2-6-4.5-4.2 6-.7z';
/** From left to right. The variation draws the folds of the cloth. */
const SHADE_OPACITIES = [0.58, 0.4, 0.5, 0.38, 0.48, 0.41, 0.6];
/** The font size at which one character would fill a line of the name. */
const NAME_LINE_CAPACITY = 160;

interface BannerLayoutProps {
  label: string;
  figure: string | number;
  name: string;
  labelColor: ColorToken;
  color: ColorToken;
  width: number;
  /** The SVG shapes of the cloth. */
  children: ReactNode;
}

/** Shrinks a long name so that its longest word fits one line, and the whole name three. */
function getNameFontSize(name: string): number {
  const lineLength = Math.max(name.length / 2, ...name.split(' ').map(word => word.length));
  return clamp(NAME_LINE_CAPACITY / lineLength, 10, 16);
}

function BannerLayout({
  label,
  figure,
  name,
  labelColor,
  color,
  width,
  children,
}: BannerLayoutProps): ReactElement {
  const scale = width / DESIGN_WIDTH;
  const height = DESIGN_HEIGHT * scale;
  const getTextStyle = (fontSize: number): TextStyle => ({
    fontSize: fontSize * scale,
    lineHeight: fontSize * scale * 1.1,
  });
  const textProps = {
    variant: 'figure',
    allowFontScaling: false,
    className: 'text-center uppercase',
  } as const;

  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 ${DESIGN_WIDTH} ${DESIGN_HEIGHT}`}>
        <Rect width={DESIGN_WIDTH} height={5} rx={2.5} fill={DARK_COLORS.highlight} />
        {children}
      </Svg>
      <View className="absolute inset-0" style={{ paddingTop: 21 * scale, paddingHorizontal: 14 * scale }}>
        <AppText {...textProps} color={labelColor} style={[getTextStyle(12), { letterSpacing: 1.8 * scale }]}>
          {label}
        </AppText>
        <AppText {...textProps} color={color} style={getTextStyle(38)}>
          {figure}
        </AppText>
        <View className="justify-center" style={{ height: 53 * scale }}>
          <AppText {...textProps} color={color} numberOfLines={3} style={getTextStyle(getNameFontSize(name))}>
            {name}
          </AppText>
        </View>
      </View>
    </View>
  );
}

interface ChampionBannerProps {
  year: number;
  teamName: string;
  /** Without it, the name decides the colour. */
  colorIndex?: number;
  width?: number;
}

export function ChampionBanner({
  year,
  teamName,
  colorIndex = getColorIndexByName(teamName),
  width = DESIGN_WIDTH,
}: ChampionBannerProps): ReactElement {
  const shadeId = useSvgId();
  return (
    <View accessible role="img" aria-label={`${year} champion: ${teamName}`}>
      <BannerLayout
        label="Champion"
        figure={year}
        name={teamName}
        labelColor="highlight"
        color="onPrimary"
        width={width}
      >
        <Defs>
          <LinearGradient id={shadeId} x1="0" y1="0" x2="1" y2="0">
            {SHADE_OPACITIES.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (SHADE_OPACITIES.length - 1)}
                stopColor={DARK_COLORS.background}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Path d={CLOTH_PATH} fill={getManagerColor(colorIndex)} />
        <Path d={CLOTH_PATH} fill={`url(#${shadeId})`} />
        <Path d="M11 7v123l43 29 43-29V7" fill="none" stroke={DARK_COLORS.highlight} strokeWidth={1.2} />
        <Path d={STAR_PATH} fill={DARK_COLORS.highlight} />
      </BannerLayout>
    </View>
  );
}

/** The outline of a banner that has no champion. */
export function EmptyBanner(
  props: Pick<BannerLayoutProps, 'label' | 'figure' | 'name' | 'width'>,
): ReactElement {
  const colors = useColors();
  return (
    <BannerLayout {...props} labelColor="primaryText" color="foregroundSecondary">
      <Path
        d={CLOTH_PATH}
        fill={colors.primaryTint}
        stroke={colors.outlineEmphasis}
        strokeWidth={1.2}
        strokeDasharray="5 4"
      />
      <Path d={STAR_PATH} fill="none" stroke={colors.primaryText} />
    </BannerLayout>
  );
}
