import type { League } from '@rafters/contracts/leagues';
import type { Rankings } from '@rafters/contracts/rankings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/Layout/Card';
import { RankedRow } from '../../components/Layout/RankedRow';
import { ColumnLabel, HeaderRow, RowText } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { formatNumber, formatRecord } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';

export function StandingsTable({ league, rankings }: { league: League; rankings: Rankings }): ReactElement {
  return (
    <ListCard>
      <HeaderRow title="Standings">
        <ColumnLabel>Record</ColumnLabel>
        <ColumnLabel className="min-w-14">PF / PA</ColumnLabel>
      </HeaderRow>
      {rankings.teams.map(team => (
        <RankedRow key={team.teamId} league={league} manager={team} rank={team.standingRank}>
          <RowText
            title={team.name}
            subtitle={joinDetails(
              team.division,
              team.power && `All-play ${formatRecord(team.power.allPlayRecord)}`,
            )}
          />
          <AppText variant="figure">{formatRecord(team)}</AppText>
          <View className="min-w-14 items-end">
            <AppText variant="figureSmall">{formatNumber(team.pointsFor, 1)}</AppText>
            <AppText variant="caption" color="foregroundSecondary">
              {formatNumber(team.pointsAgainst, 1)}
            </AppText>
          </View>
        </RankedRow>
      ))}
    </ListCard>
  );
}
