import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listAllItems } from '../../../../../test/support/pagination';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer';
import { waitForValuation } from '../../../../../test/support/jobs';

const server = await setUpTestServer();
const { leaguePath, commissioner, member } = await server.createLeague();
await waitForValuation(server.context.pool);
const trades = await listAllItems(member, `${leaguePath}/trades`);
const pinPath = `${leaguePath}/vault/trades/${trades[0].id}`;

async function getVaultTrades() {
  return (await member.get(`${leaguePath}/vault/trades`).expect(200)).body;
}

test('suggests the five largest trades', async () => {
  const getSize = trade => sumBy(trade.sides, side => side.valueAtTrade ?? 0);
  const expectedSizes = trades.map(getSize).sort((first, second) => second - first);

  expect((await getVaultTrades()).suggested.map(getSize)).toEqual(expectedSizes.slice(0, 5));
});

test('pinning a trade again changes its title', async () => {
  await commissioner.put(pinPath).expect(204);
  await commissioner.put(pinPath, { title: 'The Heist' }).expect(204);

  expect((await getVaultTrades()).pinned).toMatchObject([
    { title: 'The Heist', trade: { id: trades[0].id } },
  ]);
});

test('unpins a trade', async () => {
  await commissioner.put(pinPath).expect(204);

  await commissioner.delete(pinPath).expect(204);

  expect((await getVaultTrades()).pinned).toEqual([]);
});

test('does not suggest a pinned trade', async () => {
  const [largestTrade] = (await getVaultTrades()).suggested;

  await commissioner.put(`${leaguePath}/vault/trades/${largestTrade.id}`).expect(204);

  expect((await getVaultTrades()).suggested).not.toContainEqual(largestTrade);
});

test("refuses a member's pin", async () => {
  expect((await member.put(pinPath)).status).toBe(403);
});

test("does not pin another league's trade", async () => {
  const other = await server.createLeague();

  expect((await other.commissioner.put(`${other.leaguePath}/vault/trades/${trades[0].id}`)).status).toBe(404);
});
