/** Returns the newest season that a league can have at `now`. Platforms open the next season in February at the earliest. */
export function getNewestSeasonYear(now: Date): number {
  return now.getUTCMonth() === 0 ? now.getUTCFullYear() - 1 : now.getUTCFullYear();
}
