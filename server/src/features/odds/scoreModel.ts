import { mean, sum, sumBy } from 'es-toolkit';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import type { RaceTeam } from './playoffRace';

/** A team's mean is estimated as if it had also played this many league-average weeks. */
const PRIOR_WEEK_COUNT = 5;
/** Until scores vary, the weekly deviation is this share of the league's mean. */
const DEFAULT_RELATIVE_DEVIATION = 0.2;
/** Before the first score, all teams are alike, so the scale does not matter. */
const DEFAULT_MEAN = 100;

const BYTE_SUM_MEAN = 510;
const BYTE_SUM_DEVIATION = Math.sqrt((256 ** 2 - 1) / 3);

export interface ScoreDistribution {
  /** The estimate of the team's true mean. */
  mean: number;
  /** The standard error of that estimate. */
  meanError: number;
  /** The standard deviation of a week's score around the true mean. */
  weeklyDeviation: number;
}

/** Returns the pooled deviation of scores around their team's mean, or 0 before any team has two scores. */
function calculatePooledDeviation(teams: RaceTeam[]): number {
  const degreesOfFreedom = sumBy(teams, ({ scores }) => Math.max(scores.length - 1, 0));
  const squaredError = sumBy(teams, ({ scores }) => sumBy(scores, score => (score - mean(scores)) ** 2));
  return degreesOfFreedom === 0 ? 0 : Math.sqrt(squaredError / degreesOfFreedom);
}

export function estimateScoreDistribution({ scores }: RaceTeam, teams: RaceTeam[]): ScoreDistribution {
  const leagueMean = mean(teams.flatMap(team => team.scores)) || DEFAULT_MEAN;
  const weeklyDeviation = calculatePooledDeviation(teams) || leagueMean * DEFAULT_RELATIVE_DEVIATION;
  const weekCount = scores.length + PRIOR_WEEK_COUNT;
  return {
    mean: (sum(scores) + PRIOR_WEEK_COUNT * leagueMean) / weekCount,
    meanError: weeklyDeviation / Math.sqrt(weekCount),
    weeklyDeviation,
  };
}

/** Returns a nearly standard normal value: the scaled sum of four random bytes. */
export function drawNormal(generator: RandomGenerator): number {
  const bits = generator.next();
  const byteSum = (bits & 0xff) + ((bits >>> 8) & 0xff) + ((bits >>> 16) & 0xff) + (bits >>> 24);
  return (byteSum - BYTE_SUM_MEAN) / BYTE_SUM_DEVIATION;
}
