import type { League } from '@rafters/contracts/leagues';
import type { LinkRequest } from '@rafters/contracts/linking';
import type { RunningServer } from '../../server/src/createServer';
import { updateDisplayName, upsertUserByEmail } from '../../server/src/features/auth/queries';
import { createSession } from '../../server/src/features/auth/sessions';
import { createApiClient, type ApiClient } from './apiClient';
import { waitUntil } from './waitUntil';

export type TestUser = Awaited<ReturnType<typeof createSignedInUser>>;

/** Creates a session without the e-mail step. */
export async function createSignedInUser(
  { context, url }: RunningServer,
  email: string,
  displayName: string,
) {
  const { id } = await upsertUserByEmail(context.pool, email, context.clock.getNow());
  const session = await createSession(context, await updateDisplayName(context.pool, id, displayName));
  return { id, email, session, ...createApiClient(url, session.token) };
}

/** Returns the league once it is no longer syncing. */
export function waitForSync(client: ApiClient, leagueId: string): Promise<League> {
  return waitUntil(
    `league ${leagueId} has synced`,
    async () => {
      const { body } = await client.get(`/leagues/${leagueId}`).expect(200);
      return body.syncState !== 'syncing' && body;
    },
    120_000,
  );
}

/** Links a league and waits for its import. */
export async function linkLeague(
  client: ApiClient,
  request: Pick<LinkRequest, 'externalLeagueId'> & Partial<LinkRequest>,
) {
  const { body } = await client
    .post('/leagues', { platform: 'sleeper', seasonCount: 20, ...request })
    .expect(201);
  return waitForSync(client, body.id);
}

export async function joinLeague(client: ApiClient, league: League) {
  await client.post('/memberships', { inviteCode: league.inviteCode }).expect(201);
}

/** Claims the team named `teamName`, or the first unclaimed one, and returns it. */
export async function claimTeam(client: ApiClient, leagueId: string, teamName?: string) {
  const { body } = await client.get(`/leagues/${leagueId}/teams`).expect(200);
  const team = body.items.find(item => (teamName ? item.name === teamName : !item.isClaimed));
  await client.post(`/leagues/${leagueId}/claims`, { teamId: team.id }).expect(201);
  return team;
}
