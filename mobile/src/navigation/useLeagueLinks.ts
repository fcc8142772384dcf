import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

interface LeagueLinks {
  openManager(managerId: string): void;
  openPlayer(playerId: string): void;
  openTrade(tradeId: string): void;
}

/** Returns stable functions that push a screen, also from another screen of the same kind. */
export function useLeagueLinks(leagueId: string): LeagueLinks {
  const { dispatch } = useNavigation();
  return useMemo(
    () => ({
      openManager: managerId => dispatch(StackActions.push('Manager', { leagueId, managerId })),
      openPlayer: playerId => dispatch(StackActions.push('PlayerCareer', { leagueId, playerId })),
      openTrade: tradeId => dispatch(StackActions.push('TradeDetail', { leagueId, tradeId })),
    }),
    [dispatch, leagueId],
  );
}
