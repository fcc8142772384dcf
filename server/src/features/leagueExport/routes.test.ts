import { expect, test } from 'vitest';
import { createPopulatedLeague, MEMBER_TEXT } from '../../../../test/support/populatedLeague';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { league, leaguePath, source, member } = await createPopulatedLeague(server);
const { body: exported, text } = await member.post(`${leaguePath}/exports`);

test('exports every matchup', () => {
  expect(exported.matchups).toHaveLength(source.seasons[0].matchups.length);
});

test('names every player in a lineup', () => {
  const starterIds = exported.lineups.flatMap(lineup => Object.keys(lineup.starters));

  expect(exported.players.map(player => player.id)).toEqual(expect.arrayContaining(starterIds));
});

test.each(['posts', 'comments', 'messages'])("exports the members' %s", sectionName => {
  expect(exported[sectionName]).toMatchObject([{ body: MEMBER_TEXT }]);
});

test('exports neither an e-mail address nor the invite code', () => {
  expect(text).not.toMatch(new RegExp(`${member.email}|${league.inviteCode}`));
});
