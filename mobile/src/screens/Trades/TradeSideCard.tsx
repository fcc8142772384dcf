import type { TradeGrade } from '@rafters/contracts/tradeGrade';
import type { TradedAsset, TradeSide, TradeSummary } from '@rafters/contracts/trades';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { ListCard } from '../../components/Layout/Card';
import { ColumnLabel, HeaderRow, Row, RowText } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { AssetIdentity } from '../../components/Trade/AssetIdentity';
import { getGradeColor } from '../../components/Trade/GradeBadge';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { formatNumber } from '../../utils/formatNumber';

interface ValueColumnsProps extends Pick<TradedAsset, 'valueAtTrade' | 'valueNow' | 'isEstimate'> {
  /** Only the row of totals has grades. */
  grades?: { atTrade?: TradeGrade; now?: TradeGrade };
}

function GradeCaption({ grade }: { grade?: TradeGrade }): ReactElement {
  return (
    <AppText variant="small" color={getGradeColor(grade)}>
      {grade ? `Grade ${grade}` : 'No grade'}
    </AppText>
  );
}

function ValueColumns({ valueAtTrade, valueNow, isEstimate, grades }: ValueColumnsProps): ReactElement {
  const isMarked = isEstimate && valueAtTrade !== null;
  return (
    <>
      <View className="items-end">
        <AppText
          variant="figure"
          color="foregroundMuted"
          aria-label={`At trade: ${isMarked ? 'about ' : ''}${formatNumber(valueAtTrade)}`}
        >
          {isMarked ? '~' : ''}
          {formatNumber(valueAtTrade)}
        </AppText>
        {grades && <GradeCaption grade={grades.atTrade} />}
      </View>
      <View className="min-w-[52px] items-end">
        <AppText variant="figure" aria-label={`Now: ${formatNumber(valueNow)}`}>
          {formatNumber(valueNow)}
        </AppText>
        {grades && <GradeCaption grade={grades.now} />}
      </View>
    </>
  );
}

function describePointsSince(points: number): string {
  return `${formatNumber(points, 1)} pts since`;
}

interface TradeSideCardProps {
  leagueId: string;
  trade: TradeSummary;
  side: TradeSide;
}

export function TradeSideCard({ leagueId, trade, side }: TradeSideCardProps): ReactElement {
  const { openManager, openPlayer } = useLeagueLinks(leagueId);
  const { assets, results } = side;

  /** With two teams the sender goes without saying. */
  function describeSender({ fromTeamId }: TradedAsset): string | undefined {
    const sender = trade.sides.find(({ teamId }) => teamId === fromTeamId);
    return sender && trade.sides.length > 2 ? `from ${sender.name}` : undefined;
  }

  return (
    <ListCard>
      <HeaderRow title={`${side.name} get`}>
        <ColumnLabel>At trade</ColumnLabel>
        <ColumnLabel className="min-w-[52px]">Now</ColumnLabel>
      </HeaderRow>
      {assets.map((asset, index) => {
        const { player } = asset;
        return (
          <Row key={index} onPress={player ? () => openPlayer(player.playerId) : undefined}>
            <AssetIdentity
              asset={asset}
              detail={describePointsSince(asset.pointsSince)}
              note={describeSender(asset)}
            />
            <ValueColumns {...asset} />
          </Row>
        );
      })}
      <View className="bg-cardRaised">
        <Row onPress={() => openManager(side.managerId)}>
          <Avatar subject={side} />
          <RowText
            title={assets.length > 0 ? 'Total' : 'Nothing'}
            subtitle={describePointsSince(side.pointsSince)}
          />
          <ValueColumns
            valueAtTrade={side.valueAtTrade}
            valueNow={side.valueNow}
            isEstimate={assets.some(asset => asset.isEstimate || asset.valueAtTrade === null)}
            grades={{
              atTrade: results.valueAtTrade?.grade,
              now: side.isGradedAtTrade ? undefined : side.grade,
            }}
          />
        </Row>
      </View>
    </ListCard>
  );
}
