import type { WinLossRecord } from '@rafters/contracts/leagues';

export interface RaceTeam extends WinLossRecord {
  teamId: string;
  division: string | null;
  pointsFor: number;
  /** The points of each finalised regular-season week. */
  scores: number[];
}

export interface ScheduledGame {
  week: number;
  homeTeamId: string;
  awayTeamId: string;
}

/** A regular season in progress. */
export interface PlayoffRace {
  teams: RaceTeam[];
  /** In week order. */
  remainingGames: ScheduledGame[];
  playoffTeamCount: number;
  hasMedianGames: boolean;
}
