import { MAX_SEASON_COUNT } from '@rafters/contracts/linking';
import type { ImportProgress } from '@rafters/contracts/sync';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useGetImportProgressQuery } from '../../store/api/linkingApi';
import { FindLeagueForm } from './FindLeagueForm';
import { HistorySources } from './HistorySources';

function EarlierSeasonsForm({ league, seasons }: ImportProgress): ReactElement {
  const navigation = useNavigation();
  const storedSeasons = seasons.filter(season => season.status !== null);
  const oldestYear = storedSeasons.at(-1)?.year;
  const maxSeasonCount = MAX_SEASON_COUNT - storedSeasons.length;

  if (oldestYear === undefined)
    return (
      <EmptyState
        icon={CalendarCheck}
        title="No seasons yet"
        message="Finish this league's own import first."
      />
    );
  if (maxSeasonCount < 1) {
    return (
      <ScrollContent>
        <HistorySources leagueId={league.id} seasons={seasons} />
        <EmptyState
          icon={CalendarCheck}
          title="Your history is full"
          message={`A league can import up to ${MAX_SEASON_COUNT} seasons. New ones keep coming in each year.`}
        />
      </ScrollContent>
    );
  }
  return (
    <FindLeagueForm
      question={`Where did you play before ${oldestYear}?`}
      onFound={result =>
        navigation.navigate('ChooseEarlierLeague', {
          ...result,
          leagueId: league.id,
          oldestYear,
          maxSeasonCount,
        })
      }
    >
      <HistorySources leagueId={league.id} seasons={seasons} />
    </FindLeagueForm>
  );
}

export function AddEarlierSeasonsScreen({ route }: StaticScreenProps<{ leagueId: string }>): ReactElement {
  const query = useGetImportProgressQuery({ leagueId: route.params.leagueId });
  return (
    <Screen header={<Header title="Add earlier seasons" subtitle="Step 1 of 3" />}>
      <QueryView query={query}>{progress => <EarlierSeasonsForm {...progress} />}</QueryView>
    </Screen>
  );
}
