import { getNflWeekCount } from '@rafters/contracts/football';
import { chunk, compact, difference, findKey, range, uniq } from 'es-toolkit';
import type { SeasonFetchOptions } from '../platformAdapter';
import { getLastStartedWeek } from '../seasonCalendar';
import { createSeasonDownload } from '../seasonDownload';
import { FIRST_DETAILED_YEAR, type EspnApi } from './api';
import { getSeasonCalendar } from './calendar';
import {
  boxScoresSchema,
  draftSchema,
  leagueSchema,
  playerCardsSchema,
  transactionsSchema,
  type EspnDraftPick,
  type EspnLeague,
  type EspnLineup,
  type EspnPlayerCard,
  type EspnSeason,
  type EspnTransaction,
} from './responses';

/** Only `mMatchupScore` marks consolation games, and some old seasons have weekly points only in `mMatchup`. */
const LEAGUE_VIEWS = ['mSettings', 'mTeam', 'mRoster', 'mMatchup', 'mMatchupScore'];
const EXPECTED_REQUEST_COUNT = 40;
const PLAYER_CARDS_PER_REQUEST = 100;
/** The player ids of a draft pick that has not been made. */
const NO_PLAYER_IDS = ['-1', '0'];

interface SeasonSource {
  api: EspnApi;
  leagueId: string;
  year: number;
}

interface DownloadPlan {
  lineupWeeks: number[];
  transactionWeeks: number[];
  hasAllWeeks: boolean;
}

/** Plans the whole season, or only the latest weeks if no week has been finalised since `storedState`. */
function planDownload(
  league: EspnLeague,
  year: number,
  storedState: SeasonFetchOptions['storedState'],
): DownloadPlan {
  if (year < FIRST_DETAILED_YEAR) return { lineupWeeks: [], transactionWeeks: [], hasAllWeeks: true };
  const calendar = getSeasonCalendar(league);
  const isSameWeek = calendar.status === 'in_season' && storedState?.lastFinalWeek === calendar.lastFinalWeek;
  // Preseason transactions are in week 0.
  const firstWeek = isSameWeek ? calendar.lastFinalWeek : 0;
  const lastTransactionWeek = Math.min(league.status.latestScoringPeriod, getNflWeekCount(year));
  return {
    lineupWeeks: range(Math.max(firstWeek, 1), getLastStartedWeek(calendar) + 1),
    transactionWeeks: range(firstWeek, lastTransactionWeek + 1),
    hasAllWeeks: firstWeek === 0,
  };
}

async function fetchLineups(
  { api, ...season }: SeasonSource,
  league: EspnLeague,
  week: number,
): Promise<EspnLineup[]> {
  const periodId = findKey(league.settings.scheduleSettings.matchupPeriods, weeks => weeks.includes(week));
  if (!periodId) return [];
  const filter = { schedule: { filterMatchupPeriodIds: { value: [Number(periodId)] } } };
  const { schedule } = await api.fetchViews(
    { ...season, views: ['mBoxscore'], week, filter },
    boxScoresSchema,
  );
  return schedule
    .flatMap(({ home, away }) => compact([home, away]))
    .map(side => ({ week, teamId: side.teamId, entries: side.rosterForCurrentScoringPeriod?.entries ?? [] }));
}

async function fetchTransactions({ api, ...season }: SeasonSource, week: number): Promise<EspnTransaction[]> {
  return (await api.fetchViews({ ...season, views: ['mTransactions2'], week }, transactionsSchema))
    .transactions;
}

async function fetchDraftPicks({ api, ...season }: SeasonSource): Promise<EspnDraftPick[]> {
  const { draftDetail } = await api.fetchViews({ ...season, views: ['mDraftDetail'] }, draftSchema);
  return draftDetail.picks.filter(pick => !NO_PLAYER_IDS.includes(pick.playerId));
}

async function fetchPlayerCards(
  { api, ...season }: SeasonSource,
  playerIds: string[],
): Promise<EspnPlayerCard[]> {
  const filter = { players: { filterIds: { value: playerIds.map(Number) } } };
  return (await api.fetchViews({ ...season, views: ['kona_playercard'], filter }, playerCardsSchema)).players;
}

export async function downloadSeason(
  api: EspnApi,
  leagueId: string,
  year: number,
  options: SeasonFetchOptions,
): Promise<EspnSeason> {
  const source = { api, leagueId, year };
  const download = createSeasonDownload(options.reportProgress, EXPECTED_REQUEST_COUNT);

  async function collectOptional<Item>(requests: Promise<Item[]>[]): Promise<Item[]> {
    return (await Promise.all(requests.map(request => download.trackOptional(request, [])))).flat();
  }

  const league = await download.trackRequired(
    api.fetchViews({ leagueId, year, views: LEAGUE_VIEWS }, leagueSchema),
  );
  const plan = planDownload(league, year, options.storedState);
  const [draftPicks, lineups, weeklyTransactions] = await Promise.all([
    collectOptional([fetchDraftPicks(source)]),
    collectOptional(plan.lineupWeeks.map(week => fetchLineups(source, league, week))),
    collectOptional(plan.transactionWeeks.map(week => fetchTransactions(source, week))),
  ]);

  const rosterEntries = [
    ...league.teams.flatMap(team => team.roster?.entries ?? []),
    ...lineups.flatMap(lineup => lineup.entries),
  ];
  const transactionItems = weeklyTransactions.flatMap(transaction => transaction.items);
  const playerIds = uniq(
    [...rosterEntries, ...draftPicks, ...transactionItems].flatMap(item => item.playerId ?? []),
  );

  // The weekly lists omit the players of other teams' trades. Each player's card has the complete trade.
  const cardBatches = year >= FIRST_DETAILED_YEAR ? chunk(playerIds, PLAYER_CARDS_PER_REQUEST) : [];
  const cards = await collectOptional(cardBatches.map(batch => fetchPlayerCards(source, batch)));

  const players = [...rosterEntries.map(entry => entry.playerPoolEntry), ...cards].flatMap(
    item => item.player ?? [],
  );
  const unnamedIds = new Set(
    difference(
      playerIds,
      players.map(player => player.id),
    ),
  );
  const seasonPlayers = await collectOptional(unnamedIds.size > 0 ? [api.fetchPlayers(year)] : []);

  return {
    year,
    league,
    lineups,
    draftPicks,
    transactions: [...weeklyTransactions, ...cards.flatMap(card => card.transactions)],
    players: [...players, ...seasonPlayers.filter(player => unnamedIds.has(player.id))],
    hasAllWeeks: plan.hasAllWeeks,
    hasFailedRequest: download.hasFailedRequest(),
    hasTransientFailure: download.hasTransientFailure(),
  };
}
