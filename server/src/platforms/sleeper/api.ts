import { memoize } from 'es-toolkit';
import { z } from 'zod';
import type { PlatformClient, RequestPolicy } from '../platformClient';
import { createPlatformError } from '../platformError';
import { leagueSchema, type SleeperLeague } from './responses';

/** Sleeper can block an address that exceeds about 1,000 requests a minute. This allows 950 in any 60 seconds. */
export const SLEEPER_REQUEST_POLICY: RequestPolicy = {
  budget: { burstSize: 400, requestsPerMinute: 550 },
  concurrency: 64,
  timeoutMs: 10_000,
  retryCount: 2,
  retryDelayMs: 250,
};

export interface SleeperApi {
  /** Returns null if Sleeper has no such resource. */
  findObject<Body>(path: string, schema: z.ZodType<Body>): Promise<Body | null>;
  /** Returns an empty list if Sleeper has no such resource. */
  fetchList<Item>(path: string, itemSchema: z.ZodType<Item>): Promise<Item[]>;
  findLeague(leagueId: string): Promise<SleeperLeague | null>;
  getLeague(leagueId: string): Promise<SleeperLeague>;
}

const getListSchema = memoize(<Item>(itemSchema: z.ZodType<Item>) => z.array(itemSchema));

/** The `/v1` API, with every request bound to `signal`. */
export function createSleeperApi(client: PlatformClient, signal: AbortSignal): SleeperApi {
  const findObject: SleeperApi['findObject'] = (path, schema) =>
    client.fetchJson({ url: `/v1${path}`, signal, isUrgent: true }, schema);
  const findLeague: SleeperApi['findLeague'] = leagueId => findObject(`/league/${leagueId}`, leagueSchema);

  return {
    findObject,
    findLeague,
    async fetchList(path, itemSchema) {
      return (await client.fetchJson({ url: `/v1${path}`, signal }, getListSchema(itemSchema))) ?? [];
    },
    async getLeague(leagueId) {
      const league = await findLeague(leagueId);
      if (!league) throw createPlatformError('sleeper', 'platform_not_found', `league ${leagueId}`);
      return league;
    },
  };
}
