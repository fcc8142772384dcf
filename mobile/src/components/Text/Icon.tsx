import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { useColors } from '../../theme/ThemeScope';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`; the package's index adds every icon to the bundle. */
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

export function Icon({ icon: Glyph, size = 20, color = 'foreground' }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={useColors()[color]} />
    </View>
  );
}
