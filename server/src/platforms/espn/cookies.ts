import { espnCookiesSchema } from '@rafters/contracts/platformSignIn';
import { parseInput } from '../../http/input';

/** Returns the value of the `Cookie` header, which is what Rafters stores as ESPN credentials. */
export function createCookieHeader(fields: unknown): string {
  const { espnS2, swid } = parseInput(espnCookiesSchema, fields);
  return `espn_s2=${espnS2}; SWID=${swid}`;
}

export function getSwid(cookieHeader: string | null): string {
  return cookieHeader?.split('; SWID=')[1] ?? '';
}
