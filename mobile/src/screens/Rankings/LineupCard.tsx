import type { LineupEntry } from '@rafters/contracts/matchups';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/Layout/Card';
import { HeaderRow, Row } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { PositionLabel } from '../../components/Text/PositionLabel';
import { formatNumber, NO_VALUE } from '../../utils/formatNumber';
import type { LineupPair } from './lineupPairs';

function LineupCell({ entry, isAway }: { entry?: LineupEntry; isAway?: boolean }): ReactElement {
  const alignment = isAway ? 'text-right' : 'text-left';
  if (!entry)
    return (
      <AppText color="foregroundMuted" className={clsx('flex-1', alignment)}>
        {NO_VALUE}
      </AppText>
    );

  return (
    <View className="min-h-11 flex-1 justify-center">
      <AppText variant="control" numberOfLines={1} className={alignment}>
        {entry.player.name}
      </AppText>
      <View className={clsx('items-center gap-2', isAway ? 'flex-row-reverse' : 'flex-row')}>
        <AppText variant="figureSmall">{formatNumber(entry.points, 2)}</AppText>
        <PositionLabel position={entry.player.position} />
      </View>
    </View>
  );
}

export function LineupCard({ title, pairs }: { title: string; pairs: LineupPair[] }): ReactElement | null {
  if (pairs.length === 0) return null;
  return (
    <ListCard>
      <HeaderRow title={title} />
      {pairs.map(({ slotName, home, away }, index) => (
        <Row key={index}>
          <LineupCell entry={home} />
          {slotName !== null && (
            <AppText variant="small" color="foregroundMuted" className="w-12 text-center">
              {slotName}
            </AppText>
          )}
          <LineupCell entry={away} isAway />
        </Row>
      ))}
    </ListCard>
  );
}
