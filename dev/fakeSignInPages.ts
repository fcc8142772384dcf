import type { FakeIdentityProviders } from '../test/fakes/fakeIdentityProviders';
import { TEST_LOGINS } from './testLogins';

const SIGN_IN_PAGE_PATTERN = /^\/authorize(?!.*has_consent)/;

/** Makes each fake provider's sign-in page approve a test login at once: Apple the commissioner, Google the member. */
export function serveSignInPages({ apple, google }: FakeIdentityProviders, serverUrl: string) {
  for (const [provider, { email }] of [
    [apple, TEST_LOGINS.commissioner],
    [google, TEST_LOGINS.member],
  ] as const) {
    provider.overrideResponses(SIGN_IN_PAGE_PATTERN, async (request, response) => {
      const account = { sub: email, email, email_verified: true };
      const returnLink = await provider.completeSignIn(serverUrl, provider.url + request.url, account);
      // The preview cannot follow a rafters:// redirect, so it asks for JSON.
      response.set('Access-Control-Allow-Origin', '*').format({
        html: () => response.redirect(returnLink),
        json: () => response.json(returnLink),
      });
    });
  }
}
