import type { StaticScreenProps } from '@react-navigation/native';

export function PlayerCareerScreen(_props: StaticScreenProps<{ leagueId: string; playerId: string }>): null {
  return null;
}
