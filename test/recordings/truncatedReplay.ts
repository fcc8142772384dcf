import { startFakeHttpServer } from '../fakes/fakeHttpServer';

interface Cutoff {
  year: number;
  lastFinalWeek: number;
}

/**
 * Serves the Sleeper replay at `replayUrl` as it stood before the games of the week after `lastFinalWeek`:
 * that week has its projections and transactions, but no stats or scores.
 */
export function startTruncatedReplay(replayUrl: string, { year, lastFinalWeek }: Cutoff) {
  const currentWeek = lastFinalWeek + 1;

  async function fetchRecording(path: string) {
    const response = await fetch(replayUrl + path);
    return response.ok ? response.json() : null;
  }

  async function isAfterCutoff(path: string): Promise<boolean> {
    const [, kind, pathYear, week = 0] =
      /(stats|projections)\/nfl\/(?:regular\/)?(\d{4})(?:\/(\d+))?$/.exec(path) ?? [];
    const [, leaguePath, leagueKind, leagueWeek] = /^(.+)\/(matchups|transactions)\/(\d+)$/.exec(path) ?? [];
    const responseYear = Number(leaguePath ? (await fetchRecording(leaguePath)).season : pathYear);
    const lastWeek = kind === 'stats' || leagueKind === 'matchups' ? lastFinalWeek : currentWeek;
    return responseYear > year || (responseYear === year && Number(leagueWeek ?? week) > lastWeek);
  }

  return startFakeHttpServer(async ({ path }, response, next) => {
    const body = (await isAfterCutoff(path)) ? null : await fetchRecording(path);
    if (body === null) return next();
    if (path === '/v1/state/nfl')
      Object.assign(body, {
        season: String(year),
        league_season: String(year),
        week: currentWeek,
        leg: currentWeek,
      });
    if (/^\/v1\/league\/\d+$/.test(path) && Number(body.season) === year) {
      body.status = 'in_season';
      Object.assign(body.settings, { leg: currentWeek, last_scored_leg: lastFinalWeek });
    }
    response.json(body);
  });
}
