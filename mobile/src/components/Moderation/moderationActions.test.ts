import { listModerationActions } from './moderationActions';

const members = [{ userId: 'viewer' }, { userId: 'other member' }];

test.each([
  ['member', 'viewer', ['delete']],
  ['member', 'other member', ['report', 'block']],
  ['member', null, []],
  ['commissioner', 'viewer', ['delete']],
  ['commissioner', 'other member', ['remove', 'block', 'removeMember']],
  ['commissioner', 'former member', ['remove', 'block']],
  ['commissioner', null, ['remove']],
])('offers a %s, for content by %s, the actions %j', (role, authorId, expectedActions) => {
  expect(listModerationActions({ role, members }, 'viewer', authorId)).toEqual(expectedActions);
});
