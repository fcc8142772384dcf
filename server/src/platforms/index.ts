import type { Pool } from 'pg';
import type { Configuration } from '../configuration';
import type { ServerDependencies } from '../context';
import { createEspnAdapter } from './espn/adapter';
import { ESPN_LOOKUP_BUDGET, ESPN_REQUEST_POLICY } from './espn/api';
import { createMflAdapter } from './mfl/adapter';
import { MFL_LOOKUP_BUDGET, MFL_REQUEST_POLICY } from './mfl/api';
import { createPlatformClient, type PlatformClient, type PlatformClientOptions } from './platformClient';
import { createNflSchedule } from './scoreboard/nflSchedule';
import { createSleeperAdapter } from './sleeper/adapter';
import { SLEEPER_REQUEST_POLICY } from './sleeper/api';
import { createSleeperNflData } from './sleeper/nflData';

/** `policyOverrides` replaces parts of every platform's request policy. */
export function createPlatforms(
  configuration: Configuration,
  pool: Pool,
  policyOverrides: Partial<PlatformClientOptions> = {},
): Pick<ServerDependencies, 'adapters' | 'nflData' | 'nflSchedule'> {
  const createClient = (options: PlatformClientOptions): PlatformClient =>
    createPlatformClient(pool, { ...options, ...policyOverrides });

  const sleeperClient = createClient({
    platform: 'sleeper',
    baseUrl: configuration.SLEEPER_BASE_URL,
    ...SLEEPER_REQUEST_POLICY,
  });
  const espnOptions: PlatformClientOptions = {
    platform: 'espn',
    baseUrl: configuration.ESPN_BASE_URL,
    ...ESPN_REQUEST_POLICY,
  };
  const espnLookupOptions = { ...espnOptions, budgetName: 'espn-lookup', budget: ESPN_LOOKUP_BUDGET };
  const mflOptions: PlatformClientOptions = {
    platform: 'mfl',
    baseUrl: configuration.MFL_BASE_URL,
    ...MFL_REQUEST_POLICY,
  };

  return {
    adapters: {
      sleeper: createSleeperAdapter(sleeperClient),
      espn: createEspnAdapter({
        importClient: createClient(espnOptions),
        lookupClient: createClient(espnLookupOptions),
        fanClient: createClient({ ...espnLookupOptions, baseUrl: configuration.ESPN_FAN_BASE_URL }),
      }),
      mfl: createMflAdapter({
        baseUrl: configuration.MFL_BASE_URL,
        importClient: createClient(mflOptions),
        lookupClient: createClient({ ...mflOptions, budgetName: 'mfl-lookup', budget: MFL_LOOKUP_BUDGET }),
      }),
    },
    nflData: createSleeperNflData(sleeperClient),
    nflSchedule: createNflSchedule(pool, configuration, policyOverrides),
  };
}
