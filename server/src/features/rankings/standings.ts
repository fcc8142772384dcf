import type { WinLossRecord } from '@rafters/contracts/leagues';
import { median, orderBy, round, sumBy, uniqBy } from 'es-toolkit';
import type { SeasonData, TeamData, TeamRecord } from '../../platforms/seasonData';

/** Returns the share of games won, with a tie as half a win, or 0 before the first game. */
export function calculateWinRate({ wins, losses, ties }: WinLossRecord): number {
  const gameCount = wins + losses + ties;
  return gameCount === 0 ? 0 : (wins + ties / 2) / gameCount;
}

interface TeamGame {
  teamId: string;
  week: number;
  points: number;
  opponentPoints: number;
  /** 1 for a win, 0 for a tie, -1 for a loss. */
  outcome: number;
}

const HOME_OUTCOMES = { home: 1, tie: 0, away: -1 };

function listRegularSeasonGames({ matchups }: SeasonData): TeamGame[] {
  return matchups.flatMap(({ kind, result, week, homeTeamId, awayTeamId, homePoints, awayPoints }) => {
    if (kind !== 'regular' || result === null) return [];
    return [
      {
        teamId: homeTeamId,
        week,
        points: homePoints,
        opponentPoints: awayPoints,
        outcome: HOME_OUTCOMES[result],
      },
      {
        teamId: awayTeamId,
        week,
        points: awayPoints,
        opponentPoints: homePoints,
        outcome: -HOME_OUTCOMES[result],
      },
    ];
  });
}

function deriveRecord(season: SeasonData, teamId: string): TeamRecord {
  const leagueGames = listRegularSeasonGames(season);
  // A doubleheader has two results but one score.
  const leagueScores = uniqBy(leagueGames, game => `${game.teamId}:${game.week}`);
  const games = leagueGames.filter(game => game.teamId === teamId);
  const scores = leagueScores.filter(score => score.teamId === teamId);

  const getMedianOutcome = ({ week, points }: TeamGame): number =>
    Math.sign(points - median(leagueScores.filter(score => score.week === week).map(score => score.points)));
  const outcomes = [
    ...games.map(game => game.outcome),
    ...(season.hasMedianGames ? scores.map(getMedianOutcome) : []),
  ];

  return {
    wins: outcomes.filter(outcome => outcome > 0).length,
    losses: outcomes.filter(outcome => outcome < 0).length,
    ties: outcomes.filter(outcome => outcome === 0).length,
    pointsFor: round(
      sumBy(scores, score => score.points),
      3,
    ),
    pointsAgainst: round(
      sumBy(games, game => game.opponentPoints),
      3,
    ),
  };
}

/** Orders a season's teams by win rate, then points for. A team without an official record gets one from the matchups. */
export function calculateStandings(
  season: SeasonData,
): { team: TeamData; record: TeamRecord; standingRank: number }[] {
  const standings = season.teams.map(team => ({
    team,
    record: team.record ?? deriveRecord(season, team.id),
  }));
  const orderedStandings = orderBy(
    standings,
    [({ record }) => calculateWinRate(record), ({ record }) => record.pointsFor, ({ team }) => team.id],
    ['desc', 'desc', 'asc'],
  );
  return orderedStandings.map((standing, index) => ({ ...standing, standingRank: index + 1 }));
}
