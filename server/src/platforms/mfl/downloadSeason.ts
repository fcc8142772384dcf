import type { z } from 'zod';
import type { SeasonDownload } from '../seasonDownload';
import type { MflApi } from './api';
import { getSeasonStart, isPastSeason } from './calendar';
import type { LeagueSeason } from './leagueLookup';
import { isConsolationBracket } from './mapPlayoffs';
import {
  bracketGamesSchema,
  bracketListSchema,
  draftUnitsSchema,
  rostersSchema,
  rulesSchema,
  scheduleSchema,
  standingsSchema,
  transactionsSchema,
  weeklyResultsSchema,
  type MflBracket,
  type MflSeason,
  type MflWeek,
} from './responses';

/** MFL's weeks continue through the NFL playoffs. */
const LAST_WEEK = 22;

function getLastWeekWithWinner(results: MflWeek[]): number {
  const decidedWeeks = results.filter(week =>
    week.matchup.some(matchup => matchup.franchise.some(({ result }) => result === 'W')),
  );
  return Math.max(0, ...decidedWeeks.map(({ week }) => week));
}

/** Sends one request at a time, so that the imports of several leagues take turns. */
export async function downloadSeason(
  api: MflApi,
  download: SeasonDownload,
  { year, leagueId, league }: LeagueSeason,
  now: Date,
): Promise<MflSeason> {
  function fetchList<Item>(
    type: string,
    schema: z.ZodType<Item[]>,
    parameters?: Record<string, string>,
  ): Promise<Item[]> {
    return api.fetchExport({ year, leagueId, type, parameters }, schema);
  }

  function fetchOptionalList<Item>(type: string, schema: z.ZodType<Item[]>): Promise<Item[]> {
    return download.trackOptional(fetchList(type, schema), []);
  }

  /** Fails as a whole, because another bracket could be mistaken for a missing championship. */
  async function fetchBrackets(): Promise<MflBracket[]> {
    const brackets: MflBracket[] = [];
    for (const summary of await fetchList('playoffBrackets', bracketListSchema)) {
      if (isConsolationBracket(summary)) continue;
      brackets.push({
        ...summary,
        games: await fetchList('playoffBracket', bracketGamesSchema, { BRACKET_ID: summary.id }),
      });
    }
    return brackets;
  }

  const isPast = isPastSeason(year, now);
  const hasStarted = now >= getSeasonStart(year);
  const resultsRequest = fetchList('weeklyResults', weeklyResultsSchema, { W: 'YTD' });
  const results = await (hasStarted
    ? download.trackRequired(resultsRequest)
    : download.trackOptional(resultsRequest, []));

  async function getCompletedWeek(): Promise<number> {
    if (isPast) return LAST_WEEK;
    const lastDecidedWeek = getLastWeekWithWinner(results);
    return hasStarted
      ? download.trackOptional(api.fetchCompletedWeek(year), lastDecidedWeek)
      : lastDecidedWeek;
  }

  return {
    year,
    league,
    hasStarted,
    results,
    completedWeek: await getCompletedWeek(),
    rules: await download.trackIfAvailable(fetchList('rules', rulesSchema), []),
    standings: await download.trackIfAvailable(fetchList('leagueStandings', standingsSchema), []),
    transactions: await fetchOptionalList('transactions', transactionsSchema),
    draftUnits: await fetchOptionalList('draftResults', draftUnitsSchema),
    brackets: await download.trackOptional(fetchBrackets(), []),
    schedule: isPast ? [] : await fetchOptionalList('schedule', scheduleSchema),
    rosters: isPast ? [] : await download.trackIfAvailable(fetchList('rosters', rostersSchema), []),
  };
}
