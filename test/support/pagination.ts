import type { ApiClient } from './apiClient';

/** Returns the items of every page at `path`. */
export async function listAllItems(client: ApiClient, path: string, cursor?: string) {
  const { body } = await client.get(path).query({ cursor }).expect(200);
  return body.nextCursor
    ? [...body.items, ...(await listAllItems(client, path, body.nextCursor))]
    : body.items;
}
