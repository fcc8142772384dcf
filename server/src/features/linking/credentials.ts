import { PLATFORM_NAMES, type Platform } from '@rafters/contracts/linking';
import type { PlatformSignInRequest } from '@rafters/contracts/platformSignIn';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../../context';
import { decryptSecret, encryptSecret } from '../../encryption';
import { ApiError } from '../../http/apiError';
import type { Job } from '../../jobs/jobQueue';
import type { PlatformAccess } from '../../platforms/platformAdapter';
import { deleteExpiredSignIns, findSignInCredentials, replaceSignIn } from './credentialQueries';
import { SIGN_IN_LIMIT } from './limits';

/** Below the phone's 15 s request timeout, so that the user learns that the platform is slow. */
const LOOKUP_TIMEOUT_MS = 12_000;
const SIGN_IN_LIFETIME_MINUTES = 30;

/** Keeps the credentials while the user chooses a league, and returns the id that refers to them. */
export async function signInToPlatform(
  context: Context,
  userId: string,
  { platform, fields }: PlatformSignInRequest,
): Promise<string> {
  const { pool, clock, configuration, adapters, rateLimiter } = context;
  const adapter = adapters[platform];
  if (!adapter.signIn)
    throw new ApiError(400, 'invalid_input', `${PLATFORM_NAMES[platform]} needs no sign-in.`);
  await rateLimiter.countAttempt(SIGN_IN_LIMIT, userId);

  const credentials = await adapter.signIn(await createLookupAccess(context, userId, { platform }), fields);
  const expiresAt = addMinutes(clock.getNow(), SIGN_IN_LIFETIME_MINUTES);
  return replaceSignIn(
    pool,
    { userId, platform },
    encryptSecret(configuration.SECRET_KEY, credentials),
    expiresAt,
  );
}

/** Credentials from before a change of `SECRET_KEY` count as absent, so that a private league asks to reconnect. */
export function decryptCredentials(
  { configuration, logger }: Context,
  encryptedCredentials: string | null,
): string | null {
  if (encryptedCredentials === null) return null;
  try {
    return decryptSecret(configuration.SECRET_KEY, encryptedCredentials);
  } catch {
    logger.warn('Stored platform credentials cannot be decrypted with SECRET_KEY');
    return null;
  }
}

/** Returns the access for a lookup that the user waits for, with the credentials of `signInId` if it is given. */
export async function createLookupAccess(
  context: Context,
  userId: string,
  { platform, signInId }: { platform: Platform; signInId?: string },
): Promise<PlatformAccess> {
  const now = context.clock.getNow();
  const encryptedCredentials = signInId
    ? await findSignInCredentials(context.pool, signInId, { userId, platform }, now)
    : null;
  if (encryptedCredentials === undefined) {
    throw new ApiError(
      410,
      'sign_in_expired',
      `Your ${PLATFORM_NAMES[platform]} sign-in timed out. Go back and sign in again.`,
    );
  }
  return {
    credentials: decryptCredentials(context, encryptedCredentials),
    signal: AbortSignal.timeout(LOOKUP_TIMEOUT_MS),
    now,
    isInteractive: true,
  };
}

export const deleteExpiredSignInsJob: Job = {
  name: 'delete-expired-platform-sign-ins',
  cron: '*/10 * * * *',
  run: ({ pool, clock }) => deleteExpiredSignIns(pool, clock.getNow()),
};
