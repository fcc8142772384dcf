import { listTeamTiles } from './teamTiles';

const GAMES = [
  { homeTeam: 'BUF', awayTeam: 'MIA', locksAt: '2026-11-20T01:15:00Z', isLocked: true },
  { homeTeam: 'DET', awayTeam: 'GB', locksAt: null, isLocked: false },
];

test.each([
  ['GB', { opponent: 'at DET', note: 'Time TBD', isAvailable: true }],
  ['DET', { opponent: 'vs GB', note: 'Used W2', isAvailable: false }],
  ['BUF', { opponent: 'vs MIA', note: 'Locked', isAvailable: false }],
  ['KC', { opponent: 'Bye', isAvailable: false }],
])('describes the tile of %s', (nflTeam, expected) => {
  const tiles = listTeamTiles(5, GAMES, [{ week: 2, choice: 'DET', result: 'won', isLocked: true }]);

  expect(tiles.find(tile => tile.nflTeam === nflTeam)).toMatchObject(expected);
});

test("no team is available once the week's pick has locked", () => {
  const tiles = listTeamTiles(5, GAMES, [{ week: 5, choice: 'BUF', result: 'pending', isLocked: true }]);

  expect(tiles.filter(tile => tile.isAvailable)).toEqual([]);
});
