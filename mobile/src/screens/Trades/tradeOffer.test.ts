import { gradeOffer } from './tradeOffer';

const ROSTERS = ['a', 'b', 'c'].map(managerId => ({
  managerId,
  assets: [{ id: `${managerId}1`, valueNow: 500 }],
}));
const selectAssets = (managerId, ...sentAssetIds) => ({ managerId, sentAssetIds });

test('has no result before anything is sent', () => {
  expect(gradeOffer(ROSTERS, selectAssets('a'), selectAssets('b')).map(side => side.result)).toEqual([
    null,
    null,
  ]);
});

test('ignores an asset that has left the roster', () => {
  const [firstSide] = gradeOffer(ROSTERS, selectAssets('a', 'a1', 'dropped'), selectAssets('b', 'b1'));

  expect(firstSide.result).toMatchObject({ given: 500, grade: 'C' });
});

test.each([
  [null, null, ['a', 'b']],
  ['b', null, ['b', 'a']],
  [null, 'a', ['b', 'a']],
  ['former', 'c', ['a', 'c']],
])('fills the sides %s and %s with the teams %j', (firstId, secondId, expectedIds) => {
  const sides = gradeOffer(ROSTERS, selectAssets(firstId), selectAssets(secondId));

  expect(sides.map(side => side.team.managerId)).toEqual(expectedIds);
});
