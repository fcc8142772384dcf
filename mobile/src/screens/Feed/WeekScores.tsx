import type { WeekResults } from '@rafters/contracts/autoPosts';
import type { Matchup } from '@rafters/contracts/matchups';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { ErrorBanner } from '../../components/Feedback/Banner';
import { Chip } from '../../components/Input/Chip';
import { ListCard } from '../../components/Layout/Card';
import { Row } from '../../components/Layout/Row';
import { ExplanationLink, type Explanation } from '../../components/Sheet/ExplanationLink';
import { SkeletonRows } from '../../components/Skeleton/Skeleton';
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

interface WeekScoresProps {
  leagueId: string;
  results: WeekResults;
}

function Scoreboard({ leagueId, results: { year, week } }: WeekScoresProps): ReactElement {
  const navigation = useNavigation();
  const { currentData: scoreboard, error } = useGetScoreboardQuery({ leagueId, year, week });
  if (!scoreboard) return error ? <ErrorBanner error={error} /> : <SkeletonRows rowCount={3} />;

  return (
    <ListCard>
      {scoreboard.matchups.map(matchup => (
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

/** Every score of the week, under its awards. It starts collapsed, so that the comments are in view. */
export function WeekScores(props: WeekScoresProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <View className="-my-1.5 flex-row items-center justify-between gap-3">
        <Chip
          label="All scores"
          isSelected={isExpanded}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <ExplanationLink title="How awards work" explanations={AWARD_EXPLANATIONS} />
      </View>
      {isExpanded && <Scoreboard {...props} />}
    </>
  );
}
