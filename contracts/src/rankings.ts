import { z } from 'zod';
import type { TeamSummary, WinLossRecord } from './leagues';

export const WEIGHT_TOTAL = 100;

/** One number for each metric of the power score. */
export interface PowerMetrics {
  pointsFor: number;
  allPlay: number;
  form: number;
}

export function sumWeights(weights: PowerMetrics): number {
  return weights.pointsFor + weights.allPlay + weights.form;
}

const weightSchema = z.int().min(0).max(WEIGHT_TOTAL);

export const rankingWeightsSchema = z
  .object({ pointsFor: weightSchema, allPlay: weightSchema, form: weightSchema })
  .refine(
    weights => sumWeights(weights) === WEIGHT_TOTAL,
    `The three weights must add up to ${WEIGHT_TOTAL}.`,
  );

export interface Standing extends TeamSummary, WinLossRecord {
  externalTeamId: string;
  division: string | null;
  standingRank: number;
  pointsFor: number;
  pointsAgainst: number;
}

export interface PowerRanking {
  rank: number;
  /** Ranks gained since the previous week; null after the first week. */
  rankChange: number | null;
  score: number;
  zScores: PowerMetrics;
  allPlayRecord: WinLossRecord;
  pointsPerGame: number;
}

/** Odds run from 0 to 1, and are exactly 0 or 1 only when the outcome is mathematically certain. */
export interface PlayoffOutlook {
  odds: number;
  /** The odds after winning the next game. Null if the team has none left. */
  oddsAfterWin: number | null;
  oddsAfterLoss: number | null;
  /** The mean number of wins at the end of the regular season. */
  projectedWins: number;
}

export interface RankedTeam extends Standing {
  /** Null until the team has a finalised regular-season week. */
  power: PowerRanking | null;
  /** Null outside the regular season, and without a complete schedule. */
  playoffOutlook: PlayoffOutlook | null;
}

export interface Rankings {
  year: number;
  playoffTeamCount: number;
  hasMedianGames: boolean;
  isRegularSeasonOver: boolean;
  weights: PowerMetrics;
  /** In standings order. */
  teams: RankedTeam[];
}
