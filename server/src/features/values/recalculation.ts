import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { upsertRows } from '../../database/bulkWrite';
import { acquireTransactionLock } from '../../database/locks';
import { runInTransaction } from '../../database/transaction';
import type { NflWeek } from '../../platforms/nflDataSource';
import { lockAgainstDeletion } from '../leagues/leagueLock';
import { createStoredProjectionSource, NO_PROJECTIONS, type ProjectionSource } from '../players/nflQueries';
import { loadScoredSeasons, type ScoredSeason } from '../players/scoredSeasons';
import { getSeasonTimeline } from '../players/seasonTimeline';
import { storeSeasonStats } from '../players/storeSeasonStats';
import { calculateCurrentValues } from './currentValues';
import { calculateMarketValues, getMarket, type MarketValue } from './marketValue';
import { listPlayerOutlooks, type Evidence } from './outlooks';
import { getDraftResults, replaceCurrentValues } from './queries';
import { listUnsettledTradedPlayers, storeTradedPlayerValues } from './tradedPlayers';
import { getTradePremiums, listMarketLeagueIds, refitTradePremiums } from './tradePremiums';

/** In a larger market one more league hardly moves a price, so its trades wait for the weekly fit. */
const MAX_LEAGUE_COUNT_FOR_FIT = 200;

export interface RecalculationOptions {
  /** If false, only the league's own data is read, which is several times faster. */
  usesNflData: boolean;
  /** Whether to refit the premiums of the league's market first, if that market is small. */
  includesFit: boolean;
}

interface Valuation {
  transaction: PoolClient;
  leagueId: string;
  seasons: ScoredSeason[];
  nflWeek: NflWeek | null;
  projections: ProjectionSource;
}

async function loadValuation(
  transaction: PoolClient,
  leagueId: string,
  usesNflData: boolean,
): Promise<Valuation> {
  const { seasons, nflWeek } = await getSeasonTimeline(transaction, leagueId);
  const requestedSeasons = usesNflData
    ? seasons
    : seasons.map(season => ({ ...season, usesNflStats: false }));
  return {
    transaction,
    leagueId,
    nflWeek,
    seasons: await loadScoredSeasons(transaction, leagueId, requestedSeasons),
    projections: usesNflData ? createStoredProjectionSource(transaction) : NO_PROJECTIONS,
  };
}

async function loadEvidence(
  { transaction, seasons }: Valuation,
  season: ScoredSeason,
  pointsProperty: 'points' | 'rosteredPoints',
): Promise<Evidence> {
  return {
    season,
    points: season[pointsProperty],
    previousPoints: seasons.find(({ year }) => year === season.year - 1)?.[pointsProperty],
    draftResults: await getDraftResults(transaction, season.id),
  };
}

async function storeValuesAtTrades(valuation: Valuation): Promise<void> {
  const { transaction, leagueId, seasons, projections } = valuation;
  const tradedPlayers = await listUnsettledTradedPlayers(transaction, leagueId);
  for (const season of seasons) {
    const seasonPlayers = tradedPlayers.filter(player => player.year === season.year);
    if (seasonPlayers.length === 0) continue;
    const evidence = await loadEvidence(valuation, season, 'rosteredPoints');
    await storeTradedPlayerValues(transaction, evidence, seasonPlayers, projections);
  }
}

async function storeCurrentValues(
  valuation: Valuation,
  season: ScoredSeason,
): Promise<Map<string, MarketValue>> {
  const { transaction, leagueId, nflWeek, projections } = valuation;
  const evidence: Evidence = {
    ...(await loadEvidence(valuation, season, 'points')),
    weekProjections: nflWeek?.year === season.year ? await projections.findWeekProjections(nflWeek) : null,
    seasonProjections: await projections.findSeasonProjections(season.year),
  };
  const values = calculateCurrentValues(evidence, await getTradePremiums(transaction, getMarket(season)));
  await replaceCurrentValues(transaction, leagueId, values);
  return values;
}

/** The league's newest season lists `currentValues`; an earlier one lists the values at its end. */
async function storeStats(valuation: Valuation, currentValues: Map<string, MarketValue>): Promise<void> {
  const newestSeason = valuation.seasons.findLast(season => season.id !== null);
  for (const season of valuation.seasons) {
    if (season.id === null) continue;
    const isNewestSeason = season === newestSeason;
    const values = isNewestSeason
      ? currentValues
      : calculateMarketValues(listPlayerOutlooks(await loadEvidence(valuation, season, 'points')), season);
    await storeSeasonStats(valuation.transaction, season.id, { season, isNewestSeason, values });
  }
}

/** Recalculates a league's values at its trades, its current values and its player stats, from stored data. */
export function recalculateValues(
  { pool, clock }: Context,
  leagueId: string,
  { usesNflData, includesFit }: RecalculationOptions,
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    await acquireTransactionLock(transaction, `values:${leagueId}`);
    await lockAgainstDeletion(transaction, leagueId);
    const valuation = await loadValuation(transaction, leagueId, usesNflData);
    const currentSeason = valuation.seasons.at(-1);
    if (!currentSeason) return;

    const market = getMarket(currentSeason);
    const calculatedAt = clock.getNow();
    await upsertRows(transaction, 'league_valuations', ['league_id'], [{ leagueId, market, calculatedAt }]);
    await storeValuesAtTrades(valuation);
    if (includesFit && (await listMarketLeagueIds(transaction, market)).length <= MAX_LEAGUE_COUNT_FOR_FIT)
      await refitTradePremiums(transaction, market, calculatedAt);
    await storeStats(valuation, await storeCurrentValues(valuation, currentSeason));
  });
}
