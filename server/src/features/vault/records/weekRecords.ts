import { uniqBy } from 'es-toolkit';
import { hasCompleteScore, listDistinctScores, type TeamGame } from '../games';
import { describeWeek, type Candidate, type CandidatesByRecord } from './candidates';

function toCandidate(game: TeamGame, value: number): Candidate {
  const { team, opponent, year, matchupId } = game;
  return { value, holder: team, period: describeWeek(game), note: `vs ${opponent.name}`, year, matchupId };
}

function listScoreCandidates(games: TeamGame[]): Candidate[] {
  return listDistinctScores(games).map(game => toCandidate(game, game.points));
}

export function listWeekCandidates(allGames: TeamGame[]): CandidatesByRecord {
  const games = allGames.filter(game => game.weekCount === 1 && hasCompleteScore(game));
  const contestedGames = games.filter(game => game.opponentPoints !== 0);
  const wins = contestedGames.filter(game => game.outcome === 'win');
  const winsAndTies = uniqBy(
    contestedGames.filter(game => game.outcome !== 'loss'),
    game => game.matchupId,
  );
  const scores = listScoreCandidates(games);
  const margins = wins.map(game => toCandidate(game, game.points - game.opponentPoints));

  return {
    highestWeek: scores,
    lowestWeek: scores,
    biggestBlowout: margins,
    // A game that a tiebreaker decided has no margin.
    closestWin: margins.filter(margin => margin.value > 0),
    mostPointsInLoss: listScoreCandidates(games.filter(game => game.outcome === 'loss')),
    fewestPointsInWin: listScoreCandidates(wins),
    highestCombinedScore: winsAndTies.map(game => toCandidate(game, game.points + game.opponentPoints)),
    highestPlayoffWeek: listScoreCandidates(games.filter(game => game.isPlayoff)),
  };
}
