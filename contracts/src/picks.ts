import { z } from 'zod';
import { MAX_OPTION_LENGTH, type Contest, type Question } from './contests';
import { idSchema, weekSchema, yearSchema } from './http';
import type { TeamSummary, WinLossRecord } from './leagues';
import type { MatchupResult } from './matchups';
import { createTextSchema } from './text';

/** An NFL team's code, a league team's id, a manager's id or an option of a question. */
const choiceSchema = createTextSchema('A pick', MAX_OPTION_LENGTH);

export const weeklyPickSchema = z.object({ gameId: z.string().regex(/^[\w-]{1,36}$/), choice: choiceSchema });
export type WeeklyPickRequest = z.infer<typeof weeklyPickSchema>;

export const survivorPickSchema = z.object({ week: weekSchema, choice: choiceSchema });
export type SurvivorPickRequest = z.infer<typeof survivorPickSchema>;

export const predictionPickSchema = z.object({ questionId: idSchema.toLowerCase(), choice: choiceSchema });
export type PredictionPickRequest = z.infer<typeof predictionPickSchema>;

export type PickRequest = WeeklyPickRequest | SurvivorPickRequest | PredictionPickRequest;

/** An empty list voids the question, and null makes it unsettled again. */
export const answersRequestSchema = z.object({ answers: z.array(choiceSchema).nullable() });
export type AnswersRequest = z.infer<typeof answersRequestSchema>;

export const boardQuerySchema = z.object({ year: yearSchema.optional(), week: weekSchema.optional() });
export type BoardQuery = z.infer<typeof boardQuerySchema>;

export type PickResult = 'pending' | 'won' | 'lost' | 'void';
export type GameResult = MatchupResult | 'cancelled';

/** The picks that a member has yet to make this week. */
export interface PendingPicks {
  count: number;
  /** The earliest lock among them. */
  locksAt: string;
}

export interface Lock {
  /** Null while the NFL has not set the time. */
  locksAt: string | null;
  isLocked: boolean;
}

/** What a section of the Pick'em tab shows for one season. */
export interface BoardResponse<Board> {
  /** Countdowns follow this time, because the phone's clock can be wrong. */
  serverTime: string;
  /** The seasons that have such a board, newest first. */
  years: number[];
  /** True if all of `years` are over. */
  isOffseason: boolean;
  /** Null if the league has no such contest. */
  board: Board | null;
}

export interface MemberPick {
  userId: string;
  choice: string;
}

/** The picks of a game or question. */
export interface PickSummary {
  ownChoice: string | null;
  /** Null without a pick. */
  ownResult: PickResult | null;
  /** Everyone's picks. Empty until the lock. */
  picks: MemberPick[];
}

export interface GameSide {
  choice: string;
  /** Null for an NFL team. */
  team: TeamSummary | null;
  score: number | null;
  record: WinLossRecord | null;
}

/** An NFL game or a league matchup. */
export interface WeeklyGame extends Lock, PickSummary {
  gameId: string;
  home: GameSide;
  away: GameSide;
  result: GameResult | null;
}

export interface WeekSelection {
  /** Empty until the NFL has published the season's schedule. */
  weeks: number[];
  currentWeek: number;
  /** The week of the board's games. */
  week: number;
}

export interface WeeklyBoard extends Contest, WeekSelection {
  games: WeeklyGame[];
}

export interface SurvivorPick {
  week: number;
  /** Null for another member's pick before its lock. */
  choice: string | null;
  result: PickResult;
  isLocked: boolean;
}

export type SurvivorStatus = 'winner' | 'alive' | 'eliminated' | 'not_entered';

export interface SurvivorEntry {
  userId: string;
  status: SurvivorStatus;
  /** The week of the win or the elimination. */
  lastWeek: number | null;
  /** In week order, through `lastWeek`. */
  picks: SurvivorPick[];
}

export interface SurvivorGame extends Lock {
  homeTeam: string;
  awayTeam: string;
}

export interface SurvivorBoard extends Contest, WeekSelection {
  games: SurvivorGame[];
  /** One for each member, longest run first. */
  entries: SurvivorEntry[];
}

export interface Prediction extends Question, PickSummary {
  /** The correct choices. Null until the question is settled, and empty if it is void. */
  answers: string[] | null;
}

export interface PredictionsBoard extends Contest, Lock {
  /** The choices of a question without options. */
  managerIds: string[];
  predictions: Prediction[];
}
