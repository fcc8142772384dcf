import type { SurvivorPick } from '@rafters/contracts/picks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CornerMark } from './CornerMark';
import { getNickname, NflTeamBadge } from './NflTeamBadge';

export function SurvivorPickBadge({ pick, size }: { pick: SurvivorPick; size: number }): ReactElement {
  const hasLost = pick.result === 'lost';
  const description = pick.choice ? `${getNickname(pick.choice)}, ${pick.result}` : 'hidden until kickoff';
  return (
    <View accessible aria-label={`Week ${pick.week}: ${description}`} className={hasLost ? 'pr-2' : 'pr-0'}>
      <NflTeamBadge nflTeam={pick.choice} size={size} />
      {hasLost && <CornerMark hasLost />}
    </View>
  );
}
