import type { LeagueCard } from '@rafters/contracts/leagues';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

type LeagueScreenName = 'ImportProgress' | 'ClaimTeam' | 'LeagueHome';

/** Returns the screen with the user's next step in `league`. */
export function getEntryScreenName(league: LeagueCard): LeagueScreenName {
  if (league.role === 'guest') return 'ClaimTeam';
  return league.lastSyncedAt === null ? 'ImportProgress' : 'LeagueHome';
}

/** Returns a function that opens a league's screen directly above My Leagues, so that Back skips the finished steps. */
export function useOpenLeague(): (
  screenName: LeagueScreenName,
  params: { leagueId: string; importedSeasonCount?: number },
) => void {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => navigation.reset({ index: 1, routes: [{ name: 'MyLeagues' }, { name, params }] }),
    [navigation],
  );
}
