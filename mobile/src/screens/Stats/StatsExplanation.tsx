import type { PlayerTable } from '@rafters/contracts/players';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/Layout/Card';
import { ColumnLabel, HeaderRow, Row, RowText } from '../../components/Layout/Row';
import { ExplanationLink } from '../../components/Sheet/ExplanationLink';
import { AppText } from '../../components/Text/AppText';
import { PositionLabel } from '../../components/Text/PositionLabel';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { formatNumber } from '../../utils/formatNumber';
import { explainPlayerTable } from './explanations';

export function StatsExplanation({
  leagueId,
  table,
}: {
  leagueId: string;
  table: PlayerTable;
}): ReactElement {
  const { openPlayer } = useLeagueLinks(leagueId);
  const isFocused = useIsFocused();
  return (
    // A new key closes the sheet, which would otherwise cover the replacement player's screen.
    <ExplanationLink key={String(isFocused)} title="How it works" explanations={explainPlayerTable(table)}>
      {table.replacements.length > 0 && (
        <ListCard>
          <HeaderRow title="Replacement players">
            <ColumnLabel>PPG</ColumnLabel>
          </HeaderRow>
          {table.replacements.map(({ position, playerId, name, pointsPerGame }) => (
            <Row key={position} onPress={() => openPlayer(playerId)}>
              <View className="min-w-8">
                <PositionLabel position={position} />
              </View>
              <RowText title={name} />
              <AppText variant="figureSmall">{formatNumber(pointsPerGame, 1)}</AppText>
            </Row>
          ))}
        </ListCard>
      )}
    </ExplanationLink>
  );
}
