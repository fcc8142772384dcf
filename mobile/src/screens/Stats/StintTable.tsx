import type { CareerStint } from '@rafters/contracts/players';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { ListCard } from '../../components/Layout/Card';
import { ColumnLabel, HeaderRow, Row, RowText } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';
import { describeAcquisition, describeStintYears } from './playerFormat';

function StintRow({ stint, onPress }: { stint: CareerStint; onPress: () => void }): ReactElement {
  const { team, weekCount, acquisition } = stint;
  const subtitle = joinDetails(describeStintYears(stint), acquisition && describeAcquisition(acquisition));
  const points = formatNumber(stint.points, stint.points < 1000 ? 1 : 0);
  const pointsPerGame = formatNumber(stint.pointsPerGame, 1);
  return (
    <Row
      aria-label={`${team.name}, ${subtitle}, ${formatCount(weekCount, 'week')}, ${points} points, ${pointsPerGame} per game`}
      onPress={onPress}
    >
      <Avatar subject={team} />
      <RowText title={team.name} subtitle={subtitle} />
      <AppText variant="figureSmall" color="foregroundMuted">
        {weekCount}
      </AppText>
      <AppText variant="figureSmall" className="min-w-10 text-right">
        {points}
      </AppText>
      <AppText variant="figure" color="highlightText" className="min-w-9 text-right">
        {pointsPerGame}
      </AppText>
    </Row>
  );
}

/** Lists `stints` newest first. */
export function StintTable({ leagueId, stints }: { leagueId: string; stints: CareerStint[] }): ReactElement {
  const { openManager } = useLeagueLinks(leagueId);
  return (
    <ListCard>
      <HeaderRow title="Roster">
        <ColumnLabel>Wks</ColumnLabel>
        <ColumnLabel className="min-w-10">Pts</ColumnLabel>
        <ColumnLabel className="min-w-9">PPG</ColumnLabel>
      </HeaderRow>
      {stints
        .map((stint, index) => (
          <StintRow key={index} stint={stint} onPress={() => openManager(stint.team.managerId)} />
        ))
        .reverse()}
    </ListCard>
  );
}
