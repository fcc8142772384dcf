import type { ImportProgress } from '@rafters/contracts/sync';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Banner, ErrorBanner } from '../../components/Feedback/Banner';
import { QueryView } from '../../components/Feedback/QueryView';
import { ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { AppText } from '../../components/Text/AppText';
import { useOpenLeague } from '../../navigation/useOpenLeague';
import { useStartSyncMutation } from '../../store/api/leaguesApi';
import { linkingApi, useGetImportProgressQuery } from '../../store/api/linkingApi';
import { formatCount } from '../../utils/formatNumber';
import { countImportedSeasons, ImportSummary } from './ImportSummary';
import { SeasonImportRow } from './SeasonImportRow';

const POLL_INTERVAL_MS = 700;
/** The finished list stays on screen this long before Claim Team opens. */
const ADVANCE_DELAY_MS = 1200;

function ImportFooter({ league, seasons }: ImportProgress): ReactElement | null {
  const openLeague = useOpenLeague();
  const [startSync, sync] = useStartSyncMutation();
  const leagueId = league.id;
  const importedSeasonCount = countImportedSeasons(seasons);
  const nextScreenName = league.managerId ? 'LeagueHome' : 'ClaimTeam';
  const isComplete = league.syncState === 'idle' && importedSeasonCount === seasons.length;

  useEffect(() => {
    if (!isComplete) return;
    const timer = setTimeout(
      () => openLeague(nextScreenName, { leagueId, importedSeasonCount }),
      ADVANCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isComplete, openLeague, nextScreenName, leagueId, importedSeasonCount]);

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
      <ErrorBanner error={sync.error} />
      <Button label="Try again" onPress={() => startSync({ leagueId })} isLoading={sync.isLoading} />
      {importedSeasonCount > 0 && (
        <Button
          variant="secondary"
          label={`Continue with ${formatCount(importedSeasonCount, 'season')}`}
          onPress={() => openLeague(nextScreenName, { leagueId, importedSeasonCount })}
        />
      )}
    </>
  );
}

export function ImportProgressScreen({ route }: StaticScreenProps<{ leagueId: string }>): ReactElement {
  const { leagueId } = route.params;
  const progress = linkingApi.endpoints.getImportProgress.useQueryState({ leagueId }).currentData;
  const query = useGetImportProgressQuery(
    { leagueId },
    { pollingInterval: progress?.league.syncState === 'syncing' ? POLL_INTERVAL_MS : 0 },
  );

  return (
    <Screen
      header={<Header title="Link league" subtitle="Step 3 of 3" />}
      footer={progress && <ImportFooter {...progress} />}
    >
      <QueryView query={query}>
        {({ league, seasons }) => (
          <ScrollContent>
            <ImportSummary league={league} seasons={seasons} />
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
