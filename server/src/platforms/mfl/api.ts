import type { AxiosResponse } from 'axios';
import type { z } from 'zod';
import type { PlatformAccess } from '../platformAdapter';
import type { PlatformClient, RequestPolicy } from '../platformClient';
import { createPlatformError, PlatformError } from '../platformError';
import { resolveRedirect } from './hosts';
import { completedWeekSchema, errorSchema } from './responses';

/**
 * MFL asks for a second between requests and no retries. It answers 429, with a growing penalty, after 70 to 90 quick
 * requests. Together with the lookups, this sends 24 a minute.
 */
export const MFL_REQUEST_POLICY: RequestPolicy = {
  budget: { burstSize: 20, requestsPerMinute: 18 },
  pacing: { intervalMs: 1000, rateLimitPauseMs: 120_000 },
  concurrency: 1,
  timeoutMs: 30_000,
  retryCount: 0,
  retryDelayMs: 0,
};

/** Lookups have their own budget, so that they do not wait behind an import. */
export const MFL_LOOKUP_BUDGET = { burstSize: 20, requestsPerMinute: 6 };

const MAX_REDIRECT_COUNT = 3;

export interface MflClients {
  baseUrl: string;
  importClient: PlatformClient;
  lookupClient: PlatformClient;
}

export interface ExportRequest {
  year: number;
  type: string;
  /** Absent for an export that is not about one league. */
  leagueId?: string;
  parameters?: Record<string, string>;
}

/** A missing resource is a `platform_not_found` error. */
export interface MflApi {
  fetchExport<Body>(request: ExportRequest, schema: z.ZodType<Body>): Promise<Body>;
  fetchCompletedWeek(year: number): Promise<number>;
}

/** Most errors have status 200. */
function assertNoError(
  { status, data, config }: AxiosResponse<unknown>,
  { credentials }: PlatformAccess,
): void {
  const message = errorSchema.safeParse(data).data?.error;
  if (status === 401 || status === 403 || message?.startsWith('API requires')) {
    const advice = credentials
      ? "This MyFantasyLeague sign-in has expired, or its account isn't in the league."
      : 'MyFantasyLeague shows this only to league members. Sign in with your account.';
    throw new PlatformError('platform_unauthorized', advice, config.url);
  }
  if (message === undefined) return;
  const code = /^(Invalid|No) /.test(message) ? 'platform_not_found' : 'platform_unavailable';
  throw createPlatformError('mfl', code, `${config.url}: ${message}`);
}

export function createMflApi(clients: MflClients, access: PlatformAccess): MflApi {
  const client = access.isInteractive ? clients.lookupClient : clients.importClient;
  const headers = { Cookie: access.credentials ?? undefined };
  /** Each league season is on a host of its own. Remembering where it redirected saves a request each time. */
  const exportUrls = new Map<string, string>();

  /** Returns the body, and the URL that it came from. */
  async function fetchBody<Body>(
    url: URL,
    schema: z.ZodType<Body>,
    redirectCount = 0,
  ): Promise<{ body: Body; url: URL }> {
    const response = await client.sendRequest({ url: url.href, headers, signal: access.signal });
    if (response.headers.location) {
      const target = resolveRedirect(url, response.headers.location);
      if (target && redirectCount < MAX_REDIRECT_COUNT) return fetchBody(target, schema, redirectCount + 1);
      throw createPlatformError('mfl', 'platform_unavailable', `${url}: refused a redirect`);
    }
    assertNoError(response, access);
    const body = client.parseResponse(response, schema);
    if (body === null) throw createPlatformError('mfl', 'platform_not_found', url.href);
    return { body, url };
  }

  return {
    async fetchExport({ year, type, leagueId, parameters }, schema) {
      const query = new URLSearchParams({
        TYPE: type,
        ...(leagueId && { L: leagueId }),
        ...parameters,
        JSON: '1',
      });
      const hostKey = `${year}/${leagueId}`;
      const exportUrl = exportUrls.get(hostKey) ?? `${clients.baseUrl}/${year}/export`;
      const { body, url } = await fetchBody(new URL(`${exportUrl}?${query}`), schema);
      exportUrls.set(hostKey, url.origin + url.pathname);
      return body;
    },
    async fetchCompletedWeek(year) {
      const url = new URL(`${clients.baseUrl}/fflnetdynamic${year}/mfl_status.json`);
      return (await fetchBody(url, completedWeekSchema)).body;
    },
  };
}
