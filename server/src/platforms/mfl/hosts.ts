export function isMflUrl(url: URL): boolean {
  return url.hostname.endsWith('.myfantasyleague.com') && url.port === '';
}

/**
 * Returns the URL to request for a redirect to `location`, or null if it leaves the platform, because the request carries
 * the user's cookie. Within MFL's own hosts, `http://` becomes `https://`.
 */
export function resolveRedirect(requestUrl: URL, location: string): URL | null {
  if (!URL.canParse(location, requestUrl.href)) return null;
  const target = new URL(location, requestUrl);
  if (target.origin === requestUrl.origin) return target;
  if (!isMflUrl(requestUrl) || !isMflUrl(target)) return null;
  return new URL(`https://${target.hostname}${target.pathname}${target.search}`);
}
