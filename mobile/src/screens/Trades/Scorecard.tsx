import type { TeamSummary } from '@rafters/contracts/leagues';
import type { TradeResult } from '@rafters/contracts/tradeGrade';
import type { TradeBasis } from '@rafters/contracts/trades';
import { clsx } from 'clsx';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { SummaryCard } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { GradeBadge } from '../../components/Trade/GradeBadge';
import { formatNet, getNetColor } from '../../components/Trade/tradeFormat';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { getManagerColor } from '../../theme/managerColors';

export interface ScorecardSide {
  team: TeamSummary;
  /** Null if there is nothing to grade. */
  result: TradeResult | null;
}

interface ScorecardProps {
  leagueId: string;
  sides: ScorecardSide[];
  basis: TradeBasis;
  title?: string;
  verdict: string;
}

/** Each side's share of what changed hands, in its manager's colour. */
function BalanceBar({ sides }: { sides: ScorecardSide[] }): ReactElement {
  const segments = sides.flatMap(({ team, result }) =>
    result && result.received > 0 ? { team, result } : [],
  );
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-inset">
      {segments.map(({ team, result }) => (
        <View
          key={team.teamId}
          style={{ flex: result.received, backgroundColor: getManagerColor(team.colorIndex) }}
        />
      ))}
    </View>
  );
}

/** The grades of a real or proposed trade, side by side. */
export function Scorecard({ leagueId, sides, basis, title, verdict }: ScorecardProps): ReactElement {
  const { openManager } = useLeagueLinks(leagueId);
  const hasTwoSides = sides.length === 2;
  return (
    <SummaryCard>
      {title ? (
        <AppText role="heading" variant="label" color="highlightText" className="text-center">
          {title}
        </AppText>
      ) : null}
      <View className="flex-row flex-wrap justify-center gap-y-3">
        {hasTwoSides && (
          <View pointerEvents="none" className="absolute inset-x-0 top-6 items-center">
            <Icon icon={ArrowLeftRight} color="foregroundMuted" />
          </View>
        )}
        {sides.map(({ team, result }) => (
          <Touchable
            key={team.teamId}
            testID={`scorecard-${team.name}`}
            onPress={() => openManager(team.managerId)}
            className={clsx('items-center gap-1 px-1', sides.length === 3 ? 'w-1/3' : 'w-1/2')}
          >
            <View>
              <GradeBadge grade={result?.grade} size={hasTwoSides ? 68 : 56} />
              <View className="absolute -bottom-0.5 -right-2.5">
                <Avatar subject={team} size={26} />
              </View>
            </View>
            <AppText variant="row" numberOfLines={2} className="max-w-full grow pt-0.5 text-center">
              {team.name}
            </AppText>
            <AppText variant="figure" color={getNetColor(result?.net ?? null)}>
              {formatNet(result?.net ?? 0, basis)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <BalanceBar sides={sides} />
      <AppText variant="caption" color="foregroundSecondary" aria-live="polite" className="text-center">
        {verdict}
      </AppText>
    </SummaryCard>
  );
}
