import * as openid from 'openid-client';
import type { Context } from '../../context';
import { acquireTransactionLock } from '../../database/locks';
import { runInTransaction } from '../../database/transaction';
import { decryptSecret, encryptSecret } from '../../encryption';
import type { SocialProfile } from './profile';
import { logProviderError } from './providerError';
import { createOpenIdClient, getProvider, type Provider } from './providers';
import { findIdentityUserId, listRefreshTokens, upsertIdentity, upsertProfileUser } from './queries';

/** Returns the id of the identity's user. A new identity joins an existing account only by a verified e-mail address. */
export function saveIdentity(
  { pool, clock, configuration }: Context,
  provider: Provider,
  profile: SocialProfile,
  refreshToken: string | undefined,
): Promise<string> {
  const identity = { provider: provider.name, subject: profile.subject };
  const encryptedRefreshToken =
    provider.requiresRevocation && refreshToken
      ? encryptSecret(configuration.SECRET_KEY, refreshToken)
      : null;

  return runInTransaction(pool, async transaction => {
    await acquireTransactionLock(transaction, `social-identity:${identity.provider}:${identity.subject}`);
    const userId =
      (await findIdentityUserId(transaction, identity)) ??
      (await upsertProfileUser(transaction, profile, clock.getNow()));
    await upsertIdentity(transaction, identity, userId, encryptedRefreshToken);
    return userId;
  });
}

/** Call before deleting the user. A failure is only logged, because it must not prevent the deletion. */
export async function revokeSocialAuthorizations(
  { pool, configuration, logger }: Context,
  userId: string,
): Promise<void> {
  for (const { provider, encryptedRefreshToken } of await listRefreshTokens(pool, userId)) {
    try {
      const client = await createOpenIdClient(getProvider(configuration, provider));
      const refreshToken = decryptSecret(configuration.SECRET_KEY, encryptedRefreshToken);
      await openid.tokenRevocation(client, refreshToken, { token_type_hint: 'refresh_token' });
    } catch (error) {
      logProviderError(logger, provider, error);
    }
  }
}
