import { z } from 'zod';
import type { PlayerSummary } from './football';
import { weekSchema, yearSchema } from './http';
import type { TeamSummary } from './leagues';

/** `playoff` games lead to the title. Placement games and losers' brackets are `consolation`. */
export const MATCHUP_KINDS = ['regular', 'playoff', 'consolation'] as const;
export type MatchupKind = (typeof MATCHUP_KINDS)[number];

export const MATCHUP_RESULTS = ['home', 'away', 'tie'] as const;
export type MatchupResult = (typeof MATCHUP_RESULTS)[number];

export const scoreboardQuerySchema = z.object({ year: yearSchema.optional(), week: weekSchema.optional() });

export interface Matchup {
  id: string;
  year: number;
  /** The first of `weekCount` weeks. */
  week: number;
  weekCount: number;
  kind: MatchupKind;
  homeTeam: TeamSummary;
  awayTeam: TeamSummary;
  homePoints: number;
  awayPoints: number;
  /** The official result; null until the matchup is final. */
  result: MatchupResult | null;
}

export interface Scoreboard {
  year: number;
  /** Null if the season has no matchups. */
  week: number | null;
  /** The weeks in which a matchup starts. */
  weeks: number[];
  matchups: Matchup[];
}

export interface LineupEntry {
  teamId: string;
  week: number;
  player: PlayerSummary;
  points: number;
  isStarter: boolean;
  /** An index into `slotNames`; null on the bench, and on platforms without slots. */
  slotIndex: number | null;
}

export interface MatchupDetail extends Matchup {
  slotNames: string[];
  lineupEntries: LineupEntry[];
}
