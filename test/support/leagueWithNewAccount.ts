import { linkLeague } from './leagueActions';
import type { TestServer } from './testServer';

/** Imports two seasons in which the owner of Bench Mob used a different account each year. */
export async function createLeagueWithNewAccount(server: TestServer) {
  const { source, externalLeagueId } = server.addSleeperLeague({ seasonCount: 2 });
  source.seasons[0].teams[3].owner = { id: '999', name: 'oldaccount' };
  const commissioner = await server.createUser();
  return { source, commissioner, league: await linkLeague(commissioner, { externalLeagueId }) };
}
