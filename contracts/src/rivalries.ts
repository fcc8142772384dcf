import { z } from 'zod';
import { idSchema } from './http';
import type { ManagerSummary, WinLossRecord } from './leagues';

export const rivalriesQuerySchema = z.object({ managerId: idSchema.optional() });

/** The record is the sum of the official regular-season records. */
export interface AllTimeRow extends WinLossRecord {
  manager: ManagerSummary;
  seasonCount: number;
  winRate: number;
  pointsFor: number;
  /** Null until a week is final. */
  pointsPerGame: number | null;
  playoffCount: number;
  titleCount: number;
}

export interface HeadToHeadRecord extends WinLossRecord {
  opponent: ManagerSummary;
}

export interface Rivalries {
  /** By wins, then win rate, then points. */
  allTimeTable: AllTimeRow[];
  /** The requested manager's record against each opponent, most meetings first. */
  opponents: HeadToHeadRecord[];
}

export type GameOutcome = 'win' | 'loss' | 'tie';

/** A final game, from one manager's side. */
export interface Meeting {
  matchupId: string;
  year: number;
  week: number;
  weekCount: number;
  isPlayoff: boolean;
  points: number;
  opponentPoints: number;
  outcome: GameOutcome;
}

export interface Rivalry extends WinLossRecord {
  manager: ManagerSummary;
  opponent: ManagerSummary;
  pointsPerGame: number | null;
  opponentPointsPerGame: number | null;
  playoffRecord: WinLossRecord;
  /** The run of equal outcomes that ends with the newest meeting. */
  streak: { outcome: GameOutcome; length: number } | null;
  /** Newest first. */
  meetings: Meeting[];
}
