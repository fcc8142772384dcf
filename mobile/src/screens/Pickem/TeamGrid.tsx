import { clsx } from 'clsx';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { joinDetails } from '../../utils/formatText';
import { CornerMark } from './CornerMark';
import { getNickname, NflTeamBadge } from './NflTeamBadge';
import type { TeamTile } from './teamTiles';

const COLUMN_COUNT = 4;

function TeamButton({ tile, onPress }: { tile: TeamTile; onPress: () => void }): ReactElement {
  const { nflTeam, opponent, note, isPicked, isAvailable } = tile;
  const isDimmed = !isAvailable && !isPicked;
  const unpickedClasses = isDimmed ? 'border-outline bg-transparent' : 'border-outline bg-card';
  return (
    <Touchable
      role="radio"
      aria-checked={isPicked}
      aria-label={joinDetails(getNickname(nflTeam), opponent, note)}
      disabled={!isAvailable}
      haptic="selection"
      onPress={onPress}
      className={clsx(
        'flex-1 items-center rounded-2xl border py-2',
        isPicked ? 'border-primary bg-primaryTint' : unpickedClasses,
      )}
    >
      <View className={clsx('mb-1', isDimmed ? 'opacity-60' : 'opacity-100')}>
        <NflTeamBadge nflTeam={nflTeam} size={40} />
      </View>
      <AppText variant="captionStrong" color={isDimmed ? 'foregroundMuted' : 'foreground'}>
        {opponent}
      </AppText>
      <AppText
        variant="small"
        color={isDimmed ? 'foregroundMuted' : 'foregroundSecondary'}
        className="text-center"
      >
        {note}
      </AppText>
      {isPicked && <CornerMark />}
    </Touchable>
  );
}

export function TeamGrid({
  tiles,
  onPick,
}: {
  tiles: TeamTile[];
  onPick: (nflTeam: string) => void;
}): ReactElement {
  return (
    <View role="radiogroup" className="gap-1.5">
      {chunk(tiles, COLUMN_COUNT).map((rowTiles, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1.5">
          {rowTiles.map(tile => (
            <TeamButton key={tile.nflTeam} tile={tile} onPress={() => onPick(tile.nflTeam)} />
          ))}
        </View>
      ))}
    </View>
  );
}
