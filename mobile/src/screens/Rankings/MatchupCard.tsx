import type { League } from '@rafters/contracts/leagues';
import type { Matchup } from '@rafters/contracts/matchups';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { Card, SummaryCard } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { formatNumber } from '../../utils/formatNumber';
import { describeMatchupStatus, listMatchupSides } from './matchupSides';

export function MatchupCard({ league, matchup }: { league: League; matchup: Matchup }): ReactElement {
  const navigation = useNavigation();
  const sides = listMatchupSides(matchup);
  const Container = sides.some(side => side.team.managerId === league.managerId) ? SummaryCard : Card;

  return (
    <Touchable onPress={() => navigation.navigate('Matchup', { leagueId: league.id, matchupId: matchup.id })}>
      <Container>
        <View className="flex-row items-center justify-between">
          <AppText variant="label" color="foregroundSecondary">
            {describeMatchupStatus(matchup)}
          </AppText>
          <Icon icon={ChevronRight} size={16} color="foregroundSecondary" />
        </View>
        {sides.map(({ team, points, isWinner }) => (
          <View key={team.teamId} className="flex-row items-center gap-2.5">
            <Avatar subject={team} size={32} />
            <AppText variant="row" numberOfLines={1} className="flex-1">
              {team.name}
            </AppText>
            {isWinner && (
              <AppText variant="label" color="highlightText">
                Won
              </AppText>
            )}
            <AppText variant="figure" color={isWinner ? 'highlightText' : 'foreground'}>
              {formatNumber(points, 2)}
            </AppText>
          </View>
        ))}
      </Container>
    </Touchable>
  );
}
