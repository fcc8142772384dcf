import { expect, test } from 'vitest';
import { matchPlayers } from './playerMatching';

function createPlayer(name, fields = {}) {
  return {
    id: 'external',
    name,
    position: 'WR',
    nflTeam: 'KC',
    year: 2025,
    birthDate: null,
    listedIds: {},
    ...fields,
  };
}

function createCandidate(name, { position = 'WR', ...fields } = {}) {
  return {
    id: 'stored',
    name,
    eligiblePositions: [position],
    nflTeam: 'BUF',
    birthDate: null,
    rookieYear: null,
    listedIds: {},
    ...fields,
  };
}

const findMatch = (player, ...candidates) => matchPlayers([player], candidates).get(player.id);
const withEspnId = espn => ({ listedIds: { espn } });

test.each([
  ['D.J. Moore', 'DJ Moore'],
  ['Marvin Harrison Jr.', 'Marvin Harrison'],
  ['Audric Estimé', 'Audric Estime'],
  ['Amon-Ra St. Brown', 'Amon-Ra St Brown'],
  ['Kenneth Gainwell', 'Kenny Gainwell'],
  ['Chigoziem Okonkwo', 'Chig Okonkwo'],
  ['Hollywood Brown', 'Marquise Brown'],
])('matches %s with %s at the same position', (name, storedName) => {
  expect(findMatch(createPlayer(name), createCandidate(storedName, { rookieYear: 2021 }))).toBe('stored');
});

test.each([
  [
    'a changed surname by id',
    createPlayer('Robbie Chosen', withEspnId('1')),
    createCandidate('Robby Anderson', withEspnId('1')),
  ],
  [
    'an extended surname on the same team',
    createPlayer('Jalen Moreno-Cropper'),
    createCandidate('Jalen Cropper', { nflTeam: 'KC' }),
  ],
  [
    'another position on the same team',
    createPlayer('Taysom Hill'),
    createCandidate('Taysom Hill', { position: 'TE', nflTeam: 'KC' }),
  ],
  [
    'a wrong listed id if all else agrees',
    createPlayer('Tyler Conklin', withEspnId('1')),
    createCandidate('Tyler Conklin', { ...withEspnId('2'), nflTeam: 'KC' }),
  ],
  [
    'a defence by franchise',
    createPlayer('Chiefs D/ST', { position: 'DEF' }),
    createCandidate('Kansas City Chiefs', { position: 'DEF', nflTeam: 'KC' }),
  ],
])('matches %s', (_description, player, candidate) => {
  expect(findMatch(player, candidate)).toBe('stored');
});

test.each([
  [
    'a listed id with another name',
    createPlayer('Ryan Izzo', withEspnId('1')),
    createCandidate('Tyler Conklin', withEspnId('1')),
  ],
  [
    'a namesake with another listed id',
    createPlayer('Mike Williams', withEspnId('1')),
    createCandidate('Mike Williams', withEspnId('2')),
  ],
  [
    'a namesake at another position and team',
    createPlayer('Josh Allen'),
    createCandidate('Josh Allen', { position: 'QB' }),
  ],
  [
    'a son who had not entered the NFL',
    createPlayer('Frank Gore', { year: 2019, nflTeam: 'BUF' }),
    createCandidate('Frank Gore', { rookieYear: 2024 }),
  ],
  [
    'a namesake with another birth year',
    createPlayer('Zach Miller', { birthDate: '1982-01-01' }),
    createCandidate('Zach Miller', { birthDate: '1985-12-11' }),
  ],
  [
    'a teammate with the same surname',
    createPlayer('Devin Smith'),
    createCandidate('DeVonta Smith', { nflTeam: 'KC' }),
  ],
  [
    'a short form of a player who may have come later',
    createPlayer('Rod Smith'),
    createCandidate('Rodney Smith'),
  ],
])('does not match %s', (_description, player, candidate) => {
  expect(findMatch(player, candidate)).toBeUndefined();
});

test('chooses between stored namesakes by team', () => {
  const candidates = [
    createCandidate('Mike Williams'),
    createCandidate('Mike Williams', { id: 'teammate', nflTeam: 'KC' }),
  ];

  expect(findMatch(createPlayer('Mike Williams'), ...candidates)).toBe('teammate');
});

test('matches neither of two stored namesakes on other teams', () => {
  const candidates = [createCandidate('Mike Williams'), createCandidate('Mike Williams', { id: 'other' })];

  expect(findMatch(createPlayer('Mike Williams'), ...candidates)).toBeUndefined();
});

test("never merges two of a platform's players", () => {
  const players = [createPlayer('Mike Williams'), createPlayer('Mike Williams', { id: 'other' })];

  expect(matchPlayers(players, [createCandidate('Mike Williams')]).size).toBe(0);
});
