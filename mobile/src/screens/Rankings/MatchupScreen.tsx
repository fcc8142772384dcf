import type { MatchupDetail } from '@rafters/contracts/matchups';
import type { StaticScreenProps } from '@react-navigation/native';
import { range } from 'es-toolkit';
import Shirt from 'lucide-react-native/icons/shirt';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { SummaryCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { AppText } from '../../components/Text/AppText';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { useGetMatchupQuery } from '../../store/api/rankingsApi';
import { formatNumber } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';
import { LineupCard } from './LineupCard';
import { listLineupPairs } from './lineupPairs';
import { describeMatchupStatus, listMatchupSides } from './matchupSides';

function Lineups({ leagueId, matchup }: { leagueId: string; matchup: MatchupDetail }): ReactNode {
  if (matchup.lineupEntries.length === 0) {
    return matchup.result ? (
      <EmptyState
        icon={Shirt}
        title="Scores only"
        message="Your platform didn't keep the lineups for this week."
      />
    ) : (
      <EmptyState icon={Shirt} title="No lineups yet" message="They appear once this week starts." />
    );
  }

  return range(matchup.week, matchup.week + matchup.weekCount).map(week => {
    const weekName = matchup.weekCount > 1 && `Week ${week}`;
    return (
      <Fragment key={week}>
        <LineupCard
          leagueId={leagueId}
          title={joinDetails(weekName, 'Starters')}
          pairs={listLineupPairs(matchup, week, true)}
        />
        <LineupCard
          leagueId={leagueId}
          title={joinDetails(weekName, 'Bench')}
          pairs={listLineupPairs(matchup, week, false)}
        />
      </Fragment>
    );
  });
}

export function MatchupScreen({
  route,
}: StaticScreenProps<{ leagueId: string; matchupId: string }>): ReactElement {
  const { leagueId } = route.params;
  const query = useGetMatchupQuery(route.params);
  const refreshControl = useRefreshControl(query, leagueId);
  const { openManager } = useLeagueLinks(leagueId);
  const { currentData } = query;

  return (
    <Screen
      header={
        <Header
          title="Matchup"
          subtitle={
            currentData &&
            joinDetails(currentData.year, `Week ${currentData.week}`, describeMatchupStatus(currentData))
          }
        />
      }
    >
      <QueryView query={query}>
        {matchup => (
          <ScrollContent refreshControl={refreshControl}>
            <SummaryCard className="flex-row">
              {listMatchupSides(matchup).map(({ team, points, isWinner }) => (
                <Touchable
                  key={team.teamId}
                  onPress={() => openManager(team.managerId)}
                  className="flex-1 items-center gap-1"
                >
                  <Avatar subject={team} size={52} />
                  <AppText variant="row" numberOfLines={1} className="max-w-full pt-1">
                    {team.name}
                  </AppText>
                  <AppText variant="figureHuge" color={isWinner ? 'highlightText' : 'foreground'}>
                    {formatNumber(points, 2)}
                  </AppText>
                  {isWinner && (
                    <AppText variant="label" color="highlightText">
                      Winner
                    </AppText>
                  )}
                </Touchable>
              ))}
            </SummaryCard>
            <Lineups leagueId={leagueId} matchup={matchup} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
