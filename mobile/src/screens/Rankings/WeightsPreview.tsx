import { rankByPowerScore } from '@rafters/contracts/powerScore';
import type { PowerMetrics, RankedTeam } from '@rafters/contracts/rankings';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { ListCard } from '../../components/Layout/Card';
import { HeaderRow, Row, RowText } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { RankChange } from '../../components/Text/RankChange';

export function WeightsPreview({
  teams,
  weights,
}: {
  teams: RankedTeam[];
  weights: PowerMetrics;
}): ReactElement | null {
  const scoredTeams = teams.flatMap(({ power, ...team }) =>
    power ? { ...team, zScores: power.zScores, savedRank: power.rank } : [],
  );
  if (scoredTeams.length === 0) return null;

  return (
    <ListCard>
      <HeaderRow title="Preview" />
      {rankByPowerScore(scoredTeams, weights).map(team => (
        <Row key={team.teamId}>
          <AppText variant="figure" className="min-w-6 text-center">
            {team.rank}
          </AppText>
          <Avatar subject={team} size={28} />
          <RowText title={team.name} />
          <RankChange change={team.savedRank - team.rank} />
        </Row>
      ))}
    </ListCard>
  );
}
