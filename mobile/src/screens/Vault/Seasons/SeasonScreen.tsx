import type { ManualSeason, VaultSeason } from '@rafters/contracts/vault';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { Banner } from '../../../components/Feedback/Banner';
import { QueryView } from '../../../components/Feedback/QueryView';
import { ListCard } from '../../../components/Layout/Card';
import { Header } from '../../../components/Layout/Header';
import { HeaderRow } from '../../../components/Layout/Row';
import { Screen } from '../../../components/Layout/Screen';
import { ScrollContent } from '../../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../../components/Layout/useRefreshControl';
import { ShareButton } from '../../../components/Share/ShareButton';
import { SkeletonBlock, SkeletonRows } from '../../../components/Skeleton/Skeleton';
import { useCachedLeague } from '../../../store/api/leaguesApi';
import { useGetVaultSeasonQuery } from '../../../store/api/vaultApi';
import { RecordRow } from '../Records/RecordRow';
import { ChampionCard } from './ChampionCard';
import { FinisherRow } from './FinisherRow';
import { ImportedSeasonDetails } from './ImportedSeasonDetails';
import { getSeasonBanner } from './seasonFinalists';

function ManualSeasonDetails({ leagueId, season }: { leagueId: string; season: ManualSeason }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ListCard>
        <FinisherRow leagueId={leagueId} label="Champion" holder={season.champion} />
        <FinisherRow leagueId={leagueId} label="Runner-up" holder={season.runnerUp} />
      </ListCard>
      {season.records.length > 0 && (
        <ListCard>
          <HeaderRow title={`${season.year} records`} />
          {season.records.map(({ recordKey, holder, value }) => (
            <RecordRow
              key={recordKey}
              recordKey={recordKey}
              subtitle={holder.name}
              value={value}
              onPress={() => navigation.navigate('VaultRecord', { leagueId, recordKey })}
            />
          ))}
        </ListCard>
      )}
      <Banner
        icon={Pencil}
        message="Your commissioner typed in this season, so it has no standings or games."
      />
    </>
  );
}

const SKELETON = (
  <>
    <SkeletonBlock className="h-60" />
    <SkeletonRows />
  </>
);

export function SeasonScreen({ route }: StaticScreenProps<{ leagueId: string; year: number }>): ReactElement {
  const { leagueId, year } = route.params;
  const navigation = useNavigation();
  const league = useCachedLeague(leagueId);
  const query = useGetVaultSeasonQuery(route.params);
  const refreshControl = useRefreshControl(query, leagueId);
  const { currentData } = query;
  const banner = currentData && getSeasonBanner(currentData);
  const canEdit = league?.role === 'commissioner' && banner?.isComplete;

  function openEditor(season: VaultSeason): void {
    if (season.isManual) navigation.navigate('ManualSeasonEditor', { leagueId, season });
    else navigation.navigate('ChampionEditor', { leagueId, season });
  }

  const header = (
    <Header title={`${year} season`} subtitle={league?.name}>
      {currentData && canEdit && (
        <IconButton
          icon={Pencil}
          label={currentData.isManual ? 'Edit season' : 'Change champion'}
          onPress={() => openEditor(currentData)}
        />
      )}
      {currentData && banner?.champion && (
        <ShareButton
          leagueId={leagueId}
          title="Share banner"
          caption={`${year} champion: ${banner.champion.name}`}
        >
          <ChampionCard season={currentData} />
        </ShareButton>
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={SKELETON}>
        {season => (
          <ScrollContent refreshControl={refreshControl}>
            <ChampionCard season={season} />
            {canEdit && !banner.champion && (
              <Button icon={Crown} label="Set the champion" onPress={() => openEditor(season)} />
            )}
            {season.isManual ? (
              <ManualSeasonDetails leagueId={leagueId} season={season} />
            ) : (
              <ImportedSeasonDetails leagueId={leagueId} season={season} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
