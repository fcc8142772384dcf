import { idSchema } from '@rafters/contracts/http';
import { omit } from 'es-toolkit';
import { afterEach, expect, test } from 'vitest';
import { takeDatabaseSnapshot } from '../support/databaseContents';
import { claimTeam, joinLeague } from '../support/leagueActions';
import { createPopulatedLeague } from '../support/populatedLeague';
import { setUpTestServer } from '../support/setUpTestServer';
import { ACCESS_RULES } from './accessTable';
import { callEndpoint, fillPath } from './callEndpoint';

const server = await setUpTestServer();
const { league, leaguePath, commissioner, member, guest, values } = await createPopulatedLeague(server);
const otherLeague = await server.createLeague();

async function createRemovedMember() {
  const user = await server.createUser();
  await joinLeague(user, league);
  await claimTeam(user, league.id);
  await commissioner.delete(`${leaguePath}/members/${user.id}`).expect(204);
  // The removal has replaced the invite code, which removes guests.
  await joinLeague(guest, (await commissioner.get(leaguePath)).body);
  return user;
}

const clients = {
  anonymous: server.anonymous,
  stranger: await server.createUser(),
  removedMember: await createRemovedMember(),
  guest,
  member,
  commissioner,
};
const snapshot = await takeDatabaseSnapshot(server.context.pool);
afterEach(() => server.context.pool.query('DELETE FROM rate_limits'));

const OUTSIDER_REFUSALS = { anonymous: 401, stranger: 404, removedMember: 404 };
const REFUSALS_BY_REQUIRED_ROLE = {
  anonymous: {},
  user: { anonymous: 401 },
  guest: OUTSIDER_REFUSALS,
  member: { ...OUTSIDER_REFUSALS, guest: 403 },
  commissioner: { ...OUTSIDER_REFUSALS, guest: 403, member: 403 },
};

function isAccessRefusal({ status, body }) {
  return status === 401 || status === 403 || body.error?.message === "We couldn't find that league.";
}

test('the table lists every route and socket event', () => {
  const routes = Object.entries(server.routers).flatMap(([routerName, router]) => {
    const prefix = ['guest', 'member'].includes(routerName) ? '/leagues/:leagueId' : '';
    return router.stack.map(({ route }) => `${route.stack[0].method.toUpperCase()} ${prefix}${route.path}`);
  });
  const events = server.context.realtime.listHandledEventNames().map(name => `SOCKET ${name}`);

  expect(ACCESS_RULES.map(([endpoint]) => endpoint).sort()).toEqual([...routes, ...events].sort());
});

test.each(ACCESS_RULES)(
  '%s refuses exactly the roles below %s',
  async (endpoint, requiredRole, createInput) => {
    const refusals = {};
    for (const [roleName, client] of Object.entries(clients)) {
      const response = await callEndpoint(client, endpoint, values, createInput?.(values));
      if (isAccessRefusal(response) || response.status === 500) refusals[roleName] = response.status;
      else if (!endpoint.startsWith('GET')) await snapshot.restoreTables();
    }

    expect(refusals).toEqual(REFUSALS_BY_REQUIRED_ROLE[requiredRole]);
  },
);

/** Players belong to no league. */
const CHILD_IDS = Object.values(omit(values, ['leagueId', 'playerId'])).filter(
  value => idSchema.safeParse(value).success,
);
const containsChildId = content => CHILD_IDS.some(id => JSON.stringify(content).includes(id));
const RULES_WITH_CHILD_IDS = ACCESS_RULES.filter(
  ([endpoint, requiredRole, createInput]) =>
    !['anonymous', 'user'].includes(requiredRole) &&
    containsChildId([fillPath(endpoint, values), createInput?.(values)]),
);

test.each(RULES_WITH_CHILD_IDS)(
  "%s neither reveals nor changes anything for another league's ids",
  async (endpoint, _requiredRole, createInput) => {
    const mixedValues = { ...values, leagueId: otherLeague.league.id };
    await snapshot.restoreTables();

    const { body } = await callEndpoint(
      otherLeague.commissioner,
      endpoint,
      mixedValues,
      createInput?.(mixedValues),
    );

    expect(containsChildId(body)).toBe(false);
    expect(await snapshot.listChangedTables()).toEqual([]);
  },
);
