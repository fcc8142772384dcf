import { abbreviatePlayerName, describeAcquisition } from './playerFormat';

test.each([
  [{ type: 'draft', round: 1, pickInRound: 4 }, 'Draft 1.04'],
  [{ type: 'waiver', price: 12 }, 'Waiver $12'],
  [{ type: 'waiver', price: null }, 'Waiver'],
])('describes %j as "%s"', (acquisition, expectedText) => {
  expect(describeAcquisition(acquisition)).toBe(expectedText);
});

test.each([
  [{ name: "De'Andre St. Clair", position: 'WR' }, 'D. St. Clair'],
  [{ name: 'Kansas City Chiefs', position: 'DEF' }, 'Chiefs'],
])('abbreviates %j as "%s"', (player, expectedName) => {
  expect(abbreviatePlayerName(player)).toBe(expectedName);
});
