import type { ManagerSummary, TeamSummary } from './leagues';

export interface TeamAward {
  team: TeamSummary;
  points: number;
}

export interface MatchupAward {
  matchupId: string;
  /** The team with more points, or the home team in a tie. */
  leadingTeam: TeamSummary;
  margin: number;
}

/** An award is null if no team earned it. */
export interface WeekAwards {
  topScore: TeamAward;
  closestGame: MatchupAward | null;
  blowout: MatchupAward | null;
  /** `points` is the best possible lineup's score minus the starters' score. */
  benchPoints: TeamAward | null;
}

export interface WeekResults extends WeekAwards {
  year: number;
  week: number;
}

export interface RecordMark {
  /** The figure as it is shown, such as "187.42". */
  valueText: string;
  holders: ManagerSummary[];
}

export interface BrokenRecord extends RecordMark {
  /** Such as "Highest score". */
  title: string;
  /** Such as "2026 · Week 10". */
  detail: string;
  previous: RecordMark | null;
}
