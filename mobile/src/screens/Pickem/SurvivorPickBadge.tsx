import type { SurvivorPick } from '@rafters/contracts/picks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CornerMark } from './CornerMark';
import { getNickname, NflTeamBadge } from './NflTeamBadge';

export function SurvivorPickBadge({ pick, size }: { pick: SurvivorPick; size: number }): ReactElement {
  const description = pick.choice ? `${getNickname(pick.choice)}, ${pick.result}` : 'hidden until kickoff';
  return (
    <View accessible aria-label={`Week ${pick.week}: ${description}`}>
      <NflTeamBadge nflTeam={pick.choice} size={size} />
      {pick.result === 'lost' && <CornerMark hasLost />}
    </View>
  );
}
