import { randomUUID } from 'node:crypto';
import { RETURN_LINKS, SOCIAL_PROVIDERS } from '@rafters/contracts/socialLogin';
import { afterAll, describe, expect, test } from 'vitest';
import { FAULTS } from '../../../../test/fakes/fakeHttpServer';
import { startFakeIdentityProviders } from '../../../../test/fakes/fakeIdentityProviders';
import { createApiClient } from '../../../../test/support/apiClient';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { beginAuthorization as beginProviderAuthorization } from './authorization';
import { getProvider, listProviders } from './providers';

const providers = await startFakeIdentityProviders();
const server = await setUpTestServer({ environment: providers.environment });
afterAll(() => providers.stop());

function createAccount(overrides = {}) {
  const sub = randomUUID();
  return { sub, email: `${sub}@rafters.test`, email_verified: true, name: 'Alex Morgan', ...overrides };
}

async function beginAuthorization(provider) {
  return (await server.anonymous.post('/auth/social/authorizations', { provider }).expect(200)).body;
}

/** Returns what the app holds when the browser has returned. */
async function obtainCode(provider, account = createAccount()) {
  const { authorizationUrl, verifier } = await beginAuthorization(provider);
  const link = await providers[provider].completeSignIn(server.url, authorizationUrl, account);
  return { link, code: new URL(link).searchParams.get('code'), verifier };
}

const exchangeCode = exchange => server.anonymous.post('/auth/social/sessions', exchange);

async function signIn(provider, account) {
  return (await exchangeCode(await obtainCode(provider, account)).expect(200)).body;
}

describe.each(SOCIAL_PROVIDERS)('%s', provider => {
  const { authorizeUser, sendCallback, overrideResponses } = providers[provider];

  async function obtainCallbackParameters() {
    return authorizeUser((await beginAuthorization(provider)).authorizationUrl, createAccount());
  }

  test('creates an account with the name and e-mail address', async () => {
    const account = createAccount();
    const { token } = await signIn(provider, account);

    const response = await createApiClient(server.url, token).get('/me');

    expect(response.body).toMatchObject({ email: account.email, displayName: 'Alex Morgan' });
  });

  test('names the callback under PUBLIC_URL', async () => {
    const { authorizationUrl } = await beginAuthorization(provider);

    expect(new URL(authorizationUrl).searchParams.get('redirect_uri')).toBe(
      `${server.environment.PUBLIC_URL}/auth/social/${provider}/callback`,
    );
  });

  test('returns to the same account after its e-mail address changes', async () => {
    const account = createAccount();
    const { user } = await signIn(provider, account);

    const session = await signIn(provider, createAccount({ sub: account.sub }));

    expect(session.user).toEqual(user);
  });

  test.each([true, 'true'])('merges with an existing account when email_verified is %j', async isVerified => {
    const user = await server.createUser('Casey');

    const session = await signIn(
      provider,
      createAccount({ email: user.email.toUpperCase(), email_verified: isVerified }),
    );

    expect(session.user).toMatchObject({ id: user.id, displayName: 'Casey' });
  });

  test.each([false, 'false', undefined])(
    'ignores the address when email_verified is %j',
    async isVerified => {
      const user = await server.createUser();

      const session = await signIn(
        provider,
        createAccount({ email: user.email, email_verified: isVerified }),
      );

      expect(session.user.id).not.toBe(user.id);
      expect(session.user.email).toBeNull();
    },
  );

  test('reports a cancellation', async () => {
    expect((await obtainCode(provider, 'cancel')).link).toBe(RETURN_LINKS.cancelled);
  });

  test('fails when the token endpoint fails', async () => {
    overrideResponses(/^\/token/, FAULTS.serverError, 1);

    expect((await obtainCode(provider)).link).toBe(RETURN_LINKS.failed);
  });

  test('refuses an ID token with another nonce', async () => {
    expect((await obtainCode(provider, createAccount({ nonce: 'other' }))).link).toBe(RETURN_LINKS.failed);
  });

  test('refuses a state that the server did not issue', async () => {
    const parameters = await obtainCallbackParameters();

    expect(await sendCallback(server.url, { ...parameters, state: 'unknown' })).toBe(RETURN_LINKS.failed);
  });

  test('refuses the state of another flow', async () => {
    const { code } = await obtainCallbackParameters();
    const { state } = await obtainCallbackParameters();

    expect(await sendCallback(server.url, { code, state })).toBe(RETURN_LINKS.failed);
  });

  test('refuses a state after 15 minutes', async () => {
    const parameters = await obtainCallbackParameters();
    server.clock.advanceTime({ minutes: 15 });

    expect(await sendCallback(server.url, parameters)).toBe(RETURN_LINKS.failed);
  });

  test('refuses a callback without parameters', async () => {
    expect(await sendCallback(server.url, {})).toBe(RETURN_LINKS.failed);
  });
});

test('leaves an invalid name for the user to enter', async () => {
  const { user } = await signIn('google', createAccount({ name: 'A'.repeat(41) }));

  expect(user.displayName).toBeNull();
});

test("keeps Apple's one-time name when the first code is never exchanged", async () => {
  const account = createAccount();
  await obtainCode('apple', account);

  expect((await signIn('apple', account)).user.displayName).toBe('Alex Morgan');
});

test('refuses a code with the verifier of another flow', async () => {
  const { code } = await obtainCode('google');
  const { verifier } = await beginAuthorization('google');

  expect((await exchangeCode({ code, verifier })).body.error.code).toBe('sign_in_expired');
});

test('accepts only one of two simultaneous uses of a code', async () => {
  const exchange = await obtainCode('google');

  const responses = await Promise.all([exchangeCode(exchange), exchangeCode(exchange)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
});

test('refuses a code after 5 minutes', async () => {
  const exchange = await obtainCode('google');
  server.clock.advanceTime({ minutes: 5 });

  expect((await exchangeCode(exchange)).body.error.code).toBe('sign_in_expired');
});

test("deleting the account revokes Apple's refresh token", async () => {
  const { token } = await signIn('apple');
  const tokenCount = providers.apple.refreshTokens.size;

  await createApiClient(server.url, token).delete('/me');

  expect(providers.apple.refreshTokens.size).toBe(tokenCount - 1);
});

test('deletes the account when the revocation fails', async () => {
  const { token } = await signIn('apple');
  providers.apple.overrideResponses(/^\/revoke/, FAULTS.serverError, 1);

  expect((await createApiClient(server.url, token).delete('/me')).status).toBe(204);
});

test('lists only configured providers', () => {
  const configuration = { ...server.context.configuration, appleSignIn: undefined };

  expect(listProviders(configuration).map(provider => provider.name)).toEqual(['google']);
});

test('answers 502 when discovery fails', async () => {
  const provider = {
    ...getProvider(server.context.configuration, 'google'),
    issuerUrl: `${providers.google.url}/absent`,
  };

  await expect(beginProviderAuthorization(server.context, provider)).rejects.toMatchObject({
    status: 502,
    code: 'provider_unavailable',
  });
});
