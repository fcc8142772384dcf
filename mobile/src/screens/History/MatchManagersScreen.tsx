import type { StaticScreenProps } from '@react-navigation/native';

export function MatchManagersScreen(_props: StaticScreenProps<{ leagueId: string }>): null {
  return null;
}
