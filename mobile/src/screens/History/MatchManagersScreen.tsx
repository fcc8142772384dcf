import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { QueryView } from '../../components/Feedback/QueryView';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { useGetManagerHistoryQuery } from '../../store/api/managerHistoryApi';
import { ManagerMerges } from './ManagerMerges';
import { SeasonOwners } from './SeasonOwners';

const SECTION_NAMES = ['Managers', 'Seasons'] as const;

export function MatchManagersScreen({ route }: StaticScreenProps<{ leagueId: string }>): ReactElement {
  const { leagueId } = route.params;
  const league = useCachedLeague(leagueId);
  const query = useGetManagerHistoryQuery({ leagueId });
  const refreshControl = useRefreshControl(query);
  const [sectionName, setSectionName] = useState<(typeof SECTION_NAMES)[number]>('Managers');

  return (
    <Screen header={<Header title="Match managers" subtitle="One history for each person" />}>
      <SegmentedControl
        labels={SECTION_NAMES}
        value={sectionName}
        onChange={setSectionName}
        className="mx-4 mt-3"
      />
      <QueryView query={query}>
        {history =>
          league && (
            <ScrollContent refreshControl={refreshControl}>
              {sectionName === 'Managers' ? (
                <ManagerMerges league={league} history={history} />
              ) : (
                <SeasonOwners league={league} teams={history.teams} />
              )}
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
