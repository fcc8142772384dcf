import { NFL_TEAMS } from '@rafters/contracts/football';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/Text/AppText';
import { getNflTeamColors } from '../../theme/nflTeamColors';

export function getNickname(nflTeam: string): string {
  return NFL_TEAMS[nflTeam]?.nickname ?? nflTeam;
}

/** The team's code on its colours. A null `nflTeam` is a pick that is still hidden. */
export function NflTeamBadge({
  nflTeam,
  size = 36,
}: {
  nflTeam: string | null;
  size?: number;
}): ReactElement {
  const { fill, text } = getNflTeamColors(nflTeam);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: fill }}
    >
      <AppText
        variant="figure"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.42, lineHeight: size * 0.54 }}
      >
        {nflTeam ?? '?'}
      </AppText>
    </View>
  );
}
