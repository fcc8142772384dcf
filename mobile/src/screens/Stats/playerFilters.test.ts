import { filterPlayers, getNextSortOrder, NO_FILTERS, sortPlayers, toListedPlayers } from './playerFilters';

const PLAYERS = toListedPlayers(
  {
    teams: [
      { managerId: 'own', name: 'Fourth & Long' },
      { managerId: 'other', name: 'Bench Mob' },
    ],
    players: [
      { name: "De'Andre St. Clair", position: 'WR', teamIndexes: [0], form: 1.2 },
      { name: 'José Piñeiro', position: 'K', teamIndexes: [], form: null },
      { name: 'T.J. Abbott-Reyes', position: 'WR', teamIndexes: [1], form: 0.8 },
    ],
  },
  'own',
);
const [stClair, pineiro, abbott] = PLAYERS;

test.each([
  ['DEANDRE', stClair],
  ['de’andre st clair ', stClair],
  ['pineiro', pineiro],
  ['Piñeiro, José', pineiro],
  ['tj abbott reyes', abbott],
])('finds a player by "%s"', (searchText, expectedPlayer) => {
  expect(filterPlayers(PLAYERS, { ...NO_FILTERS, searchText })).toEqual([expectedPlayer]);
});

test.each([
  ['rostered', [stClair, abbott]],
  ['freeAgents', [pineiro]],
  ['ownTeam', [stClair]],
])('applies the roster filter %s', (roster, expectedPlayers) => {
  expect(filterPlayers(PLAYERS, { ...NO_FILTERS, roster })).toEqual(expectedPlayers);
});

test('filters by position', () => {
  expect(filterPlayers(PLAYERS, { ...NO_FILTERS, position: 'K' })).toEqual([pineiro]);
});

test.each([
  ['desc', [stClair, abbott, pineiro]],
  ['asc', [abbott, stClair, pineiro]],
])('sorts a player without form last (%s)', (direction, expectedPlayers) => {
  expect(sortPlayers(PLAYERS, { column: 'form', direction })).toEqual(expectedPlayers);
});

test('sorts names by surname from A on the first press', () => {
  const order = getNextSortOrder({ column: 'value', direction: 'desc' }, 'surnameKey');

  expect(sortPlayers(PLAYERS, order)).toEqual([abbott, pineiro, stClair]);
});

test('reverses the order on a second press', () => {
  expect(getNextSortOrder({ column: 'por', direction: 'desc' }, 'por').direction).toBe('asc');
});
