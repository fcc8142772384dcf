import type { PlayerSummary } from './football';

export const RECORD_CATEGORIES = ['Week', 'Season', 'Career', 'Streak', 'Player'] as const;
export type RecordCategory = (typeof RECORD_CATEGORIES)[number];

/** `score` has two decimals and `total` one. A `rate` runs from 0 to 1. */
type RecordUnit = 'score' | 'total' | 'count' | 'rate';

export interface RecordDefinition {
  category: RecordCategory;
  /** Which end of the values holds the record. */
  extreme: 'max' | 'min';
  unit: RecordUnit;
  title: string;
}

function defineRecord(
  category: RecordCategory,
  extreme: RecordDefinition['extreme'],
  unit: RecordUnit,
  title: string,
): RecordDefinition {
  return { category, extreme, unit, title };
}

/** In display order. */
export const RECORD_DEFINITIONS = {
  highestWeek: defineRecord('Week', 'max', 'score', 'Highest week'),
  biggestBlowout: defineRecord('Week', 'max', 'score', 'Biggest blowout'),
  closestWin: defineRecord('Week', 'min', 'score', 'Closest win'),
  mostPointsInLoss: defineRecord('Week', 'max', 'score', 'Most points in a loss'),
  fewestPointsInWin: defineRecord('Week', 'min', 'score', 'Fewest points in a win'),
  lowestWeek: defineRecord('Week', 'min', 'score', 'Lowest week'),
  highestCombinedScore: defineRecord('Week', 'max', 'score', 'Biggest shootout'),
  highestPlayoffWeek: defineRecord('Week', 'max', 'score', 'Highest playoff week'),

  bestSeasonRecord: defineRecord('Season', 'max', 'rate', 'Best record'),
  mostSeasonPoints: defineRecord('Season', 'max', 'total', 'Most points in a season'),
  highestSeasonAverage: defineRecord('Season', 'max', 'score', 'Highest weekly average'),
  highestOpponentAverage: defineRecord('Season', 'max', 'score', 'Toughest schedule'),
  lowestSeasonAverage: defineRecord('Season', 'min', 'score', 'Lowest weekly average'),
  worstSeasonRecord: defineRecord('Season', 'min', 'rate', 'Worst record'),
  mostSeasonTrades: defineRecord('Season', 'max', 'count', 'Most trades in a season'),

  mostTitles: defineRecord('Career', 'max', 'count', 'Most titles'),
  mostCareerWins: defineRecord('Career', 'max', 'count', 'Most wins'),
  bestCareerWinRate: defineRecord('Career', 'max', 'rate', 'Best win rate'),
  mostCareerPoints: defineRecord('Career', 'max', 'total', 'Most career points'),
  mostPlayoffAppearances: defineRecord('Career', 'max', 'count', 'Most playoff trips'),
  mostPlayoffWins: defineRecord('Career', 'max', 'count', 'Most playoff wins'),
  mostWeeklyHighs: defineRecord('Career', 'max', 'count', 'Most weekly top scores'),

  longestWinStreak: defineRecord('Streak', 'max', 'count', 'Longest win streak'),
  longestLosingStreak: defineRecord('Streak', 'max', 'count', 'Longest losing streak'),
  longestPlayoffStreak: defineRecord('Streak', 'max', 'count', 'Longest playoff streak'),
  longestMissedPlayoffStreak: defineRecord('Streak', 'max', 'count', 'Longest playoff drought'),

  bestPlayerWeek: defineRecord('Player', 'max', 'score', 'Best game by a starter'),
  bestPlayerSeason: defineRecord('Player', 'max', 'total', 'Best season by a starter'),
  mostPlayerPointsForManager: defineRecord('Player', 'max', 'total', 'Most points for one manager'),
  bestQuarterbackWeek: defineRecord('Player', 'max', 'score', 'Best QB game'),
  bestRunningBackWeek: defineRecord('Player', 'max', 'score', 'Best RB game'),
  bestReceiverWeek: defineRecord('Player', 'max', 'score', 'Best WR game'),
  bestTightEndWeek: defineRecord('Player', 'max', 'score', 'Best TE game'),
  bestBenchWeek: defineRecord('Player', 'max', 'score', 'Best game on the bench'),
};

export type RecordKey = keyof typeof RECORD_DEFINITIONS;
export const RECORD_KEYS = Object.keys(RECORD_DEFINITIONS) as RecordKey[];

/** A manager, or someone whom only a typed-in season names. */
export interface Holder {
  managerId: string | null;
  name: string;
  avatarUrl: string | null;
  colorIndex?: number;
}

export interface RecordEntry {
  /** Equal values share a rank. */
  rank: number;
  value: number;
  holder: Holder;
  /** When it happened, such as "2022 Week 8" or "2019–2023". */
  period: string;
  /** Context, such as the opponent. */
  note?: string;
  /** The season in which it was set. Career entries have none. */
  year?: number;
  matchupId?: string;
  player?: PlayerSummary;
}

export interface LeagueRecord {
  recordKey: RecordKey;
  entries: RecordEntry[];
}

const DECIMAL_COUNTS: Record<RecordUnit, number> = { score: 2, total: 1, count: 0, rate: 1 };

export function formatRecordValue(recordKey: RecordKey, value: number): string {
  const { unit } = RECORD_DEFINITIONS[recordKey];
  return value.toLocaleString('en-US', {
    style: unit === 'rate' ? 'percent' : 'decimal',
    minimumFractionDigits: DECIMAL_COUNTS[unit],
    maximumFractionDigits: DECIMAL_COUNTS[unit],
  });
}
