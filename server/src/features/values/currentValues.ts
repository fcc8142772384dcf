import type { SeasonPlayer } from '../players/scoredSeasons';
import { listPlayedPoints } from '../players/weeklyPoints';
import { calculateMarketValues, type MarketValue, type PlayerOutlook } from './marketValue';
import { hasProjection, listPlayerOutlooks, type Evidence } from './outlooks';

const RESERVE_STATUSES = ['IR', 'PUP'];
/** The NFL's minimum stay on a reserve list. */
const RESERVE_WEEK_COUNT = 4;

/** The catalogue keeps many retired players active, so a player without a team needs a projection or a recent game. */
function isRetired({ playerId, nflTeam, isActive }: SeasonPlayer, evidence: Evidence): boolean {
  if (nflTeam) return false;
  const latestPoints = evidence.season.lastFinalWeek > 0 ? evidence.points : evidence.previousPoints;
  const hasRecentGame = listPlayedPoints(latestPoints?.get(playerId) ?? []).length > 0;
  return !isActive || !(hasRecentGame || hasProjection(evidence, playerId));
}

/** Adds to `evidence` what is known only for today: retirements, reserve lists and `premiums` (by player id). */
export function calculateCurrentValues(
  evidence: Evidence,
  premiums: Map<string, number>,
): Map<string, MarketValue> {
  const outlooks = listPlayerOutlooks(evidence).flatMap((outlook): PlayerOutlook | [] => {
    const player = evidence.season.findPlayer(outlook.playerId);
    if (!player || isRetired(player, evidence)) return [];
    const isOnReserve = RESERVE_STATUSES.some(status => status === player.injuryStatus);
    return {
      ...outlook,
      absentWeekCount: outlook.absentWeekCount + (isOnReserve ? RESERVE_WEEK_COUNT : 0),
      premium: premiums.get(outlook.playerId) ?? 0,
    };
  });
  return calculateMarketValues(outlooks, evidence.season);
}
