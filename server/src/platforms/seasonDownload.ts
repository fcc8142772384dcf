import { PlatformError } from './platformError';

/** Tracks the requests for one season. */
export interface SeasonDownload {
  /** Counts `request` toward the progress. Its failure fails the season. */
  trackRequired<Body>(request: Promise<Body>): Promise<Body>;
  /** Counts `request` toward the progress. A platform failure gives `fallback`, and sets `hasFailedRequest`. */
  trackOptional<Body>(request: Promise<Body>, fallback: Body): Promise<Body>;
  hasFailedRequest(): boolean;
}

export function createSeasonDownload(reportProgress: (progress: number) => void): SeasonDownload {
  let startedCount = 0;
  let finishedCount = 0;
  let failedCount = 0;

  async function trackRequired<Body>(request: Promise<Body>): Promise<Body> {
    startedCount += 1;
    const body = await request;
    finishedCount += 1;
    reportProgress(finishedCount / startedCount);
    return body;
  }

  return {
    trackRequired,
    trackOptional: (request, fallback) =>
      trackRequired(
        request.catch(error => {
          if (!(error instanceof PlatformError)) throw error;
          failedCount += 1;
          return fallback;
        }),
      ),
    hasFailedRequest: () => failedCount > 0,
  };
}
