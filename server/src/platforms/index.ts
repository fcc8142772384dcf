import type { Pool } from 'pg';
import type { Configuration } from '../configuration';
import type { ServerDependencies } from '../context';
import { createPlatformClient, type PlatformClientOptions } from './platformClient';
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
  const sleeperClient = createPlatformClient(pool, {
    platform: 'sleeper',
    baseUrl: configuration.SLEEPER_BASE_URL,
    ...SLEEPER_REQUEST_POLICY,
    ...policyOverrides,
  });
  return {
    adapters: { sleeper: createSleeperAdapter(sleeperClient) },
    nflData: createSleeperNflData(sleeperClient),
    nflSchedule: createNflSchedule(pool, configuration.ESPN_SCOREBOARD_BASE_URL, policyOverrides),
  };
}
