import type { MatchupAward, WeekAwards } from '@rafters/contracts/autoPosts';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { formatNumber } from '../../utils/formatNumber';
import { HeadlineFigure } from './HeadlineFigure';

interface AwardTileProps {
  label: string;
  points: number;
  teamName: string;
  onPress: () => void;
}

function AwardTile({ label, points, teamName, onPress }: AwardTileProps): ReactElement {
  return (
    <Touchable onPress={onPress} className="flex-1 rounded-control bg-inset py-2 pl-2.5 pr-1">
      <AppText variant="figure">{formatNumber(points, 2)}</AppText>
      <AppText variant="small" color="highlightText">
        {label}
      </AppText>
      <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
        {teamName}
      </AppText>
    </Touchable>
  );
}

export function WeekAwardsContent({
  leagueId,
  awards,
}: {
  leagueId: string;
  awards: WeekAwards;
}): ReactElement {
  const { topScore, closestGame, blowout, benchPoints } = awards;
  const navigation = useNavigation();
  const { openManager } = useLeagueLinks(leagueId);

  const toMatchupTile = (
    label: string,
    { matchupId, margin, leadingTeam }: MatchupAward,
  ): AwardTileProps => ({
    label,
    points: margin,
    teamName: leadingTeam.name,
    onPress: () => navigation.navigate('Matchup', { leagueId, matchupId }),
  });
  const tiles = compact([
    closestGame && toMatchupTile('Closest', closestGame),
    blowout && toMatchupTile('Blowout', blowout),
    benchPoints && {
      label: 'Left on bench',
      points: benchPoints.points,
      teamName: benchPoints.team.name,
      onPress: () => openManager(benchPoints.team.managerId),
    },
  ]);

  return (
    <View className="gap-3">
      <HeadlineFigure
        leagueId={leagueId}
        manager={topScore.team}
        label="Top score"
        figure={formatNumber(topScore.points, 1)}
      />
      {tiles.length > 0 && (
        <View className="flex-row gap-2">
          {tiles.map(tile => (
            <AwardTile key={tile.label} {...tile} />
          ))}
        </View>
      )}
    </View>
  );
}
