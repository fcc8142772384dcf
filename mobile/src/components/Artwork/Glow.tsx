import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import type { ColorToken } from '../../theme/colors';
import { useColors, useScheme } from '../../theme/ThemeScope';
import { useSvgId } from './useSvgId';

const LIGHT_THEME_STRENGTH = 0.4;

/** Positions and radii are fractions of the parent's size. */
interface GlowProps {
  centerX: number;
  centerY: number;
  radiusX: number;
  radiusY: number;
  opacity: number;
  color?: ColorToken;
}

export function Glow({
  centerX,
  centerY,
  radiusX,
  radiusY,
  opacity,
  color = 'primary',
}: GlowProps): ReactElement {
  const id = useSvgId();
  const stopColor = useColors()[color];
  const strength = useScheme() === 'light' ? LIGHT_THEME_STRENGTH : 1;
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset="0" stopColor={stopColor} stopOpacity={opacity * strength} />
            <Stop offset="1" stopColor={stopColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse
          cx={centerX * 100}
          cy={centerY * 100}
          rx={radiusX * 100}
          ry={radiusY * 100}
          fill={`url(#${id})`}
        />
      </Svg>
    </View>
  );
}
