import type { RosterSlot } from '@rafters/contracts/football';
import { keyBy, orderBy } from 'es-toolkit';
import { calculateMarketValues } from '../../server/src/features/values/marketValue';
import { listPlayerOutlooks } from '../../server/src/features/values/outlooks';
import { MARKETS, type NflDataSource } from '../../server/src/platforms/nflDataSource';
import { HALF_PPR_SCORING, ROSTER_SLOTS } from '../fakes/generator/simulation';

const YEAR = 2026;
const SUPERFLEX_SLOT: RosterSlot = { name: 'SUPER_FLEX', positions: ['QB', 'RB', 'WR', 'TE'] };

/** Ranks the players of each market from the season projections alone, for a 12-team half-PPR league without trades. */
export async function rankPreseasonPlayers(nflData: NflDataSource) {
  const { signal } = new AbortController();
  const seasonProjections = await nflData.fetchSeasonProjections(YEAR, signal);
  const startablePlayers = (await nflData.fetchPlayers(signal)).flatMap(player => {
    const position = SUPERFLEX_SLOT.positions.find(candidate => player.eligiblePositions.includes(candidate));
    return position ? { ...player, position, playerId: player.externalId } : [];
  });
  const playersById = keyBy(startablePlayers, player => player.playerId);

  return MARKETS.map(market => {
    const season = {
      year: YEAR,
      lastFinalWeek: 0,
      teamCount: 12,
      scoring: HALF_PPR_SCORING,
      format: market.startsWith('dynasty') ? ('dynasty' as const) : ('redraft' as const),
      rosterSlots: market.endsWith('superflex') ? [...ROSTER_SLOTS, SUPERFLEX_SLOT] : ROSTER_SLOTS,
      findPlayer: (playerId: string) => playersById[playerId] ?? null,
    };
    const values = calculateMarketValues(
      listPlayerOutlooks({ season, seasonProjections, points: new Map() }),
      season,
    );
    const players = [...values].map(([playerId, { value }]) => ({
      ...playersById[playerId],
      value,
      draftPosition: seasonProjections!.draftPositions[playerId][market],
    }));
    return { market, players: orderBy(players, ['value'], ['desc']) };
  });
}
