import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { waitForRequestBudget } from './requestBudget';

const server = await setUpTestServer();

test('shares one burst between instances', async () => {
  const pools = [server.context.pool, (await server.startInstance()).context.pool];
  const budget = { burstSize: 3, requestsPerMinute: 1 };

  // With an aborted signal, only the requests that need not wait succeed.
  const results = await Promise.allSettled(
    [...pools, ...pools, ...pools].map(pool =>
      waitForRequestBudget(pool, 'shared', budget, AbortSignal.abort()),
    ),
  );

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(3);
});
