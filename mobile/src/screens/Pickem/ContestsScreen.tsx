import type { Contest } from '@rafters/contracts/contests';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { Fragment, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { SettingsRow } from '../../components/Layout/SettingsRow';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { SkeletonRows } from '../../components/Skeleton/Skeleton';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { useListContestsQuery } from '../../store/api/pickemApi';
import { CONTEST_TEXTS, SOURCE_TEXTS } from './contestTexts';

function ContestRow({ contest: { id, leagueId, type, matchupSource } }: { contest: Contest }): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon={CONTEST_TEXTS[type].icon}
      label={CONTEST_TEXTS[type].name}
      detail={matchupSource ? SOURCE_TEXTS[matchupSource].label : undefined}
      onPress={() => navigation.navigate('ContestEditor', { leagueId, contestId: id })}
    />
  );
}

export function ContestsScreen({ route }: StaticScreenProps<{ leagueId: string }>): ReactElement {
  const navigation = useNavigation();
  const query = useListContestsQuery(route.params);
  const refreshControl = useRefreshControl(query);

  return (
    <Screen
      header={<Header title="Contests" subtitle="One of each type per season" />}
      footer={
        <Button
          label="New contest"
          icon={Plus}
          onPress={() => navigation.navigate('ContestEditor', route.params)}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {({ items }) => (
          <ScrollContent refreshControl={refreshControl}>
            {items.length === 0 && (
              <EmptyState
                icon={Target}
                title="No contests yet"
                message="Start weekly picks, survivor or season predictions for your league."
              />
            )}
            {uniq(items.map(contest => contest.year)).map(year => (
              <Fragment key={year}>
                <SectionLabel>{`${year} season`}</SectionLabel>
                <ListCard>
                  {items
                    .filter(contest => contest.year === year)
                    .map(contest => (
                      <ContestRow key={contest.id} contest={contest} />
                    ))}
                </ListCard>
              </Fragment>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
