import type { GameSide, WeeklyGame } from '@rafters/contracts/picks';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { formatNumber, formatRecord } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';
import { CornerMark } from './CornerMark';
import { getNickname, NflTeamBadge } from './NflTeamBadge';

export function getSideName({ team, choice }: GameSide): string {
  return team?.name ?? getNickname(choice);
}

interface GameSideButtonProps {
  game: WeeklyGame;
  sideName: 'home' | 'away';
  onPress: () => void;
}

export function GameSideButton({ game, sideName, onPress }: GameSideButtonProps): ReactElement {
  const side = game[sideName];
  const name = getSideName(side);
  const isPicked = side.choice === game.ownChoice;
  const isWinner = game.result === sideName;
  const score = side.score === null ? null : formatNumber(side.score, side.team ? 2 : 0);
  const detail = game.isLocked
    ? `${game.picks.filter(pick => pick.choice === side.choice).length} picked`
    : side.record && formatRecord(side.record);

  return (
    <Touchable
      role={game.isLocked ? 'button' : 'radio'}
      aria-checked={game.isLocked ? undefined : isPicked}
      aria-label={joinDetails(
        name,
        score,
        isWinner && 'won',
        detail,
        game.isLocked && isPicked && 'your pick',
      )}
      haptic="selection"
      onPress={onPress}
      className={clsx(
        'min-h-14 flex-1 flex-row items-center gap-1.5 rounded-2xl border py-1.5 pl-2 pr-1',
        isPicked ? 'border-primary bg-primaryTint' : 'border-outline bg-transparent',
      )}
    >
      {side.team ? (
        <Avatar subject={side.team} size={34} />
      ) : (
        <NflTeamBadge nflTeam={side.choice} size={34} />
      )}
      <View className="flex-1">
        <AppText variant="control" numberOfLines={side.team ? 2 : 1} adjustsFontSizeToFit={!side.team}>
          {name}
        </AppText>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-1.5 pr-1.5">
          {score ? (
            <AppText variant="figureSmall" color={isWinner ? 'highlightText' : 'foreground'}>
              {score}
            </AppText>
          ) : null}
          {detail ? (
            <AppText variant="caption" color="foregroundSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {isPicked && <CornerMark hasLost={game.ownResult === 'lost'} />}
    </Touchable>
  );
}
