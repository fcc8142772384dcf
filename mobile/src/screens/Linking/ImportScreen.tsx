import { PLATFORM_NAMES } from '@rafters/contracts/linking';
import { CREDENTIALS_EXPIRED, type ImportProgress } from '@rafters/contracts/sync';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Banner, ErrorBanner } from '../../components/Feedback/Banner';
import { QueryView } from '../../components/Feedback/QueryView';
import { ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { AppText } from '../../components/Text/AppText';
import { useStartSyncMutation } from '../../store/api/leaguesApi';
import { linkingApi, useGetImportProgressQuery } from '../../store/api/linkingApi';
import { formatCount } from '../../utils/formatNumber';
import { countImportedSeasons, ImportSummary } from './ImportSummary';
import { SeasonImportRow } from './SeasonImportRow';

const POLL_INTERVAL_MS = 700;
/** The finished list stays on screen this long before the next screen opens. */
const ADVANCE_DELAY_MS = 1200;

interface ImportScreenProps {
  title: string;
  leagueId: string;
  /** Limits the screen to the seasons before this year. */
  beforeYear?: number;
  /** Must keep its identity between renders. */
  onContinue(importedSeasonCount: number): void;
}

function RecoveryButton({ league, seasons }: ImportProgress): ReactElement {
  const navigation = useNavigation();
  const [startSync, sync] = useStartSyncMutation();
  const leagueId = league.id;
  const refusedSeason = seasons.find(season => season.needsSignIn);

  if (league.syncErrorCode === CREDENTIALS_EXPIRED)
    return (
      <Button
        label="Reconnect"
        onPress={() => navigation.navigate('Reconnect', { leagueId, platform: league.platform })}
      />
    );
  if (refusedSeason && league.syncState === 'idle') {
    const { platform, connectionId } = refusedSeason;
    return (
      <Button
        label={`Sign in to ${PLATFORM_NAMES[platform]}`}
        onPress={() => navigation.navigate('Reconnect', { leagueId, platform, connectionId })}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={sync.error} />
      <Button label="Try again" onPress={() => startSync({ leagueId })} isLoading={sync.isLoading} />
    </>
  );
}

function ImportFooter({
  onContinue,
  ...progress
}: ImportProgress & Pick<ImportScreenProps, 'onContinue'>): ReactElement {
  const { league, seasons } = progress;
  const importedSeasonCount = countImportedSeasons(seasons);
  const isComplete =
    league.syncState === 'idle' && importedSeasonCount > 0 && importedSeasonCount === seasons.length;

  useEffect(() => {
    if (!isComplete) return;
    const timer = setTimeout(() => onContinue(importedSeasonCount), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isComplete, onContinue, importedSeasonCount]);

  if (isComplete)
    return <Banner tone="positive" message={`${formatCount(importedSeasonCount, 'season')} imported`} />;
  if (league.syncState === 'syncing') {
    return (
      <AppText variant="caption" color="foregroundSecondary" className="text-center">
        You can leave. The import keeps going.
      </AppText>
    );
  }
  return (
    <>
      <RecoveryButton {...progress} />
      {importedSeasonCount > 0 && (
        <Button
          variant="secondary"
          label={`Continue with ${formatCount(importedSeasonCount, 'season')}`}
          onPress={() => onContinue(importedSeasonCount)}
        />
      )}
    </>
  );
}

/** The last step of linking a league and of adding earlier seasons. */
export function ImportScreen({
  title,
  leagueId,
  beforeYear = Infinity,
  onContinue,
}: ImportScreenProps): ReactElement {
  const progress = linkingApi.endpoints.getImportProgress.useQueryState({ leagueId }).currentData;
  const query = useGetImportProgressQuery(
    { leagueId },
    { pollingInterval: progress?.league.syncState === 'syncing' ? POLL_INTERVAL_MS : 0 },
  );
  const seasons = progress?.seasons.filter(season => season.year < beforeYear) ?? [];

  return (
    <Screen
      header={<Header title={title} subtitle="Step 3 of 3" />}
      footer={progress && <ImportFooter {...progress} seasons={seasons} onContinue={onContinue} />}
    >
      <QueryView query={query}>
        {({ league, secondsLeft }) => (
          <ScrollContent>
            <ImportSummary league={league} seasons={seasons} secondsLeft={secondsLeft} />
            {league.syncError !== null && <Banner tone="negative" message={league.syncError} />}
            {seasons.length > 0 && (
              <ListCard>
                {seasons.map(season => (
                  <SeasonImportRow key={season.year} season={season} />
                ))}
              </ListCard>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
