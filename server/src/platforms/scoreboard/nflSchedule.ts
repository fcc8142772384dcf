import type { Pool } from 'pg';
import type { PlatformClientOptions } from '../platformClient';

export type NflScheduleSource = object;

export function createNflSchedule(
  _pool: Pool,
  _baseUrl: string,
  _policyOverrides: Partial<PlatformClientOptions>,
): NflScheduleSource {
  return {};
}
