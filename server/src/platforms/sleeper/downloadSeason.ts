import { getNflWeekCount } from '@rafters/contracts/football';
import { range } from 'es-toolkit';
import type { SeasonFetchOptions } from '../platformAdapter';
import { createPlatformError } from '../platformError';
import { createSeasonDownload } from '../seasonDownload';
import type { SleeperApi } from './api';
import { getSeasonCalendar } from './calendar';
import {
  bracketGameSchema,
  draftPickSchema,
  draftSchema,
  matchupEntrySchema,
  rosterSchema,
  transactionSchema,
  userSchema,
  type SleeperDraft,
  type SleeperLeague,
  type SleeperSeason,
} from './responses';

interface DownloadPlan {
  matchupWeeks: number[];
  transactionWeeks: number[];
  includesDrafts: boolean;
  includesBrackets: boolean;
}

/** Plans the whole season, or only the latest weeks if no week has been finalised since `storedState`. */
function planDownload(league: SleeperLeague, storedState: SeasonFetchOptions['storedState']): DownloadPlan {
  const { status, lastFinalWeek, lastRegularWeek, weeksTotal } = getSeasonCalendar(league);
  const matchupWeeks = range(1, weeksTotal + 1);
  const transactionWeeks = range(1, getNflWeekCount(league.season) + 1);
  // Brackets are only provisionally seeded during the regular season.
  const includesBrackets = lastFinalWeek >= lastRegularWeek;
  if (storedState?.status !== status || storedState.lastFinalWeek !== lastFinalWeek) {
    return { matchupWeeks, transactionWeeks, includesBrackets, includesDrafts: true };
  }

  // The last final week can still get stat corrections. All playoff weeks are included, because a round can span two.
  const firstMatchupWeek = Math.min(lastFinalWeek, lastRegularWeek + 1);
  const currentWeek = Math.max(lastFinalWeek + 1, league.settings.leg);
  const lastMatchupWeek = includesBrackets ? weeksTotal : currentWeek;
  return {
    matchupWeeks: matchupWeeks.filter(week => week >= firstMatchupWeek && week <= lastMatchupWeek),
    transactionWeeks: transactionWeeks.filter(week => week >= lastFinalWeek && week <= currentWeek),
    includesBrackets,
    includesDrafts: lastFinalWeek === 0,
  };
}

async function fetchDrafts(api: SleeperApi, leagueId: string): Promise<SleeperDraft[]> {
  const listedDrafts = await api.fetchList(`/league/${leagueId}/drafts`, draftSchema);
  return Promise.all(
    listedDrafts.map(async listedDraft => {
      const path = `/draft/${listedDraft.draft_id}`;
      const [draft, picks] = await Promise.all([
        api.findObject(path, draftSchema),
        api.fetchList(`${path}/picks`, draftPickSchema),
      ]);
      return { ...(draft ?? listedDraft), picks };
    }),
  );
}

export async function downloadSeason(
  api: SleeperApi,
  league: SleeperLeague,
  options: SeasonFetchOptions,
): Promise<SleeperSeason> {
  const path = `/league/${league.league_id}`;
  const plan = planDownload(league, options.storedState);
  const { trackRequired, trackOptional, hasFailedRequest } = createSeasonDownload(options.reportProgress);

  async function fetchMatchupEntries(week: number): Promise<SleeperSeason['matchupEntries']> {
    const entries = await trackRequired(api.fetchList(`${path}/matchups/${week}`, matchupEntrySchema));
    return entries.map(entry => ({ ...entry, week }));
  }

  const [drafts, users, rosters, winnersBracket, losersBracket, matchupEntries, transactions] =
    await Promise.all([
      plan.includesDrafts ? trackOptional(fetchDrafts(api, league.league_id), []) : [],
      trackRequired(api.fetchList(`${path}/users`, userSchema)),
      trackRequired(api.fetchList(`${path}/rosters`, rosterSchema)),
      plan.includesBrackets
        ? trackOptional(api.fetchList(`${path}/winners_bracket`, bracketGameSchema), [])
        : [],
      plan.includesBrackets
        ? trackOptional(api.fetchList(`${path}/losers_bracket`, bracketGameSchema), [])
        : [],
      Promise.all(plan.matchupWeeks.map(fetchMatchupEntries)),
      Promise.all(
        plan.transactionWeeks.map(week =>
          trackRequired(api.fetchList(`${path}/transactions/${week}`, transactionSchema)),
        ),
      ),
    ]);
  if (users.length === 0 && rosters.some(roster => roster.owner_id)) {
    throw createPlatformError(
      'sleeper',
      'platform_malformed_response',
      `${path}/users: empty, but rosters have owners`,
    );
  }

  return {
    league,
    users,
    rosters,
    drafts,
    winnersBracket,
    losersBracket,
    matchupEntries: matchupEntries.flat(),
    transactions: transactions.flat(),
    hasFailedRequest: hasFailedRequest(),
  };
}
