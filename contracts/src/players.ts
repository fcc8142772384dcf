import type { PlayerSummary, Position } from './football';
import type { TeamSummary } from './leagues';
import type { TradeSummary } from './trades';

export const FORM_WEEK_COUNT = 3;
export const MAX_PLAYER_VALUE = 10_000;

export interface PlayerFigures extends PlayerSummary {
  injuryStatus: string | null;
  value: number;
  /** Null under `FORM_WEEK_COUNT` games, or if the season mean is not positive. */
  form: number | null;
  /** Points per game over the replacement player. Null without a game. */
  por: number | null;
}

export interface PlayerRow extends PlayerFigures {
  /** Indexes into `PlayerTable.teams`: none for a free agent, several if each conference has its own player pool. */
  teamIndexes: number[];
}

export interface ReplacementPlayer {
  position: Position;
  playerId: string;
  name: string;
  pointsPerGame: number;
}

/** One season's players. The phone sorts and filters them. */
export interface PlayerTable {
  year: number;
  /** False for earlier seasons, whose rosters and values are those at the season's end. */
  isNewestSeason: boolean;
  /** False if only the league's own scores were used, so that weeks as a free agent are missing. */
  hasNflStats: boolean;
  /** The positions that the season's lineup can start. */
  positions: Position[];
  teams: TeamSummary[];
  replacements: ReplacementPlayer[];
  players: PlayerRow[];
}

export type Acquisition =
  | { type: 'draft'; round: number; pickInRound: number }
  | { type: 'auction' | 'waiver'; price: number | null }
  | { type: 'keeper' | 'trade' | 'free_agent' | 'commissioner' };

/** Both ends are inclusive. */
export interface StintRange {
  startYear: number;
  startWeek: number;
  endYear: number;
  endWeek: number;
}

export interface CareerStint extends StintRange {
  /** The manager's team in the stint's last season. */
  team: TeamSummary;
  weekCount: number;
  points: number;
  pointsPerGame: number | null;
  acquisition: Acquisition | null;
}

export interface CareerGame {
  year: number;
  week: number;
  points: number;
  /** An index into `PlayerCareer.stints`; null for a game as a free agent. */
  stintIndex: number | null;
}

export interface PlayerCareer {
  /** Form and POR are those of the newest season. */
  player: PlayerFigures;
  /** Oldest first. */
  stints: CareerStint[];
  /** Played weeks, oldest first. */
  games: CareerGame[];
  trades: TradeSummary[];
}
