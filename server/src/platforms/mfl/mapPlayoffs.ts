import { sortBy, uniq } from 'es-toolkit';
import type { PlayoffGameData } from '../seasonData';
import { isTeamId } from './ids';
import type { MflBracket, MflBracketGame, MflBracketSummary, MflSeason } from './responses';

const CONSOLATION_PATTERN = /consolation|toilet|loser|\b(\d+(st|nd|rd|th)|third|fifth|last) place/i;
const QUALIFIER_PATTERN = /conference|division|\b[AN]FC\b/i;

/** Saves the request for a bracket that cannot lead to the title. */
export function isConsolationBracket({ name }: MflBracketSummary): boolean {
  return CONSOLATION_PATTERN.test(name.replace(/1st place/i, ''));
}

function listSides(games: MflBracketGame[]): MflBracketGame['home'][] {
  return games.flatMap(({ home, away }) => [home, away]);
}

/** Returns the brackets whose winners advance into `bracket`. */
function listQualifiers(bracket: MflBracket, brackets: MflBracket[]): MflBracket[] {
  return brackets.filter(
    other =>
      other !== bracket &&
      listSides(bracket.games).some(side => side.winner_of_game && side.bracket === other.id),
  );
}

/**
 * No field marks the championship bracket. It takes no losers, sends its winner nowhere, and is not named for a part of the
 * league. Of several, one that other brackets lead to comes first, and then the lowest id.
 */
function findChampionshipBracket(brackets: MflBracket[]): MflBracket | undefined {
  const qualifiers = brackets.flatMap(bracket => listQualifiers(bracket, brackets));
  const candidates = brackets.filter(
    bracket =>
      !qualifiers.includes(bracket) &&
      !QUALIFIER_PATTERN.test(bracket.name) &&
      !listSides(bracket.games).some(side => side.loser_of_game),
  );
  return sortBy(candidates, [
    bracket => listQualifiers(bracket, brackets).length === 0,
    bracket => Number(bracket.id),
  ])[0];
}

/** Returns the games that lead to the title in week order, so the final is last. */
export function listChampionshipGames(brackets: MflBracket[]): MflBracketGame[] {
  const championship = findChampionshipBracket(brackets);
  if (!championship) return [];
  const games = [...listQualifiers(championship, brackets), championship].flatMap(bracket => bracket.games);
  return sortBy(games, ['week']);
}

export function countPlayoffTeams(brackets: MflBracket[]): number {
  return listSides(listChampionshipGames(brackets)).filter(side => !side.winner_of_game).length;
}

/** A game has no winner field. After a tie, the winner is the team that plays on. */
function findWinnerId({ home, away, week }: MflBracketGame, games: MflBracketGame[]): string | undefined {
  if (home.points === null || away.points === null) return undefined;
  if (home.points !== away.points) return (home.points > away.points ? home : away).franchise_id;
  const laterTeamIds = listSides(games.filter(game => game.week > week)).map(side => side.franchise_id);
  return [home.franchise_id, away.franchise_id].find(teamId => laterTeamIds.includes(teamId));
}

export function mapPlayoffGames({ league, brackets, completedWeek }: MflSeason): PlayoffGameData[] {
  const games = listChampionshipGames(brackets);
  const weeks = uniq(games.map(game => game.week));
  const findTeamId = (id: string | undefined): string | null => (isTeamId(league, id) ? id : null);
  return games.map((game, index) => ({
    gameNumber: index + 1,
    round: weeks.indexOf(game.week) + 1,
    week: game.week,
    winnerRank: game === games.at(-1) ? 1 : null,
    homeTeamId: findTeamId(game.home.franchise_id),
    awayTeamId: findTeamId(game.away.franchise_id),
    winnerTeamId: game.week <= completedWeek ? findTeamId(findWinnerId(game, games)) : null,
  }));
}
