import type { SeasonCoverage, SeasonSummary } from '@rafters/contracts/leagues';
import { joinDetails } from './formatText';

export const COVERAGE_NOTES: Record<SeasonCoverage, string | null> = {
  full: null,
  partial: 'Partial',
  scores_only: 'Scores only',
};

/** Returns "Preseason", "Week 11" or "Final". */
export function describeSeasonPhase({ status, lastFinalWeek, weeksTotal }: SeasonSummary): string {
  if (status === 'in_season') return `Week ${Math.min(lastFinalWeek + 1, weeksTotal)}`;
  return status === 'preseason' ? 'Preseason' : 'Final';
}

export function describeSeason(season: SeasonSummary): string {
  return joinDetails(describeSeasonPhase(season), COVERAGE_NOTES[season.coverage]);
}

/** Returns the newest of `seasons` that has results, so that a renewed league does not open on an empty table. */
export function findDefaultSeason(seasons: SeasonSummary[]): SeasonSummary | undefined {
  return seasons.find(season => season.lastFinalWeek > 0) ?? seasons[0];
}
