import type { WeekResults } from '@rafters/contracts/autoPosts';
import type { Matchup } from '@rafters/contracts/matchups';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { ListCard } from '../../components/Layout/Card';
import { HeaderRow, Row } from '../../components/Layout/Row';
import { ExplanationLink, type Explanation } from '../../components/Sheet/ExplanationLink';
import { AppText } from '../../components/Text/AppText';
import { useGetScoreboardQuery } from '../../store/api/rankingsApi';
import { formatNumber } from '../../utils/formatNumber';
import { listMatchupSides } from '../Rankings/matchupSides';

const AWARD_EXPLANATIONS: Explanation[] = [
  { term: 'Top score', text: 'The most points by a team with a game that week.' },
  {
    term: 'Closest and blowout',
    text: 'The smallest and the largest margin, and the team that came out ahead.',
  },
  {
    term: 'Left on bench',
    text: 'How many more points the best possible lineup would have scored than the one that was started.',
  },
];

function MatchupLines({ matchup }: { matchup: Matchup }): ReactElement[] {
  return listMatchupSides(matchup).map(({ team, points, isWinner }) => (
    <View key={team.teamId} className="flex-row items-center gap-2">
      <Avatar subject={team} size={22} />
      <AppText
        variant="control"
        color={isWinner ? 'foreground' : 'foregroundSecondary'}
        numberOfLines={1}
        className="flex-1"
      >
        {team.name}
      </AppText>
      {isWinner && (
        <AppText variant="label" color="highlightText">
          Won
        </AppText>
      )}
      <AppText
        variant="figureSmall"
        color={isWinner ? 'highlightText' : 'foregroundSecondary'}
        className="min-w-12 text-right"
      >
        {formatNumber(points, 2)}
      </AppText>
    </View>
  ));
}

/** Every score of the week, under its awards. */
export function WeekScores({
  leagueId,
  results: { year, week },
}: {
  leagueId: string;
  results: WeekResults;
}): ReactElement {
  const navigation = useNavigation();
  const matchups = useGetScoreboardQuery({ leagueId, year, week }).currentData?.matchups ?? [];

  return (
    <ListCard>
      <HeaderRow title={`${year} · Week ${week}`}>
        <ExplanationLink title="How awards work" explanations={AWARD_EXPLANATIONS} />
      </HeaderRow>
      {matchups.map(matchup => (
        <Row
          key={matchup.id}
          onPress={() => navigation.navigate('Matchup', { leagueId, matchupId: matchup.id })}
        >
          <View className="flex-1 gap-1">
            <MatchupLines matchup={matchup} />
          </View>
        </Row>
      ))}
    </ListCard>
  );
}
