import type { StaticScreenProps } from '@react-navigation/native';

export function TradeDetailScreen(_props: StaticScreenProps<{ leagueId: string; tradeId: string }>): null {
  return null;
}
