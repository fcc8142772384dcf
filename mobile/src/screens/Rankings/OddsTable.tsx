import type { League } from '@rafters/contracts/leagues';
import type { PlayoffOutlook, RankedTeam, Rankings } from '@rafters/contracts/rankings';
import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import Dices from 'lucide-react-native/icons/dices';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ListCard, SummaryCard } from '../../components/Layout/Card';
import { ProgressBar } from '../../components/Layout/ProgressBar';
import { RankedRow } from '../../components/Layout/RankedRow';
import { ColumnLabel, HeaderRow } from '../../components/Layout/Row';
import { StatColumns, type Stat } from '../../components/Layout/StatColumns';
import { AppText } from '../../components/Text/AppText';
import type { ColorToken } from '../../theme/colors';
import { getManagerColor } from '../../theme/managerColors';
import { formatCount, formatNumber, formatRecord } from '../../utils/formatNumber';
import { formatOdds } from '../../utils/formatOdds';

type TeamOutlook = RankedTeam & PlayoffOutlook;

function describeOutlook({ odds, projectedWins }: PlayoffOutlook): { text: string; color: ColorToken } {
  if (odds === 1) return { text: 'Clinched', color: 'positive' };
  if (odds === 0) return { text: 'Out', color: 'negative' };
  return { text: `${formatNumber(projectedWins, 1)} wins`, color: 'foregroundSecondary' };
}

function OwnOutlookCard({ outlook }: { outlook: PlayoffOutlook }): ReactElement {
  const { odds, oddsAfterWin, oddsAfterLoss } = outlook;
  const isDecided = odds === 0 || odds === 1;
  const nextGameStats: Stat[] =
    isDecided || oddsAfterWin === null || oddsAfterLoss === null
      ? [{ label: 'Projected wins', value: formatNumber(outlook.projectedWins, 1) }]
      : [
          { label: 'With a win', value: formatOdds(oddsAfterWin), color: 'positive' },
          { label: 'With a loss', value: formatOdds(oddsAfterLoss), color: 'negative' },
        ];
  return (
    <SummaryCard>
      <StatColumns
        stats={[{ label: 'Your odds', value: formatOdds(odds), color: 'highlightText' }, ...nextGameStats]}
      />
    </SummaryCard>
  );
}

function NoOdds({ league, rankings }: { league: League; rankings: Rankings }): ReactElement {
  const navigation = useNavigation();
  const { year } = rankings;
  return rankings.isRegularSeasonOver ? (
    <EmptyState
      icon={Trophy}
      title="The race is over"
      message={`The ${year} regular season has ended. Odds return when the next one kicks off.`}
      action={{
        label: 'See the playoffs',
        onPress: () => navigation.navigate('VaultSeason', { leagueId: league.id, year }),
      }}
    />
  ) : (
    <EmptyState
      icon={Dices}
      title="No odds yet"
      message="They appear once the season has started and your platform has its schedule and playoff spots."
    />
  );
}

export function OddsTable({ league, rankings }: { league: League; rankings: Rankings }): ReactElement {
  const teams = rankings.teams.flatMap((team): TeamOutlook[] =>
    team.playoffOutlook ? [{ ...team, ...team.playoffOutlook }] : [],
  );
  const ownTeam = teams.find(team => team.managerId === league.managerId);
  if (teams.length === 0) return <NoOdds league={league} rankings={rankings} />;

  return (
    <>
      {ownTeam && <OwnOutlookCard outlook={ownTeam} />}
      <ListCard>
        <HeaderRow title={formatCount(rankings.playoffTeamCount, 'playoff spot')}>
          <ColumnLabel>Odds · Projected</ColumnLabel>
        </HeaderRow>
        {orderBy(teams, ['odds'], ['desc']).map((team, index) => {
          const { text, color } = describeOutlook(team);
          return (
            <RankedRow key={team.teamId} league={league} manager={team} rank={index + 1}>
              <View className="flex-1 gap-1.5">
                <View className="flex-row items-center gap-2">
                  <AppText variant="row" numberOfLines={1} className="flex-1">
                    {team.name}
                  </AppText>
                  <AppText variant="caption" color="foregroundSecondary">
                    {formatRecord(team)}
                  </AppText>
                </View>
                <ProgressBar fraction={team.odds} color={getManagerColor(team.colorIndex)} />
              </View>
              <View className="min-w-14 items-end">
                <AppText variant="figure">{formatOdds(team.odds)}</AppText>
                <AppText variant="caption" color={color}>
                  {text}
                </AppText>
              </View>
            </RankedRow>
          );
        })}
      </ListCard>
    </>
  );
}
