import type { League, ManagerSummary } from '@rafters/contracts/leagues';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { Avatar } from '../Avatar/Avatar';
import { AppText } from '../Text/AppText';
import { RankChange } from '../Text/RankChange';
import { Row } from './Row';

interface RankedRowProps {
  league: Pick<League, 'id' | 'managerId'>;
  manager: ManagerSummary;
  rank: number;
  /** Ranks gained. Undefined hides the indicator. */
  rankChange?: number | null;
  children: ReactNode;
}

/** A table row that starts with a rank and an avatar. The viewer's own row is highlighted. */
export function RankedRow({ league, manager, rank, rankChange, children }: RankedRowProps): ReactElement {
  const { openManager } = useLeagueLinks(league.id);
  return (
    <Row
      isHighlighted={manager.managerId === league.managerId}
      onPress={() => openManager(manager.managerId)}
    >
      <View className="min-w-6 items-center">
        <AppText variant="figure" color={rank === 1 ? 'highlightText' : 'foreground'}>
          {rank}
        </AppText>
        {rankChange !== undefined && <RankChange change={rankChange} />}
      </View>
      <Avatar subject={manager} />
      {children}
    </Row>
  );
}
