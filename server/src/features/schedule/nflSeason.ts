const JULY_INDEX = 6;

/** Returns the year of the latest NFL season. From July on, that is the season about to start. */
export function getSeasonYear(now: Date): number {
  return now.getUTCFullYear() - (now.getUTCMonth() < JULY_INDEX ? 1 : 0);
}
