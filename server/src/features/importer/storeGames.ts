import { uniq, uniqBy } from 'es-toolkit';
import type { PoolClient } from 'pg';
import { insertRows, upsertRows } from '../../database/bulkWrite';
import { executeStatement } from '../../database/query';
import type { MatchupData, PlayoffGameData, SeasonData, TeamWeekData } from '../../platforms/seasonData';
import type { SeasonIds } from './seasonIds';

export async function storeGames(transaction: PoolClient, ids: SeasonIds, season: SeasonData): Promise<void> {
  await storeTeamWeeks(transaction, ids, season.teamWeeks);
  await storeLineups(
    transaction,
    ids,
    season.teamWeeks.filter(teamWeek => teamWeek.lineup.length > 0),
  );
  await storeMatchups(transaction, ids, season.matchups);
  await storePlayoffGames(transaction, ids, season.playoffGames);
}

async function storeTeamWeeks(
  transaction: PoolClient,
  ids: SeasonIds,
  teamWeeks: TeamWeekData[],
): Promise<void> {
  const rows = teamWeeks.map(({ teamId, week, points }) => ({
    seasonId: ids.seasonId,
    week,
    teamId: ids.getTeamId(teamId),
    points,
  }));
  await upsertRows(transaction, 'team_weeks', ['season_id', 'week', 'team_id'], rows);
}

async function storeLineups(
  transaction: PoolClient,
  ids: SeasonIds,
  teamWeeks: TeamWeekData[],
): Promise<void> {
  const { seasonId } = ids;
  await executeStatement(
    transaction,
    `DELETE FROM weekly_scores
     WHERE season_id = $1 AND (week, team_id) IN (SELECT * FROM unnest($2::integer[], $3::uuid[]))`,
    [seasonId, teamWeeks.map(({ week }) => week), teamWeeks.map(({ teamId }) => ids.getTeamId(teamId))],
  );
  const rows = teamWeeks.flatMap(({ teamId, week, lineup }) => {
    const entries = lineup.map(entry => ({
      seasonId,
      week,
      teamId: ids.getTeamId(teamId),
      playerId: ids.getPlayerId(entry.playerId),
      points: entry.points,
      isStarter: entry.isStarter,
      slotIndex: entry.slotIndex,
    }));
    return uniqBy(entries, entry => entry.playerId);
  });
  await insertRows(transaction, 'weekly_scores', rows);
}

async function storeMatchups(
  transaction: PoolClient,
  ids: SeasonIds,
  matchups: MatchupData[],
): Promise<void> {
  const rows = matchups.map(matchup => ({
    ...matchup,
    seasonId: ids.seasonId,
    homeTeamId: ids.getTeamId(matchup.homeTeamId),
    awayTeamId: ids.getTeamId(matchup.awayTeamId),
  }));
  // A commissioner can change the pairings of a week that has not been played.
  await executeStatement(
    transaction,
    `DELETE FROM matchups
     WHERE season_id = $1 AND week = ANY($2) AND result IS NULL
       AND (week, home_team_id, away_team_id) NOT IN (SELECT * FROM unnest($3::integer[], $4::uuid[], $5::uuid[]))`,
    [
      ids.seasonId,
      uniq(rows.map(row => row.week)),
      rows.map(row => row.week),
      rows.map(row => row.homeTeamId),
      rows.map(row => row.awayTeamId),
    ],
  );
  await upsertRows(transaction, 'matchups', ['season_id', 'week', 'home_team_id', 'away_team_id'], rows);
}

async function storePlayoffGames(
  transaction: PoolClient,
  ids: SeasonIds,
  games: PlayoffGameData[],
): Promise<void> {
  if (games.length === 0) return;
  const rows = games.map(game => ({
    ...game,
    seasonId: ids.seasonId,
    homeTeamId: ids.findTeamId(game.homeTeamId),
    awayTeamId: ids.findTeamId(game.awayTeamId),
    winnerTeamId: ids.findTeamId(game.winnerTeamId),
  }));
  await executeStatement(transaction, 'DELETE FROM playoff_games WHERE season_id = $1', [ids.seasonId]);
  await insertRows(transaction, 'playoff_games', rows);
}
