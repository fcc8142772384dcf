import type { Position } from '@rafters/contracts/football';
import { memoize } from 'es-toolkit';
import type { Database } from '../../database/query';
import type { StatLines } from '../../platforms/nflDataSource';
import { getSeasonStatLines } from './nflQueries';
import { getRosteredPoints, listEligiblePlayers, type PlayerDetails } from './queries';
import { listStartedPositions } from './replacement';
import type { TimelineSeason } from './seasonTimeline';
import { calculateRosteredSeasonPoints, calculateSeasonPoints, type SeasonPoints } from './weeklyPoints';

export interface SeasonPlayer extends PlayerDetails {
  position: Position;
}

export interface ScoredSeason extends TimelineSeason {
  /** From the league's own scores and the NFL stats. */
  points: SeasonPoints;
  /** From the league's own scores only, so that neither downloads nor newer seasons change it. */
  rosteredPoints: SeasonPoints;
  hasNflStats: boolean;
  /** Returns the player with the position at which the season's lineup can start him, or null if it cannot. */
  findPlayer(playerId: string): SeasonPlayer | null;
}

function toSeasonPlayer(player: PlayerDetails | undefined, positions: Position[]): SeasonPlayer | null {
  if (!player) return null;
  const position =
    positions.find(candidate => candidate === player.position) ??
    positions.find(candidate => player.eligiblePositions.includes(candidate));
  return position ? { ...player, position } : null;
}

export async function loadScoredSeasons(
  database: Database,
  leagueId: string,
  seasons: TimelineSeason[],
): Promise<ScoredSeason[]> {
  const allPositions = listStartedPositions(seasons.flatMap(season => season.rosterSlots));
  const players = await listEligiblePlayers(database, allPositions);
  const playersById = new Map(players.map(player => [player.playerId, player]));

  const scoredSeasons: ScoredSeason[] = [];
  for (const season of seasons) {
    const positions = listStartedPositions(season.rosterSlots);
    const findPlayer = memoize((playerId: string) => toSeasonPlayer(playersById.get(playerId), positions));
    const getPosition = (playerId: string): Position | null => findPlayer(playerId)?.position ?? null;
    const rosteredPoints = await getRosteredPoints(database, leagueId, season.year);
    const statLines = season.usesNflStats
      ? await getSeasonStatLines(database, season.year)
      : new Map<number, StatLines>();
    scoredSeasons.push({
      ...season,
      findPlayer,
      points: calculateSeasonPoints({ ...season, rosteredPoints, statLines, getPosition }),
      rosteredPoints: calculateRosteredSeasonPoints(rosteredPoints, season.lastFinalWeek),
      hasNflStats: statLines.size > 0,
    });
  }
  return scoredSeasons;
}
