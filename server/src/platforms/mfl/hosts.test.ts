import { expect, test } from 'vitest';
import { resolveRedirect } from './hosts';

const REQUEST_URL = new URL('https://api.myfantasyleague.com/2025/export');

test("upgrades a redirect to a league's host to HTTPS", () => {
  expect(resolveRedirect(REQUEST_URL, 'http://www49.myfantasyleague.com/2025/export?L=1').href).toBe(
    'https://www49.myfantasyleague.com/2025/export?L=1',
  );
});

test.each([
  'https://other.test/',
  'https://www49.myfantasyleague.com.other.test/',
  'https://www49.myfantasyleague.com:8443/',
  'http://',
])('refuses a redirect to %s', location => {
  expect(resolveRedirect(REQUEST_URL, location)).toBeNull();
});
