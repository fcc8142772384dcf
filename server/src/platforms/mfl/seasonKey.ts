/** A league id is unique only within a season. */
export interface SeasonKey {
  year: number;
  leagueId: string;
}

/** Returns the external id of a season, such as `2025/12345`. */
export function formatSeasonKey({ year, leagueId }: SeasonKey): string {
  return `${year}/${leagueId}`;
}

/** Parses an external id, or a URL such as `https://www49.myfantasyleague.com/2025/home/12345` or `…/2025/options?L=12345`. */
export function parseSeasonKey(text: string): SeasonKey | null {
  const [, year, leagueId] =
    /(?:^|\/)((?:19|20)\d\d)\/(?:home\/|\w+\?(?:.*&)?L=)?(\d{1,9})(?!\d)/i.exec(text) ?? [];
  return year && leagueId ? { year: Number(year), leagueId } : null;
}
