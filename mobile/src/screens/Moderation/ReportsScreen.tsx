import type { StaticScreenProps } from '@react-navigation/native';

export function ReportsScreen(_props: StaticScreenProps<{ leagueId: string }>): null {
  return null;
}
