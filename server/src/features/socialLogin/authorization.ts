import { RETURN_LINKS, SOCIAL_PROVIDER_NAMES, type Authorization } from '@rafters/contracts/socialLogin';
import * as openid from 'openid-client';
import type { Context } from '../../context';
import { ApiError } from '../../http/apiError';
import { createFlowSecrets, restoreFlowSecrets } from './flowState';
import { saveIdentity } from './identities';
import { parseProfile } from './profile';
import { logProviderError } from './providerError';
import { createOpenIdClient, type Provider } from './providers';
import { createReturnCode } from './returnCodes';

/** Google's and Apple's `error` values for a user who declines. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

function getCallbackUrl({ configuration }: Context, provider: Provider): string {
  return `${configuration.PUBLIC_URL}/auth/social/${provider.name}/callback`;
}

export async function beginAuthorization(context: Context, provider: Provider): Promise<Authorization> {
  const client = await createOpenIdClient(provider).catch(error => {
    logProviderError(context.logger, provider.name, error);
    const message = `We couldn't reach ${SOCIAL_PROVIDER_NAMES[provider.name]}. Try again, or use your e-mail.`;
    throw new ApiError(502, 'provider_unavailable', message);
  });
  const { state, nonce, pkceVerifier, appVerifier } = await createFlowSecrets(context, provider.name);
  const url = openid.buildAuthorizationUrl(client, {
    ...provider.authorizationParameters,
    redirect_uri: getCallbackUrl(context, provider),
    state,
    nonce,
    ...(provider.supportsPkce && {
      code_challenge: await openid.calculatePKCECodeChallenge(pkceVerifier),
      code_challenge_method: 'S256',
    }),
  });
  // Apple requires the spaces between scopes to be percent-encoded.
  return { authorizationUrl: url.href.replaceAll('+', '%20'), verifier: appVerifier };
}

async function redeemProviderCode(
  context: Context,
  provider: Provider,
  parameters: URLSearchParams,
): Promise<string> {
  const secrets = await restoreFlowSecrets(context, provider.name, parameters.get('state') ?? '');
  const tokens = await openid.authorizationCodeGrant(
    await createOpenIdClient(provider),
    new URL(`${getCallbackUrl(context, provider)}?${parameters}`),
    {
      expectedState: secrets.state,
      expectedNonce: secrets.nonce,
      pkceCodeVerifier: provider.supportsPkce ? secrets.pkceVerifier : undefined,
    },
  );
  const claims = tokens.claims();
  if (!claims) throw new Error('The token response has no id_token');

  const profile = parseProfile(claims, parameters.get('user'));
  const userId = await saveIdentity(context, provider, profile, tokens.refresh_token);
  return createReturnCode(context, userId, secrets.appVerifier);
}

/** Handles the provider's callback, and returns the link that takes the browser back to the app. It never rejects. */
export async function finishAuthorization(
  context: Context,
  provider: Provider,
  parameters: URLSearchParams,
): Promise<string> {
  if (CANCELLATION_ERRORS.includes(parameters.get('error') ?? '')) return RETURN_LINKS.cancelled;
  try {
    return RETURN_LINKS.codePrefix + (await redeemProviderCode(context, provider, parameters));
  } catch (error) {
    logProviderError(context.logger, provider.name, error);
    return RETURN_LINKS.failed;
  }
}
