import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { AppText } from '../Text/AppText';

export interface Stat {
  label: string;
  value: string;
  color?: ColorToken;
}

/** Equal columns, each a large figure over a label. */
export function StatColumns({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View className="flex-row">
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} className="flex-1 items-center">
          <AppText variant="figureLarge" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="label" color="foregroundSecondary" className="text-center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
