import type { LeagueCard } from '@rafters/contracts/leagues';
import { CREDENTIALS_EXPIRED } from '@rafters/contracts/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Banner } from '../../components/Feedback/Banner';
import { useStartSyncMutation } from '../../store/api/leaguesApi';
import { useResultToast } from '../../store/useResultToast';

/** A league's sync error with its remedy, for League Home and the league's card. */
export function LeagueSyncBanner({ league }: { league: LeagueCard }): ReactElement | null {
  const navigation = useNavigation();
  const showResult = useResultToast();
  const [startSync, sync] = useStartSyncMutation();
  const { id: leagueId, platform, role, syncError } = league;
  if (syncError === null || role === 'guest') return null;
  const isExpired = league.syncErrorCode === CREDENTIALS_EXPIRED;

  return (
    <Banner tone="negative" message={syncError}>
      {isExpired && (
        <Button
          size="small"
          label="Reconnect"
          onPress={() => navigation.navigate('Reconnect', { leagueId, platform })}
        />
      )}
      {!isExpired && role === 'commissioner' && (
        <Button
          size="small"
          label="Retry"
          isLoading={sync.isLoading}
          onPress={() => showResult(startSync({ leagueId }))}
        />
      )}
    </Banner>
  );
}
