import { groupBy, sumBy } from 'es-toolkit';
import { calculateWinRate } from '../../rankings/standings';
import { calculatePointsPerGame, listDistinctScores, type TeamGame } from '../games';
import type { TeamSeason } from '../history';
import { describeWinsAndLosses, type Candidate, type CandidatesByRecord } from './candidates';

function listCandidates<Season extends TeamSeason>(
  seasons: Season[],
  getValue: (season: Season) => number | null,
): Candidate[] {
  return seasons.flatMap(season => {
    const { team, year } = season;
    const value = getValue(season);
    if (value === null) return [];
    return { value, holder: team, period: String(year), note: describeWinsAndLosses(season), year };
  });
}

/** Rates and point totals wait for the end of the regular season, so that a 2-0 start is not the best record. */
export function listSeasonCandidates(teamSeasons: TeamSeason[], allGames: TeamGame[]): CandidatesByRecord {
  const gamesByTeam = groupBy(
    allGames.filter(game => !game.isPlayoff),
    game => game.team.teamId,
  );
  const seasons = teamSeasons
    .filter(season => season.isRegularSeasonOver && season.wins + season.losses + season.ties > 0)
    .map(season => {
      const games = gamesByTeam[season.team.teamId] ?? [];
      return { ...season, games, scores: listDistinctScores(games) };
    });
  const scoredSeasons = seasons.filter(({ scores }) => scores.length > 0);
  const winRates = listCandidates(seasons, calculateWinRate);
  const averages = listCandidates(seasons, ({ scores }) => calculatePointsPerGame(scores, 'points'));

  return {
    bestSeasonRecord: winRates,
    worstSeasonRecord: winRates,
    mostSeasonPoints: listCandidates(scoredSeasons, ({ scores }) => sumBy(scores, score => score.points)),
    highestSeasonAverage: averages,
    lowestSeasonAverage: averages,
    highestOpponentAverage: listCandidates(seasons, ({ games }) =>
      calculatePointsPerGame(games, 'opponentPoints'),
    ),
    mostSeasonTrades: listCandidates(teamSeasons, season => season.tradeCount),
  };
}
