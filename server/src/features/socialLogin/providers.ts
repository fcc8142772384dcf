import type { SocialProvider } from '@rafters/contracts/socialLogin';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { LRUCache } from 'lru-cache';
import * as openid from 'openid-client';
import type { Configuration } from '../../configuration';
import { requireFound } from '../../http/apiError';
import { signServiceToken } from '../../serviceToken';

/** Below the phone's 15 s request timeout, so that the user sees the real cause. */
const TIMEOUT_SECONDS = 10;

export interface Provider {
  name: SocialProvider;
  issuerUrl: string;
  clientId: string;
  getClientSecret(): Promise<string>;
  authorizationParameters: Record<string, string>;
  supportsPkce: boolean;
  /** Whether deleting an account must revoke the user's authorization. */
  requiresRevocation: boolean;
}

function getAppleProvider({ appleSignIn, APPLE_ISSUER_URL }: Configuration): Provider | null {
  if (!appleSignIn) return null;
  const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = appleSignIn;
  const secretClaims = { iss: APPLE_TEAM_ID, sub: APPLE_CLIENT_ID, aud: APPLE_ISSUER_URL };
  return {
    name: 'apple',
    issuerUrl: APPLE_ISSUER_URL,
    clientId: APPLE_CLIENT_ID,
    getClientSecret: () => signServiceToken(secretClaims, APPLE_PRIVATE_KEY, APPLE_KEY_ID),
    // Apple requires `form_post` whenever a scope is requested.
    authorizationParameters: { scope: 'name email', response_mode: 'form_post' },
    supportsPkce: false,
    requiresRevocation: true,
  };
}

function getGoogleProvider({ googleSignIn, GOOGLE_ISSUER_URL }: Configuration): Provider | null {
  if (!googleSignIn) return null;
  return {
    name: 'google',
    issuerUrl: GOOGLE_ISSUER_URL,
    clientId: googleSignIn.GOOGLE_CLIENT_ID,
    getClientSecret: async () => googleSignIn.GOOGLE_CLIENT_SECRET,
    authorizationParameters: { scope: 'openid email profile', prompt: 'select_account' },
    supportsPkce: true,
    requiresRevocation: false,
  };
}

export function listProviders(configuration: Configuration): Provider[] {
  return [getAppleProvider(configuration), getGoogleProvider(configuration)].filter(
    provider => provider !== null,
  );
}

/** Returns the provider called `name`, or throws a 404 if it is unknown or not configured. */
export function getProvider(configuration: Configuration, name: string): Provider {
  const provider = listProviders(configuration).find(candidate => candidate.name === name);
  return requireFound(provider, 'way to sign in');
}

const metadataByIssuerUrl = new LRUCache<string, openid.ServerMetadata>({
  max: 10,
  ttl: hoursToMilliseconds(24),
});

/** Returns an OpenID client with a current client secret. The provider's discovery document is cached. */
export async function createOpenIdClient(provider: Provider): Promise<openid.Configuration> {
  const { issuerUrl, clientId } = provider;
  // openid-client refuses HTTP by default. Only an operator's own issuer URL can have that protocol.
  const extensions = issuerUrl.startsWith('http:') ? [openid.allowInsecureRequests] : [];

  let metadata = metadataByIssuerUrl.get(issuerUrl);
  if (!metadata) {
    const options = { execute: extensions, timeout: TIMEOUT_SECONDS };
    const discoveredClient = await openid.discovery(
      new URL(issuerUrl),
      clientId,
      undefined,
      undefined,
      options,
    );
    metadata = discoveredClient.serverMetadata();
    metadataByIssuerUrl.set(issuerUrl, metadata);
  }

  const client = new openid.Configuration(metadata, clientId, await provider.getClientSecret());
  client.timeout = TIMEOUT_SECONDS;
  extensions.forEach(applyExtension => applyExtension(client));
  return client;
}
