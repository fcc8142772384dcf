import type { StaticScreenProps } from '@react-navigation/native';

export function ManagerScreen(_props: StaticScreenProps<{ leagueId: string; managerId: string }>): null {
  return null;
}
