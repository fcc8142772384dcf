import type { League } from '@rafters/contracts/leagues';
import { claimTeam, joinLeague } from '../../support/leagueActions';
import type { TestServer } from '../../support/testServer';

export * from './common';

export function getSignInCode(server: TestServer, email: string) {
  return server.smtp.getLatestCode(email)!;
}

/** Returns the username of a Sleeper account that holds one league. */
export function createSleeperAccount(server: TestServer, seasonCount: number) {
  return server.addSleeperLeague({ seasonCount }).source.seasons[0].teams[0].owner!.name;
}

export async function claimTeamAsAnotherUser(server: TestServer, league: League, teamName: string) {
  const user = await server.createUser();
  await joinLeague(user, league);
  await claimTeam(user, league.id, teamName);
}
