import type { Meeting, Rivalry } from '@rafters/contracts/rivalries';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Equal from 'lucide-react-native/icons/equal';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar/Avatar';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { QueryView } from '../../../components/Feedback/QueryView';
import { ListCard } from '../../../components/Layout/Card';
import { Header } from '../../../components/Layout/Header';
import { ColumnLabel, HeaderRow, Row, RowText } from '../../../components/Layout/Row';
import { Screen } from '../../../components/Layout/Screen';
import { ScrollContent } from '../../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../../components/Layout/useRefreshControl';
import { ShareButton } from '../../../components/Share/ShareButton';
import { AppText } from '../../../components/Text/AppText';
import { Icon } from '../../../components/Text/Icon';
import { useGetRivalryQuery } from '../../../store/api/vaultApi';
import { formatCount, formatNumber } from '../../../utils/formatNumber';
import { getInitials } from '../../../utils/formatText';
import { describeSeries, RivalryCard } from './RivalryCard';

function MeetingRow({
  leagueId,
  rivalry,
  meeting,
}: {
  leagueId: string;
  rivalry: Rivalry;
  meeting: Meeting;
}): ReactElement {
  const navigation = useNavigation();
  const { matchupId, year, week, weekCount, isPlayoff, outcome } = meeting;
  const winner = { win: rivalry.manager, loss: rivalry.opponent, tie: null }[outcome];
  const weeks = weekCount > 1 ? `Weeks ${week}–${week + weekCount - 1}` : `Week ${week}`;
  const scores = [
    { points: meeting.points, isWinner: outcome === 'win' },
    { points: meeting.opponentPoints, isWinner: outcome === 'loss' },
  ];

  return (
    <Row onPress={() => navigation.navigate('Matchup', { leagueId, matchupId })}>
      {winner ? (
        <Avatar subject={winner} size={30} />
      ) : (
        <Icon icon={Equal} size={30} color="foregroundMuted" />
      )}
      <RowText
        title={`${year} ${isPlayoff ? 'Playoffs' : weeks}`}
        subtitle={winner?.name ?? 'Tied'}
        subtitleColor={isPlayoff ? 'highlightText' : undefined}
      />
      {scores.map(({ points, isWinner }, index) => (
        <AppText
          key={index}
          variant="figureSmall"
          color={isWinner ? 'foreground' : 'foregroundMuted'}
          className="min-w-12 text-right"
        >
          {formatNumber(points, 2)}
        </AppText>
      ))}
    </Row>
  );
}

export function RivalryScreen({
  route,
}: StaticScreenProps<{ leagueId: string; managerId: string; opponentId: string }>): ReactElement {
  const { leagueId } = route.params;
  const query = useGetRivalryQuery(route.params);
  const refreshControl = useRefreshControl(query, leagueId);
  const { currentData } = query;

  const header = (
    <Header title="Rivalry" subtitle={currentData && formatCount(currentData.meetings.length, 'meeting')}>
      {currentData && (
        <ShareButton leagueId={leagueId} title="Share rivalry" caption={describeSeries(currentData)}>
          <RivalryCard leagueId={leagueId} rivalry={currentData} />
        </ShareButton>
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {rivalry => (
          <ScrollContent refreshControl={refreshControl}>
            <RivalryCard leagueId={leagueId} rivalry={rivalry} />
            {rivalry.meetings.length === 0 ? (
              <EmptyState
                icon={Swords}
                title="No meetings yet"
                message="Their games appear here once the first one is final."
              />
            ) : (
              <ListCard>
                <HeaderRow title="Every meeting">
                  {[rivalry.manager, rivalry.opponent].map(({ managerId, name }) => (
                    <ColumnLabel key={managerId} className="min-w-12">
                      {getInitials(name)}
                    </ColumnLabel>
                  ))}
                </HeaderRow>
                {rivalry.meetings.map(meeting => (
                  <MeetingRow
                    key={meeting.matchupId}
                    leagueId={leagueId}
                    rivalry={rivalry}
                    meeting={meeting}
                  />
                ))}
              </ListCard>
            )}
            <AppText variant="caption" color="foregroundSecondary" className="text-center">
              Consolation games don't count.
            </AppText>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
