import type { SocialProvider } from '@rafters/contracts/socialLogin';
import { AuthorizationResponseError, ResponseBodyError } from 'openid-client';
import type { Logger } from 'pino';

/** Logs only the message and the OAuth error code, because `error.cause` can hold tokens and claims. */
export function logProviderError(logger: Logger, provider: SocialProvider, error: unknown): void {
  const isOAuthError = error instanceof AuthorizationResponseError || error instanceof ResponseBodyError;
  logger.warn({ provider, oauthError: isOAuthError ? error.error : undefined }, String(error));
}
