import type { PickAsset } from '@rafters/contracts/trades';
import type { PoolClient } from 'pg';
import { listSeasons, type Season } from '../leagues/seasonQueries';
import { getPickValue } from '../values/pickValues';
import { getCurrentValues, listTradedPlayerValues, type TradedPlayerValue } from '../values/queries';
import { listSeasonTeams, listTransfers, type SeasonTeam, type Transfer } from './sourceQueries';

/** What a league's trades and rosters are valued from. */
export interface TradeHistory {
  seasons: Season[];
  newestSeason: Season;
  teams: SeasonTeam[];
  transfers: Transfer[];
  /** By player id. A retired or missing player has no entry. */
  currentValues: Map<string, number>;
  tradedPlayerValues: TradedPlayerValue[];
}

/** Returns null for a league without seasons. */
export async function loadTradeHistory(
  transaction: PoolClient,
  leagueId: string,
): Promise<TradeHistory | null> {
  const seasons = await listSeasons(transaction, leagueId);
  const newestSeason = seasons.at(-1);
  if (!newestSeason) return null;
  return {
    seasons,
    newestSeason,
    teams: await listSeasonTeams(transaction, leagueId),
    transfers: await listTransfers(transaction, leagueId),
    currentValues: await getCurrentValues(transaction, leagueId),
    tradedPlayerValues: await listTradedPlayerValues(transaction, leagueId),
  };
}

/** Returns the table value of `pick` during `season`. The draft that follows the season has the full value. */
export function getPickValueInSeason({ year, round }: PickAsset, season: Season): number {
  return getPickValue({ format: season.format, round, yearsAhead: Math.max(0, year - season.year - 1) });
}
