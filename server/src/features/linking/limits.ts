import type { RateLimit } from '../../http/rateLimiter';

export const LINK_LIMIT: RateLimit = {
  name: 'link',
  maxCount: 10,
  windowSeconds: 3600,
  reason: "You've linked a lot of leagues.",
};

/** Keeps one user from spending the request budget that all leagues share. */
export const SEARCH_LIMIT: RateLimit = {
  name: 'league-search',
  maxCount: 30,
  windowSeconds: 600,
  reason: "That's a lot of searches.",
};

/** Keeps Rafters from being used to guess passwords on a platform. */
export const SIGN_IN_LIMIT: RateLimit = {
  name: 'platform-sign-in',
  maxCount: 10,
  windowSeconds: 600,
  reason: "That's a lot of sign-ins.",
};
