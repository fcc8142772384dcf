import type { TestServer } from '../../support/testServer';
import { createTradeLeague } from '../../support/tradeLeague';

export * from './common';

/** Returns the session of Fourth & Long's manager in the league of `createTradeLeague`, and its one-for-one trade. */
export async function createTrades(server: TestServer) {
  const user = await server.createUser();
  const { getTrade } = await createTradeLeague(server, user);
  const { sides } = await getTrade('oneForOne');
  const [receivedName, givenName] = sides.map(side => side.assets[0].player!.name);
  return { session: user.session, receivedName, givenName };
}
