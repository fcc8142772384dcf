import type { League } from '@rafters/contracts/leagues';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Touchable } from '../../components/Button/Touchable';
import { SkeletonBlock } from '../../components/Skeleton/Skeleton';
import { useGetVaultSeasonQuery } from '../../store/api/vaultApi';
import { ChampionCard } from './Seasons/ChampionCard';

function LatestChampionCard({ leagueId, year }: { leagueId: string; year: number }): ReactElement | null {
  const navigation = useNavigation();
  const { currentData: season, isError } = useGetVaultSeasonQuery({ leagueId, year });
  // The feed below reports a failed connection. The block keeps the feed from moving when the card arrives.
  if (!season) return isError ? null : <SkeletonBlock className="h-[250px]" />;

  return (
    <Touchable onPress={() => navigation.navigate('VaultSeason', { leagueId, year })}>
      <ChampionCard season={season} />
    </Touchable>
  );
}

/** Shows the reigning champion from the final until the next season starts. */
export function OffseasonChampionCard({ league }: { league: League }): ReactElement | null {
  const season = league.seasons.find(({ status }) => status !== 'preseason');
  return season?.championTeamId ? <LatestChampionCard leagueId={league.id} year={season.year} /> : null;
}
