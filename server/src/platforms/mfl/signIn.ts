import { mflLoginSchema } from '@rafters/contracts/platformSignIn';
import { parseInput } from '../../http/input';
import type { PlatformAccess } from '../platformAdapter';
import type { PlatformClient } from '../platformClient';
import { createPlatformError, PlatformError } from '../platformError';
import { getNewestSeasonYear } from '../seasonYear';

/** Exchanges a username and password for the value of the `Cookie` header, which is all that Rafters stores. */
export async function signIn(
  client: PlatformClient,
  { signal, now }: PlatformAccess,
  fields: unknown,
): Promise<string> {
  const { username, password } = parseInput(mflLoginSchema, fields);
  const url = `/${getNewestSeasonYear(now)}/login`;
  // With `JSON=1` the response is empty. It is `<status MFL_USER_ID="…">OK</status>` or `<error>…</error>`.
  const data = new URLSearchParams({ USERNAME: username, PASSWORD: password, XML: '1' });
  const response = await client.sendRequest({ method: 'POST', url, data, signal });
  const body = String(response.data);

  const cookie = /MFL_USER_ID="([^"]+)"/.exec(body)?.[1];
  if (cookie) return `MFL_USER_ID=${encodeURIComponent(cookie)}`;
  if (body.includes('<error'))
    throw new PlatformError(
      'platform_unauthorized',
      "MyFantasyLeague didn't accept that username and password.",
    );
  throw createPlatformError('mfl', 'platform_malformed_response', `${url}: status ${response.status}`);
}
