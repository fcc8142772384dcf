import type { TeamSummary, WinLossRecord } from '@rafters/contracts/leagues';
import type { MatchupKind, MatchupResult } from '@rafters/contracts/matchups';
import type { GameOutcome, Meeting } from '@rafters/contracts/rivalries';
import { sortBy, sumBy, uniqBy } from 'es-toolkit';

export interface StoredMatchup {
  matchupId: string;
  year: number;
  week: number;
  weekCount: number;
  kind: MatchupKind;
  homeTeamId: string;
  awayTeamId: string;
  homePoints: number;
  awayPoints: number;
  result: MatchupResult | null;
}

/** One team's side of a counted matchup. */
export interface TeamGame extends Meeting {
  team: TeamSummary;
  opponent: TeamSummary;
}

/** Excludes unfinished and consolation games, and 0-0 ties, which were never played. */
export function isCountedMatchup({ kind, result, homePoints, awayPoints }: StoredMatchup): boolean {
  const isUnplayed = result === 'tie' && homePoints === 0 && awayPoints === 0;
  return result !== null && kind !== 'consolation' && !isUnplayed;
}

function getOutcome(result: MatchupResult | null, side: 'home' | 'away'): GameOutcome {
  if (result === 'tie') return 'tie';
  return result === side ? 'win' : 'loss';
}

export function toMeeting(matchup: StoredMatchup, side: 'home' | 'away'): Meeting {
  const { matchupId, year, week, weekCount, homePoints, awayPoints } = matchup;
  return {
    matchupId,
    year,
    week,
    weekCount,
    isPlayoff: matchup.kind === 'playoff',
    points: side === 'home' ? homePoints : awayPoints,
    opponentPoints: side === 'home' ? awayPoints : homePoints,
    outcome: getOutcome(matchup.result, side),
  };
}

/** Returns both sides of each counted matchup, oldest first. A doubleheader lists the lower opposing score first. */
export function listTeamGames(matchups: StoredMatchup[], teams: TeamSummary[]): TeamGame[] {
  const teamsById = new Map(teams.map(team => [team.teamId, team]));
  const games = matchups.filter(isCountedMatchup).flatMap(matchup => {
    const homeTeam = teamsById.get(matchup.homeTeamId);
    const awayTeam = teamsById.get(matchup.awayTeamId);
    if (!homeTeam || !awayTeam) return [];
    return [
      { team: homeTeam, opponent: awayTeam, ...toMeeting(matchup, 'home') },
      { team: awayTeam, opponent: homeTeam, ...toMeeting(matchup, 'away') },
    ];
  });
  return sortBy(games, ['year', 'week', 'opponentPoints']);
}

/** A score of 0 is missing data, and an official win with fewer points lacks a starter's score. */
export function hasCompleteScore({ points, opponentPoints, outcome }: Meeting): boolean {
  return points !== 0 && !(outcome === 'win' && points < opponentPoints);
}

/** Keeps one game for each team and week that has a score, because a doubleheader has two results but one score. */
export function listDistinctScores(games: TeamGame[]): TeamGame[] {
  return uniqBy(
    games.filter(game => game.points !== 0),
    game => `${game.team.teamId}:${game.week}`,
  );
}

/** Divides by weeks, not by results, and skips missing scores. Returns null if no score is left. */
export function calculatePointsPerGame(games: Meeting[], side: 'points' | 'opponentPoints'): number | null {
  const scoredGames = games.filter(game => game[side] !== 0);
  if (scoredGames.length === 0) return null;
  return sumBy(scoredGames, game => game[side]) / sumBy(scoredGames, game => game.weekCount);
}

export function countOutcomes(games: Meeting[]): WinLossRecord {
  const countGames = (outcome: GameOutcome): number => games.filter(game => game.outcome === outcome).length;
  return { wins: countGames('win'), losses: countGames('loss'), ties: countGames('tie') };
}

/** Returns a number that orders weeks across seasons. */
export function getWeekKey({ year, week }: Pick<Meeting, 'year' | 'week'>): number {
  return year * 100 + week;
}
