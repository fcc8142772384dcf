import type { SeasonSummary } from '@rafters/contracts/leagues';
import type { LeagueFormat } from '@rafters/contracts/linking';
import { range } from 'es-toolkit';
import type { DraftSize } from './sourceQueries';

const TRADABLE_DRAFT_COUNTS: Record<LeagueFormat, number> = { redraft: 0, keeper: 1, dynasty: 3 };
const DEFAULT_ROOKIE_ROUND_COUNT = 4;
/** A longer dynasty draft is the startup draft, whose size says nothing about rookie drafts. */
const MAX_ROOKIE_ROUND_COUNT = 10;

type NewestSeason = Pick<SeasonSummary, 'year' | 'status' | 'format'>;

export interface FuturePick {
  year: number;
  round: number;
  originalFranchiseKey: string;
  ownerFranchiseKey: string;
}

function getRoundCount(format: LeagueFormat, lastDraft: DraftSize | null): number {
  const roundCount = lastDraft?.roundCount ?? 0;
  const isRookieDraft = roundCount > 0 && roundCount <= MAX_ROOKIE_ROUND_COUNT;
  return format !== 'dynasty' || isRookieDraft ? roundCount : DEFAULT_ROOKIE_ROUND_COUNT;
}

/** Returns every pick of the coming drafts with its present owner. `tradedPicks` has one entry per transfer, oldest first. */
export function listFuturePicks(
  season: NewestSeason,
  lastDraft: DraftSize | null,
  franchiseKeys: string[],
  tradedPicks: FuturePick[],
): FuturePick[] {
  const isBeforeDraft = season.status === 'preseason' && lastDraft?.year !== season.year;
  const firstYear = isBeforeDraft ? season.year : season.year + 1;
  const years = range(firstYear, firstYear + TRADABLE_DRAFT_COUNTS[season.format]);
  const rounds = range(1, getRoundCount(season.format, lastDraft) + 1);

  return years.flatMap(year =>
    rounds.flatMap(round =>
      franchiseKeys.map(
        key =>
          tradedPicks.findLast(
            pick => pick.year === year && pick.round === round && pick.originalFranchiseKey === key,
          ) ?? { year, round, originalFranchiseKey: key, ownerFranchiseKey: key },
      ),
    ),
  );
}
