import type { ReactElement } from 'react';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { DARK_COLORS } from '../../theme/colors';
import { FONT_FAMILIES } from '../../theme/fonts';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect x={6} y={4} width={52} height={5} rx={2.5} fill={DARK_COLORS.highlight} />
      <Path d="M13 11h38v36L32 61 13 47z" fill={DARK_COLORS.primary} />
      <Path d="M17 11v34l15 11 15-11V11" fill="none" stroke={DARK_COLORS.highlight} strokeWidth={1.5} />
      <Text
        x={32}
        y={42}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.figure}
        fontSize={32}
        fill={DARK_COLORS.onPrimary}
      >
        R
      </Text>
    </Svg>
  );
}
