import type { League } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Banner } from '../../components/Feedback/Banner';
import { useStartSyncMutation } from '../../store/api/leaguesApi';
import { useResultToast } from '../../store/useResultToast';

export function SyncErrorBanner({ league }: { league: League }): ReactElement | null {
  const showResult = useResultToast();
  const [startSync, sync] = useStartSyncMutation();
  if (league.syncState !== 'error' || league.syncError === null) return null;

  return (
    <View className="px-4 pt-3">
      <Banner tone="negative" message={league.syncError}>
        {league.role === 'commissioner' && (
          <Button
            size="small"
            label="Retry"
            isLoading={sync.isLoading}
            onPress={() => showResult(startSync({ leagueId: league.id }))}
          />
        )}
      </Banner>
    </View>
  );
}
