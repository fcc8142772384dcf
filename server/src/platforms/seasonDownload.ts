import { isPermanentFailure, PlatformError, type PlatformErrorCode } from './platformError';

/** Tracks the requests for one season. */
export interface SeasonDownload {
  /** Counts `request` toward the progress. Its failure fails the season. */
  trackRequired<Body>(request: Promise<Body>): Promise<Body>;
  /** Counts `request` toward the progress. A platform failure gives `fallback`, and sets `hasFailedRequest`. */
  trackOptional<Body>(request: Promise<Body>, fallback: Body): Promise<Body>;
  /** Like `trackOptional`, but a transient failure fails the season, because `fallback` would replace stored data. */
  trackIfAvailable<Body>(request: Promise<Body>, fallback: Body): Promise<Body>;
  hasFailedRequest(): boolean;
  /** Whether a failed optional request may succeed in a later sync. */
  hasTransientFailure(): boolean;
  hasRefusedRequest(): boolean;
}

/** `expectedRequestCount` keeps the progress steady for an adapter that does not start all its requests at once. */
export function createSeasonDownload(
  reportProgress: (progress: number) => void,
  expectedRequestCount = 0,
): SeasonDownload {
  let startedCount = 0;
  let finishedCount = 0;
  const failureCodes: PlatformErrorCode[] = [];

  async function trackRequired<Body>(request: Promise<Body>): Promise<Body> {
    startedCount += 1;
    const body = await request;
    finishedCount += 1;
    reportProgress(finishedCount / Math.max(startedCount, expectedRequestCount));
    return body;
  }

  function trackWithFallback<Body>(
    request: Promise<Body>,
    fallback: Body,
    isTolerated: (code: PlatformErrorCode) => boolean,
  ): Promise<Body> {
    return trackRequired(
      request.catch(error => {
        if (!(error instanceof PlatformError) || !isTolerated(error.code)) throw error;
        failureCodes.push(error.code);
        return fallback;
      }),
    );
  }

  return {
    trackRequired,
    trackOptional: (request, fallback) => trackWithFallback(request, fallback, () => true),
    trackIfAvailable: (request, fallback) => trackWithFallback(request, fallback, isPermanentFailure),
    hasFailedRequest: () => failureCodes.length > 0,
    hasRefusedRequest: () => failureCodes.includes('platform_unauthorized'),
    hasTransientFailure: () => !failureCodes.every(isPermanentFailure),
  };
}
