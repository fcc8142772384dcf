import { getNflWeekCount } from '@rafters/contracts/football';
import { clamp } from 'es-toolkit';
import type { Database } from '../../database/query';
import type { NflWeek } from '../../platforms/nflDataSource';
import { listSeasons, type Season } from '../leagues/seasonQueries';
import { findCurrentNflWeek } from './nflQueries';

/** Only a league's newest seasons use NFL stats, which take 18 requests a season. */
const NFL_STATS_SEASON_COUNT = 2;

export interface TimelineSeason extends Pick<
  Season,
  'year' | 'format' | 'scoring' | 'rosterSlots' | 'teamCount' | 'lastFinalWeek'
> {
  /** Null for an NFL season after the league's newest one. It has the newest one's settings. */
  id: string | null;
  usesNflStats: boolean;
}

export interface SeasonTimeline {
  /** Oldest first. The last one gives this week's values. Empty if the league has no season. */
  seasons: TimelineSeason[];
  nflWeek: NflWeek | null;
}

/** A league that has not renewed still needs this week's values, and so the current and the previous NFL season. */
function listLaterNflSeasons(newestSeason: Season, nflWeek: NflWeek): TimelineSeason[] {
  const { year, week } = nflWeek;
  return [
    { year: year - 1, lastFinalWeek: getNflWeekCount(year - 1) },
    { year, lastFinalWeek: clamp(week - 1, 0, getNflWeekCount(year)) },
  ]
    .filter(nflSeason => nflSeason.year > newestSeason.year)
    .map(nflSeason => ({ ...newestSeason, ...nflSeason, id: null, usesNflStats: true }));
}

export async function getSeasonTimeline(database: Database, leagueId: string): Promise<SeasonTimeline> {
  const leagueSeasons = await listSeasons(database, leagueId);
  const nflWeek = await findCurrentNflWeek(database);
  const seasons: TimelineSeason[] = leagueSeasons.map((season, index) => ({
    ...season,
    usesNflStats: index >= leagueSeasons.length - NFL_STATS_SEASON_COUNT,
  }));
  const newestSeason = leagueSeasons.at(-1);
  if (newestSeason && nflWeek) seasons.push(...listLaterNflSeasons(newestSeason, nflWeek));
  return { seasons, nflWeek };
}
