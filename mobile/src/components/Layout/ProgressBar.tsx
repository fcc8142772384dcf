import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme/ThemeScope';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The default is the highlight colour. */
  color?: string;
}

/** Decoration for a figure that is also shown as text. */
export function ProgressBar({ fraction, color }: ProgressBarProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-outline">
      <View
        className="h-full rounded-full"
        style={{ width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: color ?? colors.highlight }}
      />
    </View>
  );
}
