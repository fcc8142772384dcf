import type { SeasonProjections, StatLine, StatLines } from '../../platforms/nflDataSource';
import type { ScoredSeason } from '../players/scoredSeasons';
import {
  getLastPlayedWeek,
  scoreStatLine,
  type SeasonPoints,
  type WeeklyPoints,
} from '../players/weeklyPoints';
import { getDraftPositionValue } from './curves';
import { getMarket, type PlayerOutlook } from './marketValue';
import { getPickValue } from './pickValues';
import { calculateProjectedPoints, countAbsentWeeks, type PointsEvidence } from './projectedPoints';

/** A dynasty draft with more rounds is a startup draft of all players. */
const MAX_ROOKIE_DRAFT_ROUND_COUNT = 8;
const YEAR_MS = 365.25 * 24 * 60 * 60 * 1000;

/** A pick in the league's own draft. */
export interface DraftResult {
  round: number;
  roundCount: number;
  /** The overall pick number, or the rank by price in an auction. */
  rank: number;
}

/** What was known after `season.lastFinalWeek`. Later weeks in `points` are ignored. */
export interface Evidence {
  season: Pick<
    ScoredSeason,
    'year' | 'format' | 'scoring' | 'rosterSlots' | 'teamCount' | 'lastFinalWeek' | 'findPlayer'
  >;
  points: SeasonPoints;
  previousPoints?: SeasonPoints;
  weekProjections?: StatLines | null;
  seasonProjections?: SeasonProjections | null;
  /** By player id. */
  draftResults?: Map<string, DraftResult>;
}

/** Returns the time, in epoch milliseconds, that separates the season of `year` from the offseason before it. */
export function getSeasonStartMs(year: number): number {
  return Date.parse(`${year}-09-01`);
}

export function hasProjection({ weekProjections, seasonProjections }: Evidence, playerId: string): boolean {
  return Boolean(weekProjections?.[playerId] ?? seasonProjections?.statLines[playerId]);
}

/** Prefers average draft position to the league's own draft. */
function getDraftValue(
  evidence: Evidence,
  playerId: string,
  draftPosition: number | undefined,
): number | null {
  const { format } = evidence.season;
  if (draftPosition) return getDraftPositionValue(format, draftPosition);

  const result = evidence.draftResults?.get(playerId);
  // Where rosters carry over, a returning player's pick may be an unmarked keeper, or later than an offseason trade.
  const isCarriedOver = format !== 'redraft' && evidence.previousPoints?.has(playerId);
  if (!result || isCarriedOver) return null;
  return format === 'dynasty' && result.roundCount <= MAX_ROOKIE_DRAFT_ROUND_COUNT
    ? getPickValue({ format, round: result.round, yearsAhead: 0 })
    : getDraftPositionValue(format, result.rank);
}

/** Returns the outlook, without a trade premium, of each startable player that `evidence` mentions. */
export function listPlayerOutlooks(evidence: Evidence): PlayerOutlook[] {
  const { season, points, previousPoints, weekProjections, seasonProjections, draftResults } = evidence;
  const market = getMarket(season);
  const seasonStartMs = getSeasonStartMs(season.year);
  const getKnownPoints = (playerId: string): WeeklyPoints =>
    points.get(playerId)?.slice(0, season.lastFinalWeek) ?? [];
  // A week without anyone's score is missing data, not an absence.
  const lastScoredWeek = Math.max(0, ...[...points.keys()].map(getKnownPoints).map(getLastPlayedWeek));
  // A projection of 0 means that the league's scoring is unknown for its stats.
  const scoreProjection = (statLine?: StatLine): number | null =>
    (statLine && scoreStatLine(statLine, season.scoring)) || null;
  const playerIds = new Set([
    ...points.keys(),
    ...(previousPoints?.keys() ?? []),
    ...(draftResults?.keys() ?? []),
    ...Object.keys(weekProjections ?? {}),
    ...Object.keys(seasonProjections?.draftPositions ?? {}),
  ]);

  return [...playerIds].flatMap((playerId): PlayerOutlook | [] => {
    const player = season.findPlayer(playerId);
    if (!player) return [];
    const pointsEvidence: PointsEvidence = {
      weeklyPoints: getKnownPoints(playerId),
      previousWeeklyPoints: previousPoints?.get(playerId) ?? [],
      weekProjection: scoreProjection(weekProjections?.[playerId]),
      seasonProjection: scoreProjection(seasonProjections?.statLines[playerId]),
    };
    return {
      playerId,
      position: player.position,
      age: player.birthDate ? (seasonStartMs - Date.parse(player.birthDate)) / YEAR_MS : null,
      projectedPoints: calculateProjectedPoints(pointsEvidence),
      draftValue: getDraftValue(evidence, playerId, seasonProjections?.draftPositions[playerId]?.[market]),
      absentWeekCount: countAbsentWeeks(pointsEvidence, lastScoredWeek),
      premium: 0,
    };
  });
}
