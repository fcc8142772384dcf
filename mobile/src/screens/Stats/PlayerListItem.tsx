import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Jersey } from '../../components/Avatar/Jersey';
import { Row } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { PositionLabel } from '../../components/Text/PositionLabel';
import { formatNumber, formatSignedNumber } from '../../utils/formatNumber';
import type { ListedPlayer } from './playerFilters';
import { abbreviateInjuryStatus, abbreviatePlayerName, getFormColor } from './playerFormat';
import { FIGURE_COLUMN_CLASS } from './SortHeader';

const FIGURE_CLASS = clsx(FIGURE_COLUMN_CLASS, 'text-right');

interface PlayerListItemProps {
  player: ListedPlayer;
  isLast: boolean;
  isNameAbbreviated: boolean;
  onOpen: (playerId: string) => void;
}

export const PlayerListItem = memo(function PlayerListItem({
  player,
  isLast,
  isNameAbbreviated,
  onOpen,
}: PlayerListItemProps): ReactElement {
  const { name, position, injuryStatus } = player;
  const rosterName = player.teamNames.join(', ') || 'Free agent';
  const value = formatNumber(player.value);
  const form = formatNumber(player.form, 2);
  const por = formatSignedNumber(player.por, 1);
  const details = [name, position, injuryStatus, rosterName, `value ${value}`, `form ${form}`, `POR ${por}`];

  return (
    <View
      className={clsx('overflow-hidden border-x border-b border-outline bg-card', isLast && 'rounded-b-card')}
    >
      {/* The negative margin hides the row's divider under this border, which can follow the rounded corners. */}
      <View className="-mb-px">
        <Row
          aria-label={compact(details).join(', ')}
          isHighlighted={player.isOnOwnTeam}
          onPress={() => onOpen(player.playerId)}
        >
          <Jersey player={player} />
          <View className="-mr-1 flex-1">
            <AppText variant="row" numberOfLines={1}>
              {isNameAbbreviated ? abbreviatePlayerName(player) : name}
            </AppText>
            <View className="flex-row gap-1">
              <PositionLabel position={position} />
              {injuryStatus ? (
                <AppText variant="captionStrong" color="negative">
                  {abbreviateInjuryStatus(injuryStatus)}
                </AppText>
              ) : null}
              <AppText variant="caption" color="foregroundSecondary" numberOfLines={1} className="flex-1">
                {rosterName}
              </AppText>
            </View>
          </View>
          <View className="flex-row items-center">
            <AppText variant="figure" className={FIGURE_CLASS}>
              {value}
            </AppText>
            <AppText variant="figureSmall" color={getFormColor(player.form)} className={FIGURE_CLASS}>
              {form}
            </AppText>
            <AppText
              variant="figureSmall"
              color={player.por !== null && player.por > 0 ? 'foreground' : 'foregroundMuted'}
              className={FIGURE_CLASS}
            >
              {por}
            </AppText>
          </View>
        </Row>
      </View>
    </View>
  );
});
