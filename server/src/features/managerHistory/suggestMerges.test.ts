import { expect, test } from 'vitest';
import { suggestMerges } from './suggestMerges';

function createTeam(managerId, year, name, ownerName) {
  return { managerId, year, name, ownerName };
}

test.each([
  ['same_owner_name', ['Old Name', 'José Ruiz'], ['New Name', 'jose_ruiz']],
  ['similar_owner_name', ['Old Name', 'Dana K'], ['New Name', 'danak88']],
  ['same_team_name', ['Bench Mob!', 'Pat'], ['bench mob', 'gridironking']],
])('suggests the older manager for the newer one by %s', (reason, oldNames, newNames) => {
  const teams = [createTeam('new', 2024, ...newNames), createTeam('old', 2019, ...oldNames)];

  expect(suggestMerges(teams)).toEqual([{ sourceManagerId: 'old', targetManagerId: 'new', reason }]);
});

test('suggests nothing for managers who played in the same season', () => {
  expect(suggestMerges([createTeam('a', 2020, 'One', 'Mike'), createTeam('b', 2020, 'Two', 'Mike')])).toEqual(
    [],
  );
});

test('suggests nothing when two managers match equally well', () => {
  const teams = [
    createTeam('old', 2019, 'One', 'Mike'),
    createTeam('a', 2020, 'Two', 'mike1'),
    createTeam('b', 2020, 'Three', 'mike2'),
  ];

  expect(suggestMerges(teams)).toEqual([]);
});

test('does not match names that have no letters or digits', () => {
  expect(suggestMerges([createTeam('a', 2019, '🔥', null), createTeam('b', 2020, '🏈', null)])).toEqual([]);
});
