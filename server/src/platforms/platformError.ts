import { PLATFORM_NAMES, type Platform } from '@rafters/contracts/linking';

export type PlatformErrorCode =
  | 'platform_not_found'
  | 'platform_unauthorized'
  | 'platform_rate_limited'
  | 'platform_timeout'
  | 'platform_unavailable'
  | 'platform_malformed_response';

/** A failed platform call. `message` is shown to the user; `detail` is logged and never contains credentials. */
export class PlatformError extends Error {
  constructor(
    readonly code: PlatformErrorCode,
    message: string,
    readonly detail?: string,
  ) {
    super(message);
  }
}

/** Returns whether a request that failed with `code` would fail again with the same credentials. */
export function isPermanentFailure(code: string): boolean {
  return code === 'platform_unauthorized' || code === 'platform_not_found';
}

/** Creates a `PlatformError` with the standard message for `code`. */
export function createPlatformError(
  platform: Platform,
  code: PlatformErrorCode,
  detail?: string,
): PlatformError {
  const name = PLATFORM_NAMES[platform];
  const messages: Record<PlatformErrorCode, string> = {
    platform_not_found: `${name} has no league with that ID.`,
    platform_unauthorized: `${name} didn't let us read this league.`,
    platform_rate_limited: `${name} is limiting our requests. Try again in a few minutes.`,
    platform_timeout: `${name} took too long to answer. Try again in a moment.`,
    platform_unavailable: `We couldn't reach ${name}. Try again in a moment.`,
    platform_malformed_response: `${name} sent an answer that we couldn't read. Try again later.`,
  };
  return new PlatformError(code, messages[code], detail);
}

/** A rejection handler that turns a `platform_not_found` error into null. */
export function ignoreNotFound(error: unknown): null {
  if (error instanceof PlatformError && error.code === 'platform_not_found') return null;
  throw error;
}
