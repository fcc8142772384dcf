import type { ManagerSummary } from '@rafters/contracts/leagues';
import type { Rivalry } from '@rafters/contracts/rivalries';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Touchable } from '../../../components/Button/Touchable';
import { SummaryCard } from '../../../components/Layout/Card';
import { StatColumns } from '../../../components/Layout/StatColumns';
import { AppText } from '../../../components/Text/AppText';
import { useLeagueLinks } from '../../../navigation/useLeagueLinks';
import { formatCount, formatNumber, formatRecord } from '../../../utils/formatNumber';
import { SeriesBar } from './SeriesBar';

/** Returns "Bench Mob lead Hail Marys 7–4". */
export function describeSeries({ manager, opponent, wins, losses, ties }: Rivalry): string {
  const score = formatRecord({ wins: Math.max(wins, losses), losses: Math.min(wins, losses), ties });
  if (wins === losses) return `${manager.name} and ${opponent.name} are level at ${score}`;
  const [leader, trailer] = wins > losses ? [manager, opponent] : [opponent, manager];
  return `${leader.name} lead ${trailer.name} ${score}`;
}

function describeStreak({ manager, opponent, streak }: Rivalry): string {
  if (!streak) return 'They have never met';
  const games = streak.length === 1 ? 'the last meeting' : `the last ${streak.length}`;
  if (streak.outcome === 'tie') return `They tied ${games}`;
  return `${(streak.outcome === 'win' ? manager : opponent).name} won ${games}`;
}

function RivalSide({ leagueId, manager }: { leagueId: string; manager: ManagerSummary }): ReactElement {
  const { openManager } = useLeagueLinks(leagueId);
  return (
    <Touchable onPress={() => openManager(manager.managerId)} className="flex-1 items-center gap-1.5">
      <Avatar subject={manager} size={56} />
      <AppText variant="row" numberOfLines={2} className="max-w-full text-center">
        {manager.name}
      </AppText>
    </Touchable>
  );
}

export function RivalryCard({ leagueId, rivalry }: { leagueId: string; rivalry: Rivalry }): ReactElement {
  const { manager, opponent, wins, losses, ties } = rivalry;
  return (
    <SummaryCard>
      <View className="flex-row gap-2">
        <RivalSide leagueId={leagueId} manager={manager} />
        <View className="items-center pt-1">
          <AppText variant="figureHuge" color="highlightText">
            {formatRecord({ wins, losses, ties: 0 })}
          </AppText>
          <AppText variant="label" color="foregroundSecondary">
            {ties > 0 ? formatCount(ties, 'tie') : 'All time'}
          </AppText>
        </View>
        <RivalSide leagueId={leagueId} manager={opponent} />
      </View>
      <SeriesBar record={rivalry} manager={manager} opponent={opponent} />
      <StatColumns
        stats={[
          { label: 'Avg points', value: formatNumber(rivalry.pointsPerGame, 1) },
          { label: 'Playoffs', value: formatRecord(rivalry.playoffRecord) },
          { label: 'Avg against', value: formatNumber(rivalry.opponentPointsPerGame, 1) },
        ]}
      />
      <View className="rounded-control bg-inset px-3 py-2">
        <AppText variant="control" className="text-center">
          {describeStreak(rivalry)}
        </AppText>
      </View>
    </SummaryCard>
  );
}
