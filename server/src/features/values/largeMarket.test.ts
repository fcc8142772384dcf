import { expect, test } from 'vitest';
import { waitForValuation } from '../../../../test/support/jobs';
import { insertMemberLeagues } from '../../../../test/support/memberLeagues';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { getTradePremiums } from './tradePremiums';

const server = await setUpTestServer();
const { pool } = server.context;

test('a first import into a market of 200 other leagues leaves the fit to the weekly job', async () => {
  await insertMemberLeagues(pool, 200);
  await pool.query(
    "INSERT INTO league_valuations (league_id, market, calculated_at) SELECT id, 'dynasty', now() FROM leagues",
  );

  await server.createLeague();
  await waitForValuation(pool);

  expect(await getTradePremiums(pool, 'dynasty')).toEqual(new Map());
});
