import { getNflWeekCount } from '@rafters/contracts/football';
import { compact, orderBy, range, uniq, uniqBy } from 'es-toolkit';
import type { Context } from '../../context';
import type { NflWeek } from '../../platforms/nflDataSource';
import {
  createSeasonProjectionsDownload,
  createWeekDownload,
  CURRENT_WEEK_DOWNLOAD,
  runDownloads,
  type NflDownload,
} from '../players/nflDownloads';
import { getSeasonTimeline, type SeasonTimeline } from '../players/seasonTimeline';
import { listUnsettledTradedPlayers } from './tradedPlayers';

const FIRST_STATS_YEAR = 2010;
const FIRST_PROJECTIONS_YEAR = 2018;
const STAT_CORRECTION_INTERVAL_HOURS = 24;
/** Less than a week, so that each weekly job finds the projections stale. */
const PRESEASON_PROJECTIONS_INTERVAL_HOURS = 6 * 24;

function listStatsDownloads({ seasons, nflWeek }: SeasonTimeline): NflDownload[] {
  return seasons
    .filter(season => season.usesNflStats && season.year >= FIRST_STATS_YEAR)
    .toReversed()
    .flatMap(({ year, lastFinalWeek }) =>
      range(1, Math.min(lastFinalWeek, getNflWeekCount(year)) + 1).map(week => {
        const isCorrectable = year === nflWeek?.year && week >= nflWeek.week - 1;
        return createWeekDownload(
          'stats',
          { year, week },
          isCorrectable ? STAT_CORRECTION_INTERVAL_HOURS : null,
        );
      }),
    );
}

/** A week's projections are never downloaded again, because the source edits them after the games. */
function listWeekProjectionsDownloads({ nflWeek }: SeasonTimeline, tradeWeeks: NflWeek[]): NflDownload[] {
  return uniqBy(compact([nflWeek, ...tradeWeeks]), ({ year, week }) => `${year}/${week}`)
    .filter(({ year, week }) => year >= FIRST_PROJECTIONS_YEAR && week >= 1 && week <= getNflWeekCount(year))
    .map(week => createWeekDownload('projections', week, null));
}

function listSeasonProjectionsDownloads({ seasons }: SeasonTimeline, tradeWeeks: NflWeek[]): NflDownload[] {
  const currentSeason = seasons.at(-1);
  return uniq(compact([currentSeason, ...tradeWeeks]).map(({ year }) => year))
    .filter(year => year >= FIRST_PROJECTIONS_YEAR)
    .map(year => {
      const isPreseason = year === currentSeason?.year && currentSeason.lastFinalWeek === 0;
      return createSeasonProjectionsDownload(year, isPreseason ? PRESEASON_PROJECTIONS_INTERVAL_HOURS : null);
    });
}

/** Downloads the missing or stale NFL data that the league's stats and values use, newest first. Returns whether any arrived. */
export async function downloadLeagueNflData(context: Context, leagueId: string): Promise<boolean> {
  await runDownloads(context, [CURRENT_WEEK_DOWNLOAD]);
  const timeline = await getSeasonTimeline(context.pool, leagueId);
  const tradedPlayers = await listUnsettledTradedPlayers(context.pool, leagueId);
  const tradeWeeks = orderBy(tradedPlayers, ['year', 'week'], ['desc', 'desc']);

  const results = await Promise.all([
    runDownloads(context, listStatsDownloads(timeline)),
    runDownloads(context, listWeekProjectionsDownloads(timeline, tradeWeeks)),
    runDownloads(context, listSeasonProjectionsDownloads(timeline, tradeWeeks)),
  ]);
  return results.includes(true);
}
