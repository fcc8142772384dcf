import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from './useSvgId';

interface GradientFillProps {
  colors: readonly [string, string];
  opacities?: readonly [number, number];
}

/** Fills its parent from the top left to the bottom right. */
export function GradientFill({ colors, opacities = [1, 1] }: GradientFillProps): ReactElement {
  const id = useSvgId();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors[0]} stopOpacity={opacities[0]} />
            <Stop offset="0.85" stopColor={colors[1]} stopOpacity={opacities[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
