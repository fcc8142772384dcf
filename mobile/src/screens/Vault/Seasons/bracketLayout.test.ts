import { layOutBracket } from './bracketLayout';

/** A game is written as its two teams' seeds, a bye as one seed, and a gap as the empty string. */
function layOutRounds(...rounds: string[][]) {
  const toGame = (seeds: string) => ({
    matchupId: seeds,
    sides: [...seeds].map(teamId => ({ team: { teamId } })),
  });
  const columns = layOutBracket(
    rounds.map((games, index) => ({ week: 15 + index, games: games.map(toGame) })),
  );
  return columns.map(({ slots }) => slots.map(slot => slot.game?.matchupId ?? slot.byeTeam?.teamId ?? ''));
}

test('puts each game and bye beside the game that it leads to', () => {
  expect(layOutRounds(['36', '45'], ['23', '14'], ['12'])).toEqual([
    ['1', '45', '2', '36'],
    ['14', '23'],
    ['12'],
  ]);
});

test('keeps the rounds aligned after a double bye', () => {
  expect(layOutRounds(['34'], ['23'], ['12'])[0]).toEqual(['1', '', '2', '34']);
});

test('keeps a game whose next round is missing', () => {
  expect(layOutRounds(['36', '45'], ['14'])[0]).toEqual(['1', '45', '36']);
});
