import type { SocialProvider } from '@rafters/contracts/socialLogin';
import express, { Router } from 'express';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { startFakeHttpServer } from './fakeHttpServer';
import { createServiceKey } from './serviceKeys';

const CREDENTIALS = {
  APPLE_CLIENT_ID: 'app.rafters.league.signin',
  APPLE_TEAM_ID: 'FAKETEAMID',
  APPLE_KEY_ID: 'FAKEKEYID1',
  GOOGLE_CLIENT_ID: 'fake-google-client',
  GOOGLE_CLIENT_SECRET: 'fake-google-secret',
};

const CANCELLATION_ERRORS = { apple: 'user_cancelled_authorize', google: 'access_denied' };

/** The claims of an account's ID token. */
export interface ProviderAccount {
  sub: string;
  email?: string;
  email_verified?: boolean | string;
  name?: string;
  nonce?: string;
}

/** The account that the user signs in with at the provider, or another outcome. */
export type SignInOutcome = ProviderAccount | 'cancel' | 'fail';

export type FakeIdentityProviders = Awaited<ReturnType<typeof startFakeIdentityProviders>>;

/** Adds to oauth2-mock-server what it lacks: client authentication, single-use codes, and Apple's posted callback. */
async function startFakeProvider(
  providerName: SocialProvider,
  isValidSecret: (clientSecret: string, issuerUrl: string) => boolean | Promise<boolean>,
) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const claimsByCode = new Map<string, object>();
  const authorizedSubjects = new Set<string>();
  const refreshTokens = new Set<string>();

  service.on('beforeTokenSigning', (token, request) =>
    Object.assign(token.payload, claimsByCode.get(request.body.code)),
  );
  service.on('beforeResponse', ({ body }, request) => {
    claimsByCode.delete(request.body.code);
    refreshTokens.add(body.refresh_token);
  });
  service.on('beforeRevoke', (_response, request) => refreshTokens.delete(request.body.token));

  const router = Router().post(
    ['/token', '/revoke'],
    express.urlencoded(),
    async ({ body, path }, response, next) => {
      if (!(await isValidSecret(body.client_secret, issuer.url!)))
        response.status(400).json({ error: 'invalid_client' });
      else if (path === '/token' && !claimsByCode.has(body.code))
        response.status(400).json({ error: 'invalid_grant' });
      else next();
    },
  );
  const server = await startFakeHttpServer(router, service.requestHandler);
  issuer.url = server.url;

  /** Returns the parameters that the provider sends to the callback. */
  async function authorizeUser(
    authorizationUrl: string,
    outcome: SignInOutcome,
  ): Promise<Record<string, string>> {
    const response = await fetch(`${authorizationUrl}&has_consent`, { redirect: 'manual' });
    const { code, state } = Object.fromEntries(new URL(response.headers.get('Location')!).searchParams);
    if (outcome === 'cancel') return { state, error: CANCELLATION_ERRORS[providerName] };
    if (outcome === 'fail') return { state, error: 'server_error' };

    const { name, ...claims } = outcome;
    claimsByCode.set(code, providerName === 'google' ? outcome : claims);
    if (providerName === 'google' || !name || authorizedSubjects.has(claims.sub)) return { state, code };
    authorizedSubjects.add(claims.sub);
    const [firstName, lastName] = name.split(' ');
    return { state, code, user: JSON.stringify({ name: { firstName, lastName }, email: claims.email }) };
  }

  /** Delivers `parameters` as the browser does, and returns the link to which the server redirects it. */
  async function sendCallback(serverUrl: string, parameters: Record<string, string>) {
    const callbackUrl = `${serverUrl}/auth/social/${providerName}/callback`;
    const form = new URLSearchParams(parameters);
    const response = await (providerName === 'apple'
      ? fetch(callbackUrl, { method: 'POST', body: form, redirect: 'manual' })
      : fetch(`${callbackUrl}?${form}`, { redirect: 'manual' }));
    return response.headers.get('Location')!;
  }

  return {
    ...server,
    refreshTokens,
    authorizeUser,
    sendCallback,
    /** Does everything that happens in the browser, and returns the link back to the app. */
    completeSignIn: async (serverUrl: string, authorizationUrl: string, outcome: SignInOutcome) =>
      sendCallback(serverUrl, await authorizeUser(authorizationUrl, outcome)),
  };
}

export async function startFakeIdentityProviders() {
  const appleKey = createServiceKey('ec', CREDENTIALS.APPLE_KEY_ID);
  const [apple, google] = await Promise.all([
    startFakeProvider('apple', (clientSecret, issuerUrl) =>
      appleKey.isValidToken(clientSecret, {
        iss: CREDENTIALS.APPLE_TEAM_ID,
        sub: CREDENTIALS.APPLE_CLIENT_ID,
        aud: issuerUrl,
      }),
    ),
    startFakeProvider('google', clientSecret => clientSecret === CREDENTIALS.GOOGLE_CLIENT_SECRET),
  ]);

  return {
    apple,
    google,
    environment: {
      ...CREDENTIALS,
      APPLE_PRIVATE_KEY: appleKey.privateKeyPem,
      APPLE_ISSUER_URL: apple.url,
      GOOGLE_ISSUER_URL: google.url,
    },
    stop: () => Promise.all([apple.stop(), google.stop()]),
  };
}
