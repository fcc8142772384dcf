import { z } from 'zod';
import type { PlatformAccess } from '../platformAdapter';
import type { PlatformClient, RequestPolicy } from '../platformClient';
import { createPlatformError, PlatformError } from '../platformError';
import { getSwid } from './cookies';
import { fanProfileSchema, playerListSchema, type EspnPlayer } from './responses';

/** ESPN publishes no limit. After the burst, this is the half second between requests that other clients leave. */
export const ESPN_REQUEST_POLICY: RequestPolicy = {
  budget: { burstSize: 240, requestsPerMinute: 120 },
  concurrency: 8,
  timeoutMs: 20_000,
  retryCount: 2,
  retryDelayMs: 500,
};

/** Lookups have their own budget, so that they do not wait behind an import. An unknown id costs a request for each year. */
export const ESPN_LOOKUP_BUDGET = { burstSize: 160, requestsPerMinute: 90 };

/** Earlier seasons have another route, and no lineups or transactions. */
export const FIRST_DETAILED_YEAR = 2018;

const GAME_PATH = '/apis/v3/games/ffl';

export interface EspnClients {
  importClient: PlatformClient;
  lookupClient: PlatformClient;
  fanClient: PlatformClient;
}

export interface ViewRequest {
  leagueId: string;
  year: number;
  views: string[];
  week?: number;
  filter?: object;
}

/** A missing resource is a `platform_not_found` error. */
export interface EspnApi {
  fetchViews<Body>(request: ViewRequest, schema: z.ZodType<Body>): Promise<Body>;
  fetchPlayers(year: number): Promise<EspnPlayer[]>;
  fetchFanProfile(): Promise<z.infer<typeof fanProfileSchema>>;
}

function getViewUrl({ leagueId, year, views, week }: ViewRequest): string {
  const query = new URLSearchParams(views.map((view): [string, string] => ['view', view]));
  if (week !== undefined) query.set('scoringPeriodId', String(week));
  return year >= FIRST_DETAILED_YEAR
    ? `${GAME_PATH}/seasons/${year}/segments/0/leagues/${leagueId}?${query}`
    : `${GAME_PATH}/leagueHistory/${leagueId}?seasonId=${year}&${query}`;
}

export function createEspnApi(
  clients: EspnClients,
  { credentials, signal, isInteractive }: PlatformAccess,
): EspnApi {
  const leagueClient = isInteractive ? clients.lookupClient : clients.importClient;

  async function fetchBody<Body>(
    client: PlatformClient,
    url: string,
    schema: z.ZodType<Body>,
    filter?: object,
  ): Promise<Body> {
    const headers = {
      Cookie: credentials ?? undefined,
      'X-Fantasy-Filter': filter && JSON.stringify(filter),
    };
    const response = await client.sendRequest({ url, headers, signal });
    if (response.status === 401) {
      // ESPN answers expired cookies and those of a non-member alike.
      const message = credentials
        ? "ESPN refused these cookies. They have expired, or their account wasn't in the league."
        : 'ESPN shows this only to league members. Sign in with your ESPN cookies.';
      throw new PlatformError('platform_unauthorized', message, url);
    }
    const body = client.parseResponse(response, schema);
    if (body === null) throw createPlatformError('espn', 'platform_not_found', url);
    return body;
  }

  return {
    async fetchViews(request, schema) {
      const url = getViewUrl(request);
      if (request.year >= FIRST_DETAILED_YEAR) return fetchBody(leagueClient, url, schema, request.filter);
      const [body] = await fetchBody(leagueClient, url, z.array(schema), request.filter);
      if (body === undefined) throw createPlatformError('espn', 'platform_not_found', url);
      return body;
    },
    fetchPlayers(year) {
      const url = `${GAME_PATH}/seasons/${year}/players?view=players_wl`;
      return fetchBody(leagueClient, url, playerListSchema, { filterActive: { value: true } });
    },
    async fetchFanProfile() {
      const url = `/apis/v2/fans/${encodeURIComponent(getSwid(credentials))}?displayEvents=true`;
      try {
        return await fetchBody(clients.fanClient, url, fanProfileSchema);
      } catch (error) {
        if (!(error instanceof PlatformError)) throw error;
        // The original's `detail` contains the SWID.
        throw new PlatformError(
          error.code,
          "ESPN didn't list your leagues. Check both cookies, or add your league ID.",
        );
      }
    },
  };
}
