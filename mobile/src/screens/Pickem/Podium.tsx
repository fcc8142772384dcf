import type { LeaderboardRow } from '@rafters/contracts/leaderboard';
import type { League } from '@rafters/contracts/leagues';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GradientFill } from '../../components/Artwork/GradientFill';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { SummaryCard } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { useAppSelector, useViewerId } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/networkSlice';
import { DARK_COLORS } from '../../theme/colors';
import { formatCount, formatOrdinal } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';
import { getMemberIdentity } from '../../utils/members';

export const PODIUM_SIZE = 3;

/** By rank, so that tied members stand level. */
const STEP_HEIGHT_CLASSES = ['min-h-[92px]', 'min-h-[76px]', 'min-h-16'];
const STEP_OPACITIES = [0.3, 0.04] as const;

function PodiumStep({ league, row }: { league: League; row: LeaderboardRow }): ReactElement {
  const { openManager } = useLeagueLinks(league.id);
  const isOwn = useViewerId() === row.userId;
  const { managerId, ...identity } = getMemberIdentity(league, row.userId);
  const isLeader = row.rank === 1;
  const stepColor = isLeader ? DARK_COLORS.highlight : DARK_COLORS.primaryText;

  return (
    <Touchable
      aria-label={`${formatOrdinal(row.rank)}, ${identity.name}, ${formatCount(row.points, 'point')}`}
      disabled={!managerId}
      onPress={managerId ? () => openManager(managerId) : undefined}
      className="max-w-[40%] flex-1 items-center gap-1.5"
    >
      {isLeader && <Icon icon={Crown} color="highlight" />}
      <Avatar subject={identity} size={isLeader ? 56 : 44} />
      <AppText variant="captionStrong" numberOfLines={2} className="text-center">
        {identity.name}
      </AppText>
      <View
        className={clsx(
          'items-center self-stretch overflow-hidden rounded-t-2xl py-1',
          STEP_HEIGHT_CLASSES[row.rank - 1],
        )}
      >
        <GradientFill colors={[stepColor, stepColor]} opacities={STEP_OPACITIES} />
        <AppText variant="figureLarge" color={isLeader ? 'highlightText' : 'foreground'}>
          {row.points}
        </AppText>
        <AppText variant="small" color="foregroundSecondary">
          {joinDetails(formatOrdinal(row.rank), isOwn && 'You')}
        </AppText>
      </View>
    </Touchable>
  );
}

interface PodiumProps {
  league: League;
  title: string;
  /** In rank order. The first `PODIUM_SIZE` are shown. */
  rows: LeaderboardRow[];
}

export function Podium({ league, title, rows: [first, second, third] }: PodiumProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <SummaryCard>
      <View className="flex-row items-center gap-1.5">
        <AppText role="heading" variant="label" color="highlightText" className="flex-1">
          {title}
        </AppText>
        {!isOffline && (
          <>
            <View className="h-2 w-2 rounded-full bg-positive" />
            <AppText variant="captionStrong" color="positive">
              Live
            </AppText>
          </>
        )}
      </View>
      <View className="-mb-4 -mt-2 flex-row items-end justify-center gap-2">
        {compact([second, first, third]).map(row => (
          <PodiumStep key={row.userId} league={league} row={row} />
        ))}
      </View>
    </SummaryCard>
  );
}
