import type { PlayerSummary } from '@rafters/contracts/football';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { DARK_COLORS } from '../../theme/colors';
import { FONT_FAMILIES } from '../../theme/fonts';
import { getNflTeamColors } from '../../theme/nflTeamColors';

const JERSEY_PATH =
  'M14 4q6 6 12 0l9 3.5q2 1 2.5 3L39 18l-7 2v15q0 2-2 2H10q-2 0-2-2V20l-7-2 1.5-7.5q.5-2 2.5-3z';

/** A player's picture: the number on the NFL team's colours. A team defence shows its team code. */
export function Jersey({ player, size = 36 }: { player: PlayerSummary; size?: number }): ReactElement {
  const { fill, text } = getNflTeamColors(player.nflTeam);
  const isDefence = player.position === 'DEF';
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Path d={JERSEY_PATH} fill={fill} stroke={DARK_COLORS.foreground} strokeOpacity={0.3} />
        <Text
          x={20}
          y={29}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.figure}
          fontSize={isDefence ? 12 : 18}
          fill={text}
        >
          {String((isDefence ? player.nflTeam : player.jerseyNumber) ?? '')}
        </Text>
      </Svg>
    </View>
  );
}
