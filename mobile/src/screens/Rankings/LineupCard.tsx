import type { LineupEntry } from '@rafters/contracts/matchups';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { ListCard } from '../../components/Layout/Card';
import { HeaderRow, Row } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { PositionLabel } from '../../components/Text/PositionLabel';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { formatNumber, NO_VALUE } from '../../utils/formatNumber';
import type { LineupPair } from './lineupPairs';

interface LineupCellProps {
  leagueId: string;
  entry?: LineupEntry;
  isAway?: boolean;
}

function LineupCell({ leagueId, entry, isAway }: LineupCellProps): ReactElement {
  const { openPlayer } = useLeagueLinks(leagueId);
  const alignment = isAway ? 'text-right' : 'text-left';
  if (!entry)
    return (
      <AppText color="foregroundMuted" className={clsx('flex-1', alignment)}>
        {NO_VALUE}
      </AppText>
    );

  return (
    <Touchable onPress={() => openPlayer(entry.player.playerId)} className="min-h-11 flex-1 justify-center">
      <AppText variant="control" numberOfLines={1} className={alignment}>
        {entry.player.name}
      </AppText>
      <View className={clsx('items-center gap-2', isAway ? 'flex-row-reverse' : 'flex-row')}>
        <AppText variant="figureSmall">{formatNumber(entry.points, 2)}</AppText>
        <PositionLabel position={entry.player.position} />
      </View>
    </Touchable>
  );
}

interface LineupCardProps {
  leagueId: string;
  title: string;
  pairs: LineupPair[];
}

export function LineupCard({ leagueId, title, pairs }: LineupCardProps): ReactElement | null {
  if (pairs.length === 0) return null;
  return (
    <ListCard>
      <HeaderRow title={title} />
      {pairs.map(({ slotName, home, away }, index) => (
        <Row key={index}>
          <LineupCell leagueId={leagueId} entry={home} />
          {slotName !== null && (
            <AppText variant="small" color="foregroundMuted" className="w-12 text-center">
              {slotName}
            </AppText>
          )}
          <LineupCell leagueId={leagueId} entry={away} isAway />
        </Row>
      ))}
    </ListCard>
  );
}
