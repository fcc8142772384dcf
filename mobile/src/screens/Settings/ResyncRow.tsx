import type { League } from '@rafters/contracts/leagues';
import { SYNC_COOLDOWN_MINUTES } from '@rafters/contracts/sync';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Spinner } from '../../components/Feedback/Spinner';
import { SettingsRow } from '../../components/Layout/SettingsRow';
import { useStartSyncMutation } from '../../store/api/leaguesApi';
import { useResultToast } from '../../store/useResultToast';
import { useNow } from '../../utils/useNow';

/** It stays pressable during the cooldown, because the server's clock decides. */
export function ResyncRow({ league }: { league: League }): ReactElement {
  const showResult = useResultToast();
  const [startSync, sync] = useStartSyncMutation();
  const remainingMinutes = differenceInMinutes(league.syncAvailableAt, useNow(5000), {
    roundingMethod: 'ceil',
  });

  if (sync.isLoading || league.syncState === 'syncing') {
    return (
      <SettingsRow icon={RefreshCw} label="Re-sync" detail="Syncing…">
        <Spinner />
      </SettingsRow>
    );
  }
  return (
    <SettingsRow
      icon={RefreshCw}
      label="Re-sync"
      detail={
        remainingMinutes > 0
          ? `Available in ${Math.min(remainingMinutes, SYNC_COOLDOWN_MINUTES)} min`
          : undefined
      }
      onPress={() => showResult(startSync({ leagueId: league.id }), 'Syncing your league.')}
    />
  );
}
