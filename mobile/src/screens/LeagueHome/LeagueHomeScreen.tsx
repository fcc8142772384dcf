import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/Feedback/QueryView';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { TabRow } from '../../components/Layout/TabRow';
import { SyncStatus } from '../../components/Text/SyncStatus';
import { useGetLeagueQuery } from '../../store/api/leaguesApi';
import { describeSeasonPhase } from '../../utils/seasons';
import { LeagueMenu } from './LeagueMenu';
import { DEFAULT_TAB_NAME, LEAGUE_TABS, type LeagueTabName } from './leagueTabs';
import { SyncErrorBanner } from './SyncErrorBanner';

export function LeagueHomeScreen({
  route,
}: StaticScreenProps<{ leagueId: string; tabName?: LeagueTabName }>): ReactElement {
  const { leagueId, tabName = DEFAULT_TAB_NAME } = route.params;
  const navigation = useNavigation();
  const query = useGetLeagueQuery({ leagueId });
  const league = query.currentData;
  const season = league?.seasons[0];
  const Content = LEAGUE_TABS.find(tab => tab.name === tabName)?.Content;

  const header = (
    <>
      <Header
        title={league?.name ?? 'League'}
        subtitle={
          league &&
          season && (
            <>
              {season.year} · {describeSeasonPhase(season)} · <SyncStatus league={league} />
            </>
          )
        }
      >
        {league && <LeagueMenu league={league} />}
      </Header>
      <TabRow
        tabs={LEAGUE_TABS.map(({ name, icon, Badge }) => ({
          name,
          icon,
          badge: league && Badge && <Badge league={league} />,
        }))}
        activeName={tabName}
        onSelect={name => navigation.navigate('LeagueHome', { leagueId, tabName: name })}
      />
    </>
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {loadedLeague => (
          <>
            <SyncErrorBanner league={loadedLeague} />
            {Content && <Content league={loadedLeague} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
