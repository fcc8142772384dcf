import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import type { LeagueChange } from '../../feature';
import type { Job } from '../../jobs/jobQueue';
import { MARKETS } from '../../platforms/nflDataSource';
import { gradeLeagueTrades } from '../trades/grading';
import { downloadLeagueNflData } from './leagueDownloads';
import { hasValuation, listValuedLeagueIds } from './queries';
import { recalculateValues } from './recalculation';
import { copyCurrentValuesToNewTrades } from './tradedPlayers';
import { refitTradePremiums } from './tradePremiums';

/** Keeps a stopping instance from taking the job that it has just handed back. */
const RESUME_DELAY_SECONDS = 2;

interface RefreshRequest {
  leagueId: string;
  /** If false, the league is recalculated only if new NFL data arrives. */
  isStale: boolean;
  includesFit: boolean;
}

async function refreshLeague(
  context: Context,
  { leagueId, isStale, includesFit }: RefreshRequest,
): Promise<void> {
  const hasNewData = await downloadLeagueNflData(context, leagueId);
  if (!isStale && !hasNewData) return;
  await recalculateValues(context, leagueId, { usesNflData: true, includesFit });
  await gradeLeagueTrades(context, leagueId);
  context.realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
}

export const refreshLeagueValuesJob: Job<RefreshRequest> = {
  name: 'refresh-league-values',
  async run(context, request) {
    try {
      await refreshLeague(context, request);
    } catch (error) {
      if (!context.shutdownSignal.aborted) throw error;
      await context.jobs.sendJob(refreshLeagueValuesJob, request, RESUME_DELAY_SECONDS);
    }
  },
};

/** Runs on Wednesdays, when the NFL week has turned over. */
export const weeklyValuesJob: Job = {
  name: 'refresh-market-values',
  cron: '0 10 * * 3',
  async run({ pool, clock, jobs }) {
    for (const market of MARKETS)
      await runInTransaction(pool, transaction => refitTradePremiums(transaction, market, clock.getNow()));
    for (const leagueId of await listValuedLeagueIds(pool))
      await jobs.sendJob(refreshLeagueValuesJob, { leagueId, isStale: true, includesFit: false });
  },
};

/** Gives the later steps of a sync values to work with at once, and leaves downloads and the fit to a job. */
export async function prepareLeagueValues(context: Context, change: LeagueChange): Promise<void> {
  const { leagueId } = change;
  const isFirstValuation = !(await hasValuation(context.pool, leagueId));
  const isStale = isFirstValuation || change.changedSeasonIds.length > 0;

  if (isFirstValuation)
    await recalculateValues(context, leagueId, { usesNflData: false, includesFit: false });
  else if (isStale) await copyCurrentValuesToNewTrades(context.pool, leagueId);
  await context.jobs.sendJob(refreshLeagueValuesJob, { leagueId, isStale, includesFit: isFirstValuation });
}
