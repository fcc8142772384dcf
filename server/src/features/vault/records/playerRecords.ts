import type { PlayerSummary, Position } from '@rafters/contracts/football';
import { keyBy, range } from 'es-toolkit';
import { queryRows, type Database } from '../../../database/query';
import { listDistinctScores } from '../games';
import type { LeagueHistory } from '../history';
import { describeWeek, describeYears, type Candidate, type CandidatesByRecord } from './candidates';

type Span = 'week' | 'bench' | 'season' | 'career';

/** A team's week in a counted game. `gameIndex` is the game's index in chronological order. */
interface CountedWeek {
  gameIndex: number;
  seasonId: string | undefined;
  teamId: string;
  managerId: string;
  week: number;
  isSingleWeek: boolean;
}

interface PlayerLeader {
  span: Span;
  player: PlayerSummary;
  points: number;
  firstGameIndex: number;
  lastGameIndex: number;
}

/** Returns the top ten of each span, and for `week` of each position. The lineups are too many to load. */
function listPlayerLeaders(database: Database, countedWeeks: CountedWeek[]): Promise<PlayerLeader[]> {
  return queryRows(
    database,
    `WITH scores AS MATERIALIZED (
       SELECT "gameIndex" AS game_index, "teamId" AS team_id, "managerId" AS manager_id,
         "isSingleWeek" AS is_single_week, lineup.*
       FROM json_to_recordset($1) AS counted (
         "gameIndex" integer, "seasonId" uuid, "teamId" uuid, "managerId" uuid, week integer, "isSingleWeek" boolean),
       -- OFFSET 0 keeps this a primary key lookup while the statistics predate the import.
       LATERAL (
         SELECT player_id, points, is_starter FROM weekly_scores
         WHERE (season_id, week, team_id) = ("seasonId", counted.week, "teamId") AND points <> 0 OFFSET 0
       ) AS lineup
     ), season_totals AS (
       SELECT manager_id, player_id, sum(points) AS points,
         min(game_index) AS first_game_index, max(game_index) AS last_game_index
       FROM scores WHERE is_starter GROUP BY manager_id, team_id, player_id
     ), ranked_starts AS (
       SELECT player_id, points, game_index, rank() OVER (PARTITION BY position ORDER BY points DESC)
       FROM scores JOIN players ON players.id = player_id WHERE is_starter AND is_single_week
     ), leaders AS (
       (SELECT 'season' AS span, player_id, points, first_game_index, last_game_index FROM season_totals
        ORDER BY 3 DESC FETCH FIRST 10 ROWS WITH TIES)
       UNION ALL
       (SELECT 'career', player_id, sum(points), min(first_game_index), max(last_game_index) FROM season_totals
        GROUP BY manager_id, player_id ORDER BY 3 DESC FETCH FIRST 10 ROWS WITH TIES)
       UNION ALL
       (SELECT 'bench', player_id, points, game_index, game_index FROM scores WHERE NOT is_starter AND is_single_week
        ORDER BY 3 DESC FETCH FIRST 10 ROWS WITH TIES)
       UNION ALL
       SELECT 'week', player_id, points, game_index, game_index FROM ranked_starts WHERE rank <= 10
     )
     SELECT span, points, first_game_index, last_game_index,
       (SELECT summary FROM player_summaries WHERE player_id = leaders.player_id) AS player
     FROM leaders ORDER BY first_game_index, player_id`,
    [JSON.stringify(countedWeeks)],
  );
}

export async function loadPlayerCandidates(
  database: Database,
  history: LeagueHistory,
): Promise<CandidatesByRecord> {
  const games = listDistinctScores(history.games);
  const seasonsByYear = keyBy(history.teamSeasons, season => season.year);
  const countedWeeks = games.flatMap(({ team, year, week: firstWeek, weekCount }, gameIndex) =>
    range(firstWeek, firstWeek + weekCount).map(week => ({
      gameIndex,
      seasonId: seasonsByYear[year]?.seasonId,
      teamId: team.teamId,
      managerId: team.managerId,
      week,
      isSingleWeek: weekCount === 1,
    })),
  );
  const leaders = await listPlayerLeaders(database, countedWeeks);

  function toCandidate({
    span,
    player,
    points,
    firstGameIndex,
    lastGameIndex,
  }: PlayerLeader): Candidate | [] {
    const [firstGame, lastGame] = [games[firstGameIndex], games[lastGameIndex]];
    if (!firstGame || !lastGame) return [];
    const { team, year, matchupId } = lastGame;
    const candidate = { value: points, holder: team, player };
    if (span === 'career') return { ...candidate, period: describeYears([firstGame, lastGame]) };
    if (span === 'season') return { ...candidate, period: String(year), year };
    return { ...candidate, period: describeWeek(lastGame), year, matchupId };
  }

  const listCandidates = (span: Span): Candidate[] =>
    leaders.filter(leader => leader.span === span).flatMap(toCandidate);
  const starts = listCandidates('week');
  const listPositionStarts = (position: Position): Candidate[] =>
    starts.filter(start => start.player?.position === position);

  return {
    bestPlayerWeek: starts,
    bestPlayerSeason: listCandidates('season'),
    mostPlayerPointsForManager: listCandidates('career'),
    bestQuarterbackWeek: listPositionStarts('QB'),
    bestRunningBackWeek: listPositionStarts('RB'),
    bestReceiverWeek: listPositionStarts('WR'),
    bestTightEndWeek: listPositionStarts('TE'),
    bestBenchWeek: listCandidates('bench'),
  };
}
