import { expect, test } from 'vitest';
import { waitForSync } from '../../../../test/support/leagueActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { scheduleSyncsJob } from './syncJobs';

const server = await setUpTestServer();

test('refuses a manual sync within 10 minutes, with the time left', async () => {
  const { commissioner, leaguePath } = await server.createLeague();
  server.clock.advanceTime({ minutes: 6 });

  const response = await commissioner.post(`${leaguePath}/syncs`);

  expect(response.body.error).toMatchObject({ code: 'sync_cooldown', retryAfterSeconds: 240 });
});

test("starts a member's sync after 10 minutes", async () => {
  const { member, leaguePath } = await server.createLeague();
  server.clock.advanceTime({ minutes: 10 });

  expect((await member.post(`${leaguePath}/syncs`)).status).toBe(202);
});

test.each([
  { lastYear: 2026, hours: 5, isDue: false },
  { lastYear: 2026, hours: 6, isDue: true },
  { lastYear: 2025, hours: 23, isDue: false },
  { lastYear: 2025, hours: 24, isDue: true },
])(
  'a league last played in $lastYear is due after $hours hours: $isDue',
  async ({ lastYear, hours, isDue }) => {
    const { league, member } = await server.createLeague({ lastYear });
    server.clock.advanceTime({ hours });

    await scheduleSyncsJob.run(server.context, {});

    const { lastSyncedAt } = await waitForSync(member, league.id);
    expect(lastSyncedAt > league.lastSyncedAt).toBe(isDue);
  },
);
