import type { WinLossRecord } from '@rafters/contracts/leagues';
import { rankByPowerScore } from '@rafters/contracts/powerScore';
import type { PowerMetrics, PowerRanking } from '@rafters/contracts/rankings';
import { groupBy, mean, meanBy, sortBy, sumBy } from 'es-toolkit';
import { calculateWinRate } from './standings';

const FORM_WEEK_COUNT = 3;
/** Equal values can have a deviation this small from floating-point error. */
const ZERO_DEVIATION = 1e-9;

export interface TeamScore {
  teamId: string;
  week: number;
  points: number;
}

type TeamMetrics = { teamId: string } & Pick<PowerRanking, 'zScores' | 'allPlayRecord' | 'pointsPerGame'>;

/** Returns the z-score of `value` by the population deviation, or 0 if all of `population` is equal. */
export function calculateZScore(value: number, population: number[]): number {
  const populationMean = mean(population);
  const deviation = Math.sqrt(meanBy(population, member => (member - populationMean) ** 2));
  return deviation < ZERO_DEVIATION ? 0 : (value - populationMean) / deviation;
}

/** Returns the record that a team would have if it had played every other team in each week of `teamScores`. */
function calculateAllPlayRecord(
  teamScores: TeamScore[],
  scoresByWeek: Record<number, TeamScore[]>,
): WinLossRecord {
  const margins = teamScores.flatMap(score =>
    (scoresByWeek[score.week] ?? [])
      .filter(other => other.teamId !== score.teamId)
      .map(other => score.points - other.points),
  );
  return {
    wins: margins.filter(margin => margin > 0).length,
    losses: margins.filter(margin => margin < 0).length,
    ties: margins.filter(margin => margin === 0).length,
  };
}

function calculateTeamMetrics(scores: TeamScore[]): TeamMetrics[] {
  const scoresByWeek = groupBy(scores, score => score.week);
  const scoresByTeam = groupBy(sortBy(scores, ['week']), score => score.teamId);
  const teams = Object.entries(scoresByTeam).map(([teamId, teamScores]) => {
    const allPlayRecord = calculateAllPlayRecord(teamScores, scoresByWeek);
    const metrics: PowerMetrics = {
      pointsFor: sumBy(teamScores, score => score.points),
      allPlay: calculateWinRate(allPlayRecord),
      form: meanBy(teamScores.slice(-FORM_WEEK_COUNT), score => score.points),
    };
    return { teamId, allPlayRecord, metrics, pointsPerGame: metrics.pointsFor / teamScores.length };
  });

  return teams.map(({ metrics, ...team }) => {
    const getZScore = (metric: keyof PowerMetrics): number =>
      calculateZScore(
        metrics[metric],
        teams.map(other => other.metrics[metric]),
      );
    return {
      ...team,
      zScores: { pointsFor: getZScore('pointsFor'), allPlay: getZScore('allPlay'), form: getZScore('form') },
    };
  });
}

/** Ranks one season's teams by their finalised regular-season `scores`, and compares with the week before. */
export function calculatePowerRankings(
  scores: TeamScore[],
  weights: PowerMetrics,
): (PowerRanking & { teamId: string })[] {
  const lastWeek = Math.max(...scores.map(score => score.week));
  const previousScores = scores.filter(score => score.week < lastWeek);
  const previousRankings = rankByPowerScore(calculateTeamMetrics(previousScores), weights);

  return rankByPowerScore(calculateTeamMetrics(scores), weights).map(team => {
    const previous = previousRankings.find(({ teamId }) => teamId === team.teamId);
    return { ...team, rankChange: previous ? previous.rank - team.rank : null };
  });
}
