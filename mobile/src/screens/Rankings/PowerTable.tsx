import type { League } from '@rafters/contracts/leagues';
import type { Rankings } from '@rafters/contracts/rankings';
import { sortBy } from 'es-toolkit';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ListCard } from '../../components/Layout/Card';
import { ProgressBar } from '../../components/Layout/ProgressBar';
import { RankedRow } from '../../components/Layout/RankedRow';
import { ColumnLabel, HeaderRow } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { getManagerColor } from '../../theme/managerColors';
import { formatOrdinal, formatRecord, formatSignedNumber } from '../../utils/formatNumber';

/** A bar is empty at minus this score and full at this score. */
const FULL_BAR_SCORE = 2.2;

export function PowerTable({ league, rankings }: { league: League; rankings: Rankings }): ReactElement {
  const rankedTeams = rankings.teams.flatMap(({ power, ...team }) => (power ? { ...team, ...power } : []));
  if (rankedTeams.length === 0) {
    return (
      <EmptyState
        icon={Zap}
        title="Everyone is undefeated"
        message="Power rankings start once the first week is final."
      />
    );
  }

  return (
    <ListCard>
      <HeaderRow title="Power">
        <ColumnLabel>Score</ColumnLabel>
        <ColumnLabel className="min-w-14">Record</ColumnLabel>
      </HeaderRow>
      {sortBy(rankedTeams, ['rank']).map(team => (
        <RankedRow
          key={team.teamId}
          league={league}
          manager={team}
          rank={team.rank}
          rankChange={team.rankChange}
        >
          <View className="flex-1 gap-1.5">
            <View className="flex-row items-center gap-2">
              <AppText testID="power-team-name" variant="row" numberOfLines={1} className="flex-1">
                {team.name}
              </AppText>
              <AppText variant="figureSmall">{formatSignedNumber(team.score, 2)}</AppText>
            </View>
            <ProgressBar
              fraction={(team.score + FULL_BAR_SCORE) / (2 * FULL_BAR_SCORE)}
              color={getManagerColor(team.colorIndex)}
            />
          </View>
          <View className="min-w-14 items-end">
            <AppText variant="figureSmall">{formatRecord(team)}</AppText>
            <AppText variant="caption" color="foregroundSecondary">
              {formatOrdinal(team.standingRank)}
            </AppText>
          </View>
        </RankedRow>
      ))}
    </ListCard>
  );
}
