import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { useColors } from '../../theme/ThemeScope';

export function Spinner({ color = 'primaryText' }: { color?: ColorToken }): ReactElement {
  return <ActivityIndicator color={useColors()[color]} />;
}
