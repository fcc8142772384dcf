import type { WinLossRecord } from '@rafters/contracts/leagues';

export type NflGameStatus = 'scheduled' | 'postponed' | 'live' | 'final' | 'cancelled';

export interface ScheduledGame {
  id: string;
  year: number;
  week: number;
  homeTeam: string;
  awayTeam: string;
  /** The time that ESPN lists, which can be a placeholder. */
  listedAt: Date;
  /** Null while the time is undecided or the game is postponed. */
  kickoffAt: Date | null;
}

export interface ScoreboardGame extends ScheduledGame {
  status: NflGameStatus;
  /** Both scores are null unless the game is live or final. */
  homeScore: number | null;
  awayScore: number | null;
  homeRecord: WinLossRecord | null;
  awayRecord: WinLossRecord | null;
}
