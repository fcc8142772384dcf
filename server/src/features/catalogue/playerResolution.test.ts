import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { resolvePlayers } from './playerResolution';

const server = await setUpTestServer();

async function resolvePlayer(platform, id, name?) {
  const description = { id, name, position: 'RB', nflTeam: null, year: 2008, birthDate: null, listedIds: {} };
  return (await resolvePlayers(server.context.pool, platform, [id], name ? [description] : [])).get(id);
}

test('shares a player whom the catalogue lacks between platforms', async () => {
  expect(await resolvePlayer('mfl', '1', 'Long Retired')).toBe(
    await resolvePlayer('espn', '2', 'Long Retired'),
  );
});

test('creates one player for simultaneous imports', async () => {
  const [first, second] = await Promise.all([1, 2].map(() => resolvePlayer('espn', '3', 'Twice Imported')));

  expect(second).toBe(first);
});

test('matches an unknown player once a response describes him', async () => {
  const expectedId = await resolvePlayer('mfl', '4', 'Named Later');
  await resolvePlayer('espn', '5');

  expect(await resolvePlayer('espn', '5', 'Named Later')).toBe(expectedId);
});
