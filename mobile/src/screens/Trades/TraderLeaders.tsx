import type { League } from '@rafters/contracts/leagues';
import type { TraderTotal } from '@rafters/contracts/trades';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { getNetColor } from '../../components/Trade/tradeFormat';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { formatSignedNumber } from '../../utils/formatNumber';

interface LeaderCardProps {
  league: League;
  title: string;
  total: TraderTotal;
}

function LeaderCard({ league, title, total }: LeaderCardProps): ReactElement | null {
  const { openManager } = useLeagueLinks(league.id);
  const manager = league.managers.find(({ managerId }) => managerId === total.managerId);
  if (!manager) return null;
  const netValue = formatSignedNumber(total.netValue);

  return (
    <Touchable
      aria-label={`${title}: ${manager.name}, ${netValue}`}
      onPress={() => openManager(manager.managerId)}
      className="flex-1 flex-row items-center gap-2.5 rounded-card border border-outline bg-card py-3 pl-3.5 pr-1"
    >
      <Avatar subject={manager} />
      <View className="flex-1">
        <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="figure" color={getNetColor(total.netValue)} numberOfLines={1}>
          {netValue}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The first and last of `totals`, unless every trade is dead even. */
export function TraderLeaders({
  league,
  totals,
}: {
  league: League;
  totals: TraderTotal[];
}): ReactElement | null {
  const [bestTotal, worstTotal] = [totals[0], totals.at(-1)];
  if (!bestTotal || !worstTotal || bestTotal.netValue === 0) return null;
  return (
    <View className="flex-row gap-3 px-4 py-1.5">
      <LeaderCard league={league} title="Best trader" total={bestTotal} />
      <LeaderCard league={league} title="Most generous" total={worstTotal} />
    </View>
  );
}
