import {
  claimTeam,
  createSignedInUser,
  joinLeague,
  linkLeague,
  type TestUser,
} from '../../test/support/leagueActions';
import { waitForValuation } from '../../test/support/jobs';
import type { DevelopmentServer } from '../developmentServer';
import { TEST_LOGINS } from '../testLogins';
import type { DemoSources } from './demoSources';

const OTHER_MEMBER_NAMES = ['Priya', 'Marcus', 'Dana', 'Theo', 'Lucía', 'Big Mike', 'Noor'];

export type DemoLeagues = Awaited<ReturnType<typeof importDemoLeagues>>;

/** Links the league as the first of `members`, who claim its teams in order. */
async function importLeague({ source, externalLeagueId }: DemoSources['dynasty'], members: TestUser[]) {
  const league = await linkLeague(members[0], { externalLeagueId });
  if (league.syncError)
    throw new Error(`Importing the demo league ${league.name} failed: ${league.syncError}`);
  const teams = [];
  for (const [index, member] of members.entries()) {
    await joinLeague(member, league);
    teams.push(await claimTeam(member, league.id, source.seasons.at(-1)!.teams[index].name));
  }
  return { league, leaguePath: `/leagues/${league.id}`, source, members, teams };
}

/** Imports the demo leagues through the real API and adapter. */
export async function importDemoLeagues(server: DevelopmentServer, sources: DemoSources) {
  const commissioner = await createSignedInUser(server, TEST_LOGINS.commissioner.email, 'Jordan');
  const member = await createSignedInUser(server, TEST_LOGINS.member.email, 'Sam');
  const guest = await createSignedInUser(server, TEST_LOGINS.guest.email, 'Riley');
  const otherMembers = await Promise.all(
    OTHER_MEMBER_NAMES.map((name, index) =>
      createSignedInUser(server, `member${index + 2}@rafters.test`, name),
    ),
  );

  const dynasty = await importLeague(sources.dynasty, [commissioner, member, ...otherMembers]);
  const redraft = await importLeague(sources.redraft, [member, commissioner]);
  await joinLeague(guest, dynasty.league);
  await waitForValuation(server.context.pool);
  return { server, commissioner, member, guest, dynasty, redraft };
}
