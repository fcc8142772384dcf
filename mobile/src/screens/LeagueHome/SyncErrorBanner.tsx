import type { League } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LeagueSyncBanner } from '../Linking/LeagueSyncBanner';

export function SyncErrorBanner({ league }: { league: League }): ReactElement | null {
  if (league.syncError === null) return null;
  return (
    <View className="px-4 pt-3">
      <LeagueSyncBanner league={league} />
    </View>
  );
}
